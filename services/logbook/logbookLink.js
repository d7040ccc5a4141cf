import * as z from 'zod';
import {parseAddress} from '../../utils/addresses';

const MAX_URL_LENGTH = 2000;
const URL_PATTERN = /^(?:([a-z]+):\/\/)?([^/?#\s]+)([^?#\s]*)(?:[?#]\S*)?$/i;
// The end of an address that was copied from the browser or the API page.
const PAGE_PATH_PATTERN = /\/(index\.php|api|dashboard)(\/.*)?$/i;
const API_KEY_PATTERN = /^[\w-]{1,200}$/;
const GENERATED_KEY_PATTERN = /^(wl2_|wl|cl)[\da-f]+$/i;

const INVALID_URL_MESSAGE =
  'That is not a web address such as https://log.example.org/wavelog.';

/**
 * Parses the typed or pasted address of a Wavelog installation. Returns
 * `{baseUrl}`, without a trailing slash, or `{error}` with a message for the
 * user.
 */
export function parseLogbookUrl(text) {
  const url = text.trim();
  if (url === '') {
    return {error: 'Enter the web address of your Wavelog.'};
  }
  const match = url.length <= MAX_URL_LENGTH && URL_PATTERN.exec(url);
  if (!match) {
    return {error: INVALID_URL_MESSAGE};
  }
  const [, scheme = 'https', authority, path] = match;
  if (scheme.toLowerCase() === 'http') {
    return {
      error:
        'An http:// address would send your API key unencrypted. Use the https:// address, or import an ADIF file instead.',
    };
  }
  const {host, port} = parseAddress(authority);
  if (scheme.toLowerCase() !== 'https' || !host) {
    return {error: INVALID_URL_MESSAGE};
  }
  const origin = port ? `https://${host}:${port}` : `https://${host}`;
  const segments = path.replace(PAGE_PATH_PATTERN, '').split('/');
  return {baseUrl: [origin, ...segments.filter(Boolean)].join('/')};
}

/** Returns `{apiKey}` for a typed or pasted key or token, or `{error}`. */
export function parseApiKey(text) {
  const apiKey = text.replace(/\s/g, '');
  if (apiKey === '') {
    return {error: 'Enter an API key from your Wavelog. Read-only is enough.'};
  }
  if (!API_KEY_PATTERN.test(apiKey)) {
    return {
      error:
        'That is not an API key. Copy only the key, which is one word of letters and digits.',
    };
  }
  // Wavelog generates lower-case keys; a keyboard may capitalize them.
  const isGenerated = GENERATED_KEY_PATTERN.test(apiKey);
  return {apiKey: isGenerated ? apiKey.toLowerCase() : apiKey};
}

/**
 * The stored link. `stations` is the list from the last successful test. The
 * API key belongs in secure storage, so parsing removes it.
 */
export const logbookLinkSchema = z.object({
  baseUrl: z
    .string()
    .refine(url => parseLogbookUrl(url).baseUrl === url, INVALID_URL_MESSAGE),
  stationIds: z
    .array(z.int().nonnegative())
    .min(1, 'Select at least one station profile.'),
  stations: z
    .array(
      z.object({
        id: z.int().nonnegative(),
        name: z.string(),
        callsign: z.string(),
        isActive: z.boolean(),
      }),
    )
    .default([]),
  lastTestOk: z.boolean(),
});

export function sortStationIds(stationIds) {
  return [...new Set(stationIds)].sort((left, right) => left - right);
}

/** Identifies the log of `link` without the API key, so that it can be stored. */
export function buildLogId({baseUrl, stationIds}) {
  return `${baseUrl} ${sortStationIds(stationIds)}`;
}

/** Compares two `{baseUrl, apiKey, stationIds}`; either can be null. */
export function isSameLink(left, right) {
  if (!left || !right) {
    return left === right;
  }
  return left.apiKey === right.apiKey && buildLogId(left) === buildLogId(right);
}
