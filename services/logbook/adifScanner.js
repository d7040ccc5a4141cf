import {QSO_FIELD_NAMES} from '../../utils/awards/qsos';
import {createLogbookError} from './errors';

/** The amount of text to scan between two chances to yield. */
export const SCAN_CHUNK_LENGTH = 8192;

const MAX_TAG_LENGTH = 200;
const MAX_VALUE_LENGTH = 1_000_000;
const MAX_CACHED_TAG_COUNT = 10_000;
// `<NAME>`, `<NAME:length>` or `<NAME:length:type>`, without the brackets.
const TAG_PATTERN = /^([^:<]+)(?::\s*(\d+)\s*(?::\s*\w*\s*)?)?$/;

function parseTag(tagText) {
  const match = tagText.length <= MAX_TAG_LENGTH && TAG_PATTERN.exec(tagText);
  if (!match) {
    return null;
  }
  const name = match[1].trim().toUpperCase();
  const valueLength = Number(match[2] ?? 0);
  if (valueLength > MAX_VALUE_LENGTH) {
    throw createLogbookError(
      'damagedLog',
      `The log is damaged: a ${name} field has an impossible length. Export it again.`,
    );
  }
  return {
    name,
    valueLength,
    isField: match[2] !== undefined,
    qsoFieldName: QSO_FIELD_NAMES.find(fieldName => fieldName === name),
  };
}

// Returns the start of a tag that `text` ends in, or an empty string.
function getUnclosedTag(text) {
  return /<[^<>]*$/.exec(text.slice(-MAX_TAG_LENGTH - 1))?.[0] ?? '';
}

/**
 * Reads ADIF text in chunks that may be split anywhere, and passes the
 * QSO_FIELD_NAMES of each record to `onQso`.
 *
 * Loggers count the length of non-ASCII text in bytes, code points or UTF-16
 * units, and editors change line ends inside values. So the next tag is the
 * first one that ends after the declared value: the rest of a longer value is
 * skipped, and a length that runs into the next tag does not hide that tag.
 */
export function createAdifScanner(onQso) {
  const tagCache = new Map();
  let pendingText = '';
  let qso = null;
  let hasFoundAdif = false;

  function parseAndCacheTag(tagText) {
    const tag = parseTag(tagText);
    hasFoundAdif ||= tag !== null && (tag.isField || tag.name === 'EOH');
    if (tag && tagCache.size < MAX_CACHED_TAG_COUNT) {
      tagCache.set(tagText, tag);
    }
    return tag;
  }

  function handleMarker(name) {
    if (name === 'EOH') {
      qso = null;
    } else if (name === 'EOR' && qso) {
      onQso(qso);
      qso = null;
    }
  }

  // Returns the end of `text` that cannot be read without the next chunk.
  function scanText(text) {
    let tagStart = text.indexOf('<');
    let valueEnd = 0;
    while (tagStart !== -1) {
      const tagEnd = text.indexOf('>', tagStart);
      if (tagEnd === -1) {
        return getUnclosedTag(text);
      }
      const tagText = text.slice(tagStart + 1, tagEnd);
      const tag =
        tagEnd >= valueEnd &&
        (tagCache.get(tagText) ?? parseAndCacheTag(tagText));
      if (!tag) {
        // The second bound keeps a long run of "<" linear.
        const nextStart = Math.max(tagStart + 1, tagEnd - MAX_TAG_LENGTH - 1);
        tagStart = text.indexOf('<', nextStart);
        continue;
      }
      valueEnd = tagEnd + 1 + tag.valueLength;
      if (valueEnd > text.length) {
        return text.slice(tagStart);
      }
      if (tag.isField) {
        qso ??= {};
        if (tag.qsoFieldName) {
          qso[tag.qsoFieldName] = text.slice(tagEnd + 1, valueEnd);
        }
      } else {
        handleMarker(tag.name);
      }
      tagStart = text.indexOf('<', tagEnd);
    }
    return '';
  }

  return {
    scanChunk(chunk) {
      pendingText = scanText(pendingText + chunk);
    },
    hasFoundAdif: () => hasFoundAdif,
    isInsideRecord: () => qso !== null || pendingText !== '',
  };
}
