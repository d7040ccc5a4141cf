import {createLogbookError, throwIfAborted} from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;
export const INVALID_RESPONSE_MESSAGE =
  'The logbook sent an answer that ShackDial does not understand. Check that the address is that of your Wavelog.';
export const MISSING_SCOPE_MESSAGE =
  'The API token may not read your log. Create one with the qso:read and station:read scopes.';

const DEFAULT_RETRY_AFTER_MS = 60_000;
const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

// Retry-After holds a number of seconds or an HTTP date.
function parseRetryAfterMs(header) {
  const retryAfterMs = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now();
  return retryAfterMs >= 0 ? retryAfterMs : DEFAULT_RETRY_AFTER_MS;
}

export function createRateLimitError(retryAfterMs) {
  const seconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const duration =
    seconds < 120 ? `${seconds} s` : `${Math.ceil(seconds / 60)} min`;
  return createLogbookError(
    'rateLimited',
    `The logbook has had too many requests. Try again in ${duration}.`,
    {retryAfterMs},
  );
}

// The server's own text is never shown, because it could repeat the API key.
function describeRefusal({status, data}) {
  if (data?.error?.code === 'token_expired') {
    return 'The API token has expired. Create a new one in Wavelog and enter it in Settings.';
  }
  if (data?.error?.code === 'insufficient_scope') {
    return MISSING_SCOPE_MESSAGE;
  }
  if (/^station.id/i.test(data?.reason ?? data?.error?.message)) {
    return 'A selected station profile is no longer available to this API key. Test the link in Settings and select again.';
  }
  return status === 401
    ? 'The logbook did not accept the API key. Copy it again from Wavelog and test the link in Settings.'
    : 'The server refused access (403). Check for a firewall or a login page in front of your Wavelog.';
}

function createStatusError(response) {
  const {status, headers} = response;
  switch (status) {
    case 400:
      return createLogbookError(
        'badRequest',
        'The logbook did not understand the request (400). If the address redirects to another one, enter that one.',
      );
    case 401:
      return createLogbookError('unauthorized', describeRefusal(response));
    case 403:
      return createLogbookError('forbidden', describeRefusal(response));
    case 404:
      return createLogbookError(
        'notFound',
        'No Wavelog was found at this address (404). Check the address, including its folder.',
      );
    case 429:
      return createRateLimitError(parseRetryAfterMs(headers['retry-after']));
    default:
      return createLogbookError(
        'serverError',
        `The logbook server reported an error (${status}). Try again later.`,
      );
  }
}

// The axios error is not kept as `cause`, because it contains the API key.
function createTransportError(axiosError) {
  return TIMEOUT_ERROR_CODES.includes(axiosError.code)
    ? createLogbookError(
        'timeout',
        `The logbook did not answer within ${REQUEST_TIMEOUT_MS / 1000} seconds. Try again later.`,
      )
    : createLogbookError(
        'unreachable',
        "The logbook could not be reached. Check the address, your connection and the server's HTTPS certificate.",
      );
}

function parseBody(data, schema) {
  const result = schema.safeParse(data);
  if (result.success) {
    return result.data;
  }
  if (typeof data === 'string' && data.trimStart().startsWith('<')) {
    throw createLogbookError(
      'htmlPage',
      'The address answered with a web page instead of logbook data. Check the address, and whether this network needs you to sign in.',
    );
  }
  throw createLogbookError('invalidResponse', INVALID_RESPONSE_MESSAGE);
}

/**
 * Requests `path` below the API root and resolves the body as parsed by
 * `schema`. Other options go to axios. Rejects with a message for the user.
 */
export async function sendWavelogRequest(
  {httpClient, baseUrl},
  {path, schema, ...axiosOptions},
) {
  let response;
  try {
    response = await httpClient.request({
      url: `${baseUrl}/index.php/api/${path}`,
      timeout: REQUEST_TIMEOUT_MS,
      // React Native would otherwise keep the server's session cookie.
      withCredentials: false,
      validateStatus: () => true,
      ...axiosOptions,
    });
  } catch (error) {
    throwIfAborted(axiosOptions.signal);
    throw createTransportError(error);
  }
  if (response.status !== 200) {
    throw createStatusError(response);
  }
  return parseBody(response.data, schema);
}
