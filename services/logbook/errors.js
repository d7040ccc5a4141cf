export const CANCELLED_MESSAGE = 'Cancelled. Nothing was changed.';

const ERROR_NAME = 'LogbookError';

/** Returns an Error with a `code` for callers and a `message` for the user. */
export function createLogbookError(code, message, properties) {
  return Object.assign(new Error(message), {
    name: ERROR_NAME,
    code,
    ...properties,
  });
}

/** Returns `error` if its message is for the user, else a replacement. */
export function toLogbookError(error, fallbackCode, fallbackMessage) {
  return error?.name === ERROR_NAME
    ? error
    : createLogbookError(fallbackCode, fallbackMessage, {cause: error});
}

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw createLogbookError('aborted', CANCELLED_MESSAGE);
  }
}
