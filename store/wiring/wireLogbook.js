import {buildSampleAwardIndex} from '../../services/demo/sampleLog';
import {createLogbook} from '../../services/logbook/logbook';
import {testLogbookLink} from '../../services/logbook/wavelogClient';
import {observeStores} from '../createStore';
import {useLogbookLinkStore} from '../records/recordStores';
import {useAwardIndexStore, useLogbookStore} from '../spotStores';
import {useAppStore} from '../useAppStore';
import {showError} from '../useNoticeStore';

const API_KEY_SECRET = 'logbookApiKey';

/** Keeps the award index current, except in the background and in demo. */
export async function wireLogbook({httpClient, storage, files}, {secrets}) {
  const logbook = createLogbook({
    httpClient,
    storage,
    onChange: state => useLogbookStore.setState(state),
  });
  const savedLink = useLogbookLinkStore.getState().link;
  let apiKey = savedLink
    ? await secrets.readSecret(API_KEY_SECRET, savedLink.baseUrl)
    : '';
  let sampleIndex = null;

  function updateAwardIndex() {
    const {isDemo} = useAppStore.getState();
    sampleIndex = isDemo ? sampleIndex : null;
    const awardIndex = isDemo
      ? sampleIndex
      : useLogbookStore.getState().awardIndex;
    if (awardIndex !== useAwardIndexStore.getState().awardIndex) {
      useAwardIndexStore.setState({awardIndex});
    }
  }

  function updatePolling() {
    const {isDemo, isForeground} = useAppStore.getState();
    if (isForeground && !isDemo && apiKey) {
      logbook.startPolling();
    } else {
      logbook.stopPolling();
    }
  }

  function storeLink(link, newApiKey) {
    apiKey = newApiKey;
    useLogbookLinkStore.setState({link});
    updatePolling();
  }

  /** Resolves whether the link was saved. */
  async function saveLink(link, newApiKey) {
    const isSaved = await secrets.writeSecret(
      API_KEY_SECRET,
      link.baseUrl,
      newApiKey,
    );
    if (isSaved) {
      logbook.setLink({...link, apiKey: newApiKey});
      storeLink(link, newApiKey);
    }
    return isSaved;
  }

  async function removeLink() {
    storeLink(null, '');
    await Promise.all([
      logbook.setLink(null),
      secrets.deleteSecret(API_KEY_SECRET),
    ]);
  }

  // There is one source at a time, so an imported file replaces the link.
  async function importLogFile() {
    const file = await files
      .pickFile()
      .catch(() => showError('Could not open that file.'));
    if (file && (await logbook.importAdifFile(file))) {
      await removeLink();
    }
  }

  function loadSampleLog() {
    sampleIndex = buildSampleAwardIndex();
    updateAwardIndex();
  }

  function close() {
    stopIndexUpdates();
    stopPollingUpdates();
    return logbook.close();
  }

  // Secure storage is not part of a device backup, so a restore loses the key.
  if (savedLink && !apiKey) {
    showError('Your logbook API key is missing. Enter it again in Settings.');
  }
  logbook.loadStoredIndex(savedLink && {...savedLink, apiKey});
  const stopIndexUpdates = observeStores(
    [useAppStore, useLogbookStore],
    updateAwardIndex,
  );
  const stopPollingUpdates = observeStores([useAppStore], updatePolling);

  return {
    testLink: credentials => testLogbookLink({httpClient, ...credentials}),
    getApiKey: () => apiKey,
    saveLink,
    removeLink,
    importLogFile,
    loadSampleLog,
    removeImportedLog: logbook.removeImportedLog,
    refreshIndex: logbook.refreshIndex,
    rebuildIndex: logbook.rebuildIndex,
    cancelTransfer: logbook.cancelTransfer,
    close,
  };
}
