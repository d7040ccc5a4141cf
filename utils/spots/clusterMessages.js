const LOGIN_PROMPT_PATTERN = /\b(?:login|call|call ?sign) ?:$/i;
// Anchored, because a banner line can end in "set/password:".
const PASSWORD_PROMPT_PATTERN =
  /^(?:login: ?)?(?:(?:.*\s)?enter (?:your )?)?password ?:$/i;
// "<call> de <node> <date and time>>". Talk has a colon before its text.
const COMMAND_PROMPT_PATTERN =
  /^(?:login: ?)?(?:[\w/-]{3,} de [\w/#-]+(?: [^<>:]*(?::\d\dZ ?)?)?|dxspider |arc6|CCC )>/i;
// Only the Reverse Beacon Network writes the time with a colon.
const RBN_PROMPT_PATTERN = /\d\d:\d\dZ ?>$/;

const REFUSAL_PATTERN =
  /\b(?:sorry|invalid|not a valid|incorrect|denied|failed|locked out|not allowed)\b/i;
const LOCKOUT_PATTERN = /\bfor another (\d+) sec/i;
const MAX_LOCKOUT_SECONDS = 3600;
// Text from other users always follows a colon, so it cannot match.
const REPLACEMENT_PATTERN =
  /^(?:Reconnected as |[^:]*has replaced this connection)/i;

export function isLoginPrompt(text) {
  return LOGIN_PROMPT_PATTERN.test(text);
}

export function isPasswordPrompt(text) {
  return PASSWORD_PROMPT_PATTERN.test(text);
}

/**
 * Returns `{supportsHistory, remainingText}` when `text` starts with a command
 * prompt, or null. A prompt without a line ending has text after it.
 */
export function parseCommandPrompt(text) {
  const prompt = COMMAND_PROMPT_PATTERN.exec(text)?.[0];
  if (!prompt) {
    return null;
  }
  return {
    supportsHistory: !RBN_PROMPT_PATTERN.test(prompt),
    remainingText: text.slice(prompt.length),
  };
}

/** A welcome banner can match too; only a missing command prompt confirms it. */
export function isPossibleRefusal(line) {
  return REFUSAL_PATTERN.test(line);
}

/** Returns whether `line` says that another login has taken this one over. */
export function isReplacementNotice(line) {
  return REPLACEMENT_PATTERN.test(line);
}

/** Returns the duration of the login lockout in `line`, or null. */
export function parseLockoutMs(line) {
  const match = LOCKOUT_PATTERN.exec(line);
  return match && Math.min(Number(match[1]), MAX_LOCKOUT_SECONDS) * 1000;
}
