import {addQso, createAwardIndex} from '../../utils/awards/awardIndex';
import {createAdifScanner, SCAN_CHUNK_LENGTH} from './adifScanner';
import {createLogbookError, throwIfAborted, toLogbookError} from './errors';
import {createYielder} from './scheduling';

export const MAX_FILE_BYTES = 150_000_000;
const MAX_BYTES_BEFORE_FIRST_RECORD = 2_000_000;

const FILE_MESSAGES = {
  emptyFile: 'The file is empty. Export your log again as ADIF (.adi).',
  notAdif:
    'This is not an ADIF log. Export your log as a plain ADIF (.adi) file; ADX, Cabrillo, CSV, ZIP and UTF-16 files cannot be read.',
  noQsos: 'The file holds no QSOs with a callsign. Check what you exported.',
  truncatedFile:
    'The file is cut off in the middle of a record. Export or copy it again.',
  oversizedFile:
    'The file is larger than 150 MB. Export your log with fewer fields.',
  unreadableFile:
    'The file could not be read. Save it on this device and try again.',
};

function createFileError(code) {
  return createLogbookError(code, FILE_MESSAGES[code]);
}

export function assertFileSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw createFileError('oversizedFile');
  }
}

// The award fields are ASCII, so one character per byte reads them correctly
// from UTF-8 and from every Windows code page.
export function decodeLatin1(bytes) {
  return String.fromCharCode.apply(null, bytes);
}

function hasRecords({qsoCount, skippedCount}) {
  return qsoCount + skippedCount > 0;
}

function assertCompleteLog({awardIndex, scanner, byteCount}) {
  if (byteCount === 0) {
    throw createFileError('emptyFile');
  }
  if (!scanner.hasFoundAdif()) {
    throw createFileError('notAdif');
  }
  if (scanner.isInsideRecord()) {
    throw createFileError('truncatedFile');
  }
  if (awardIndex.qsoCount === 0) {
    throw createFileError('noQsos');
  }
}

async function scanFile(byteChunks, {onProgress, signal}) {
  const awardIndex = createAwardIndex();
  const scanner = createAdifScanner(qso => addQso(awardIndex, qso));
  const yieldIfDue = createYielder(signal);
  let byteCount = 0;

  for await (const bytes of byteChunks) {
    assertFileSize(byteCount + bytes.length);
    for (let offset = 0; offset < bytes.length; offset += SCAN_CHUNK_LENGTH) {
      await yieldIfDue();
      const scannedBytes = bytes.subarray(offset, offset + SCAN_CHUNK_LENGTH);
      scanner.scanChunk(decodeLatin1(scannedBytes));
      byteCount += scannedBytes.length;
      if (
        byteCount > MAX_BYTES_BEFORE_FIRST_RECORD &&
        !hasRecords(awardIndex)
      ) {
        throw createFileError('notAdif');
      }
      onProgress?.({byteCount, qsoCount: awardIndex.qsoCount});
    }
  }
  throwIfAborted(signal);
  assertCompleteLog({awardIndex, scanner, byteCount});
  return awardIndex;
}

/**
 * Resolves the award index of the ADIF file in `byteChunks`, an async iterable
 * of Uint8Array. Calls `onProgress({byteCount, qsoCount})` while it reads.
 * Rejects with a message for the user.
 */
export async function buildAwardIndexFromAdif(byteChunks, options = {}) {
  try {
    return await scanFile(byteChunks, options);
  } catch (error) {
    throw toLogbookError(error, 'unreadableFile', FILE_MESSAGES.unreadableFile);
  }
}
