// Each pattern captures the prefix and the number. The first match decides,
// because an IOTA prefix also has the shape of a POTA prefix.
const REFERENCE_FORMATS = [
  {
    program: 'WWFF',
    pattern: /^([A-Z\d]{1,3}FF)[- ]?(\d{1,4})$/,
    digitCount: 4,
  },
  {
    program: 'SOTA',
    pattern: /^([A-Z\d]{1,3}\/[A-Z]{2})[- ]?(\d{1,3})$/,
    digitCount: 3,
  },
  {
    program: 'IOTA',
    pattern: /^(AF|AN|AS|EU|NA|OC|SA)[- ]?(\d{1,3})$/,
    digitCount: 3,
  },
  {
    program: 'POTA',
    pattern: /^([A-Z]{2})(?:-| ?(?=\d{4}))(\d{1,5})$/,
    digitCount: 4,
  },
];

// Text pasted from a web page often has a typographic dash or a minus sign.
const HYPHEN_PATTERN = / ?[-\u2010-\u2015\u2212] ?/;

/**
 * Returns the POTA, SOTA, IOTA or WWFF reference in `text` in upper case, with
 * its hyphen and zero padding (`eu5` gives `EU-005`), or null.
 */
export function normalizeReference(text) {
  const reference = text
    .trim()
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(HYPHEN_PATTERN, '-');
  for (const {pattern, digitCount} of REFERENCE_FORMATS) {
    const match = pattern.exec(reference);
    if (match) {
      const [, prefix, digits] = match;
      return `${prefix}-${String(Number(digits)).padStart(digitCount, '0')}`;
    }
  }
  return null;
}
