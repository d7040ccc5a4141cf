const CONTROL_CHARACTER_PATTERN = /[\x00-\x1f\x7f-\x9f]/;

/**
 * Returns a message for the user when `loginCall` or `password` cannot be sent
 * as one line each, or null. Whether the call is valid is the node's decision.
 */
export function getCredentialsError({loginCall, password}) {
  if (loginCall === '' || CONTROL_CHARACTER_PATTERN.test(loginCall)) {
    return 'Enter a login callsign, such as K1ABC-7.';
  }
  if (CONTROL_CHARACTER_PATTERN.test(password)) {
    return 'The password cannot contain line breaks, tabs or other control characters.';
  }
  return null;
}
