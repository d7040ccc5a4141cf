import {assertFileSize, buildAwardIndexFromAdif} from './adifImport';
import {createDownloader} from './downloader';
import {CANCELLED_MESSAGE, throwIfAborted} from './errors';
import {createIndexStorage} from './indexStorage';
import {buildLogId, isSameLink} from './logbookLink';
import {
  createStatePublisher,
  describeSnapshot,
  isExpired,
} from './logbookState';
import {createOperationQueue} from './operationQueue';

export const POLL_INTERVAL_MS = 2 * 60 * 1000;
export const REBUILD_BACKOFF_MS = 60 * 60 * 1000;

const DOWNLOAD_OPERATIONS = ['poll', 'download'];
const TRANSFER_OPERATIONS = [...DOWNLOAD_OPERATIONS, 'import'];

/**
 * Keeps the award index of one source, a Wavelog link or an imported file, up to
 * date and stored. Call `loadStoredIndex` first. An operation resolves whether
 * it took effect; it reports a failure through `errorMessage` and never rejects.
 */
export function createLogbook({httpClient, storage, onChange}) {
  const indexStorage = createIndexStorage(storage);
  const queue = createOperationQueue();
  const {publishState, publishProgress} = createStatePublisher(onChange);
  let link = null;
  let downloader = null;
  let snapshot = null;
  let failure = null;
  let pollTimer = null;
  let rebuildNotBeforeMs = 0;

  function publishSnapshot(transferKind = null) {
    publishState({
      ...describeSnapshot(snapshot, link !== null),
      transfer: transferKind && {
        kind: transferKind,
        qsoCount: 0,
        fraction: null,
      },
      errorMessage: failure?.message ?? null,
    });
  }

  // `task` returns false when it had nothing to do.
  function runOperation(kind, task) {
    return queue.enqueueOperation(kind, async signal => {
      try {
        throwIfAborted(signal);
        const hasEffect = (await task(signal)) !== false;
        // A poll must not remove an import's message before the user reads it.
        if (hasEffect && !(kind === 'poll' && failure?.kind === 'import')) {
          failure = null;
        }
        return hasEffect;
      } catch (error) {
        if (!signal.aborted) {
          failure = {kind, message: error.message};
        }
        return false;
      } finally {
        publishSnapshot();
      }
    });
  }

  function assignLink(newLink) {
    link = newLink;
    downloader = link && createDownloader(httpClient, link);
    rebuildNotBeforeMs = 0;
  }

  function postponeRebuild() {
    rebuildNotBeforeMs = Date.now() + REBUILD_BACKOFF_MS;
  }

  async function clearIndex() {
    snapshot = null;
    await indexStorage.removeSnapshot();
  }

  // A rebuild has no `base`. The result is used even if it cannot be stored.
  async function downloadSnapshot(base, signal) {
    if (!link) {
      return false;
    }
    publishSnapshot(base ? 'delta' : 'rebuild');
    const options = {base, onProgress: publishProgress, signal};
    snapshot = {
      ...(await downloader.downloadIndex(options)),
      source: 'wavelog',
      logId: buildLogId(link),
      rebuiltAt: base?.rebuiltAt ?? Date.now(),
      updatedAt: Date.now(),
    };
    await indexStorage.saveSnapshot(snapshot);
    return true;
  }

  // The delta comes first: it restores the badges of an expired index at once.
  async function downloadDueUpdates(signal) {
    const hasDelta =
      snapshot !== null && (await downloadSnapshot(snapshot, signal));
    const isRebuildDue = !snapshot || isExpired(snapshot.rebuiltAt);
    if (!isRebuildDue || Date.now() < rebuildNotBeforeMs) {
      return hasDelta;
    }
    return downloadSnapshot(null, signal).catch(error => {
      if (snapshot && !signal.aborted) {
        postponeRebuild();
      }
      throw error;
    });
  }

  function pollLogbook() {
    if (pollTimer !== null && !queue.findPendingResult(TRANSFER_OPERATIONS)) {
      runOperation('poll', downloadDueUpdates);
    }
  }

  async function changeSource(task) {
    const hasEffect = await runOperation('source', task);
    pollLogbook();
    return hasEffect;
  }

  function loadStoredIndex(storedLink) {
    return changeSource(async () => {
      assignLink(storedLink);
      snapshot = await indexStorage.loadSnapshot({
        isReplaceable: link !== null,
      });
      const expectedLogId = link ? buildLogId(link) : undefined;
      if (snapshot && snapshot.logId !== expectedLogId) {
        await clearIndex();
      }
    });
  }

  function setLink(newLink) {
    if (!isSameLink(link, newLink)) {
      queue.abortOperations(TRANSFER_OPERATIONS);
    }
    return changeSource(async () => {
      if (isSameLink(link, newLink)) {
        downloader?.allowRequests();
      } else {
        assignLink(newLink);
        await clearIndex();
      }
    });
  }

  function importAdifFile({name, sizeBytes, byteChunks}) {
    function onProgress({qsoCount, byteCount}) {
      const fraction = sizeBytes ? Math.min(1, byteCount / sizeBytes) : null;
      publishProgress({qsoCount, fraction});
    }

    queue.abortOperations(TRANSFER_OPERATIONS);
    return runOperation('import', async signal => {
      assertFileSize(sizeBytes);
      publishSnapshot('import');
      const importedSnapshot = {
        awardIndex: await buildAwardIndexFromAdif(byteChunks, {
          onProgress,
          signal,
        }),
        source: 'file',
        fileName: name,
        updatedAt: Date.now(),
      };
      await indexStorage.saveSnapshot(importedSnapshot, signal);
      snapshot = importedSnapshot;
      assignLink(null);
    });
  }

  function removeImportedLog() {
    queue.abortOperations(['import']);
    return changeSource(() => link === null && clearIndex());
  }

  function refreshIndex() {
    return (
      queue.findPendingResult(['download']) ??
      runOperation('download', signal => downloadSnapshot(snapshot, signal))
    );
  }

  function rebuildIndex() {
    queue.abortOperations(DOWNLOAD_OPERATIONS);
    return runOperation('download', signal => downloadSnapshot(null, signal));
  }

  function cancelTransfer() {
    if (queue.findPendingResult(TRANSFER_OPERATIONS)) {
      failure = {message: CANCELLED_MESSAGE};
      postponeRebuild();
      queue.abortOperations(TRANSFER_OPERATIONS);
    }
  }

  function startPolling() {
    if (pollTimer === null && !queue.isClosed()) {
      pollTimer = setInterval(pollLogbook, POLL_INTERVAL_MS);
      pollLogbook();
    }
  }

  function stopPolling() {
    clearInterval(pollTimer);
    pollTimer = null;
    queue.abortOperations(DOWNLOAD_OPERATIONS);
  }

  /** Final. Resolves when no further storage write can happen. */
  function close() {
    stopPolling();
    queue.abortOperations(TRANSFER_OPERATIONS);
    return queue.close();
  }

  return {
    loadStoredIndex,
    setLink,
    startPolling,
    stopPolling,
    refreshIndex,
    rebuildIndex,
    cancelTransfer,
    importAdifFile,
    removeImportedLog,
    close,
  };
}
