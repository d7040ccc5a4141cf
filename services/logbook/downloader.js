import {
  addQso,
  copyAwardIndex,
  createAwardIndex,
} from '../../utils/awards/awardIndex';
import {createAdifScanner, SCAN_CHUNK_LENGTH} from './adifScanner';
import {toLogbookError} from './errors';
import {sortStationIds} from './logbookLink';
import {createYielder, waitUnlessAborted} from './scheduling';
import {createWavelogClient} from './wavelogClient';
import {createRateLimitError, INVALID_RESPONSE_MESSAGE} from './wavelogRequest';

const MAX_RETRY_DELAY_MS = 120_000;
const MAX_ATTEMPT_COUNT = 3;
const QSO_BATCH_SIZE = 200;

async function addPage(awardIndex, page, yieldIfDue) {
  const addPageQso = qso => addQso(awardIndex, qso);
  if (page.qsos) {
    for (let offset = 0; offset < page.qsos.length; offset += QSO_BATCH_SIZE) {
      await yieldIfDue();
      page.qsos.slice(offset, offset + QSO_BATCH_SIZE).forEach(addPageQso);
    }
    return;
  }
  const scanner = createAdifScanner(addPageQso);
  for (let offset = 0; offset < page.adif.length; offset += SCAN_CHUNK_LENGTH) {
    await yieldIfDue();
    scanner.scanChunk(page.adif.slice(offset, offset + SCAN_CHUNK_LENGTH));
  }
  if (scanner.isInsideRecord()) {
    throw new Error(`page.adif before cursor ${page.cursor} is truncated`);
  }
}

/**
 * Downloads the log of one `link`. It honors Retry-After across downloads, and
 * after a 401 it sends nothing until `allowRequests()` is called.
 */
export function createDownloader(httpClient, link) {
  const client = createWavelogClient({httpClient, ...link});
  const stationIds = sortStationIds(link.stationIds);
  let unauthorizedError = null;
  let retryAtMs = 0;

  async function fetchPage(request, attemptCount = 1) {
    if (unauthorizedError) {
      throw unauthorizedError;
    }
    const retryDelayMs = retryAtMs - Date.now();
    if (retryDelayMs > MAX_RETRY_DELAY_MS) {
      throw createRateLimitError(retryDelayMs);
    }
    if (retryDelayMs > 0) {
      await waitUnlessAborted(retryDelayMs, request.signal);
    }
    try {
      return await client.fetchPage(request);
    } catch (error) {
      if (error.code === 'unauthorized') {
        unauthorizedError = error;
      } else if (error.code === 'rateLimited') {
        retryAtMs = Date.now() + error.retryAfterMs;
        if (attemptCount < MAX_ATTEMPT_COUNT) {
          return fetchPage(request, attemptCount + 1);
        }
      }
      throw error;
    }
  }

  // Yields each page that has QSOs after `cursors`, and advances `cursors`.
  async function* fetchPages(cursors, signal) {
    for (const stationFilter of client.listStationFilters(stationIds)) {
      let page;
      do {
        const cursor = cursors[stationFilter] ?? 0;
        page = await fetchPage({stationFilter, cursor, signal});
        if (page.cursor <= cursor) {
          break;
        }
        cursors[stationFilter] = page.cursor;
        yield page;
      } while (page.remainingCount !== 0);
    }
  }

  /**
   * Resolves `{awardIndex, cursors}` for the whole log, or, given an earlier
   * result as `base`, for `base` plus the QSOs since. `base` is not changed, and
   * its index is returned as is when there is no new QSO.
   */
  async function downloadIndex({base, onProgress, signal}) {
    const cursors = {...base?.cursors};
    const yieldIfDue = createYielder(signal);
    let awardIndex = base?.awardIndex ?? createAwardIndex();
    const baseQsoCount = awardIndex.qsoCount;
    try {
      for await (const page of fetchPages(cursors, signal)) {
        if (awardIndex === base?.awardIndex) {
          awardIndex = copyAwardIndex(awardIndex);
        }
        await addPage(awardIndex, page, yieldIfDue);
        const qsoCount = awardIndex.qsoCount - baseQsoCount;
        const totalCount =
          page.remainingCount === null ? null : qsoCount + page.remainingCount;
        onProgress({
          qsoCount,
          fraction: totalCount ? qsoCount / totalCount : null,
        });
      }
    } catch (error) {
      throw toLogbookError(error, 'invalidResponse', INVALID_RESPONSE_MESSAGE);
    }
    return {awardIndex, cursors};
  }

  return {
    downloadIndex,
    allowRequests() {
      unauthorizedError = null;
    },
  };
}
