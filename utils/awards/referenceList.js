import {normalizeReference} from '../references';

export const MAX_REFERENCE_COUNT = 10_000;
export const EMPTY_LIST_MESSAGE =
  'Enter at least one reference, such as US-0001.';
export const LONG_LIST_MESSAGE =
  'A list can hold up to 10,000 references. Split it into several goals.';

const MAX_TEXT_LENGTH = MAX_REFERENCE_COUNT * 30;
const MAX_QUOTED_LENGTH = 24;
const LOCATION_SUFFIX_PATTERN = /@[A-Z\d-]+/gi;
// The first alternative has the shape of a reference, which can contain spaces.
// The second takes any other word, so that it is reported instead of dropped.
const TOKEN_PATTERN =
  /(?:[A-Z\d]{1,3}\/)?[A-Z\d]{0,4}[A-Z] ?[-\u2010-\u2015\u2212]? ?\d+(?![A-Z\d])|[A-Z\d][A-Z\d/-]*/gi;

/**
 * Parses pasted POTA, SOTA, IOTA and WWFF references with any separator.
 * Returns `{references}`, normalized and without duplicates, or `{error}` with
 * a message for the user.
 */
export function parseReferenceList(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return {error: LONG_LIST_MESSAGE};
  }
  const tokens = text.replace(LOCATION_SUFFIX_PATTERN, '').match(TOKEN_PATTERN);
  if (!tokens) {
    return {error: EMPTY_LIST_MESSAGE};
  }
  const references = new Set();
  for (const token of tokens) {
    const reference = normalizeReference(token);
    if (!reference) {
      return {
        error: `"${token.slice(0, MAX_QUOTED_LENGTH)}" is not a POTA, SOTA, IOTA or WWFF reference. Correct it or remove it.`,
      };
    }
    references.add(reference);
    if (references.size > MAX_REFERENCE_COUNT) {
      return {error: LONG_LIST_MESSAGE};
    }
  }
  return {references: [...references]};
}
