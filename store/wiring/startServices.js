import {createSecretStorage} from '../../services/storage/secretStorage';
import {resetStores} from '../createStore';
import {startPersistence} from '../records/persistence';
import {showAlert} from '../useNoticeStore';
import {wireLogbook} from './wireLogbook';
import {wireMacroQueue} from './wireMacroQueue';
import {wirePlatform} from './wirePlatform';
import {wireRadioLifecycle} from './wireRadioLifecycle';
import {wireSession} from './wireSession';
import {wireSpotFeed} from './wireSpotFeed';
import {wireSpotList} from './wireSpotList';
import {wireSpotTuning} from './wireSpotTuning';

/** Loads the stored records, then connects every service to its store. */
export async function startServices(dependencies) {
  resetStores();
  const stopPersistence = await startPersistence(dependencies.storage);
  const secrets = createSecretStorage({
    secureStore: dependencies.secureStore,
    onError: showAlert,
  });

  const platform = wirePlatform();
  const {session, deck, signalMeter} = wireSession();
  const macroQueue = wireMacroQueue(session);
  const radio = wireRadioLifecycle(dependencies, {session, macroQueue});
  const spotList = wireSpotList(session);
  const [spotFeed, logbook] = await Promise.all([
    wireSpotFeed(dependencies, {secrets, spotList}),
    wireLogbook(dependencies, {secrets}),
  ]);

  /** Resolves when no socket, timer or storage write remains. */
  async function close() {
    stopPersistence();
    await Promise.all(
      [platform, spotFeed, spotList, logbook, radio].map(part => part.close()),
    );
  }

  return {
    session,
    deck,
    signalMeter,
    macroQueue,
    radio,
    spotFeed,
    spotTuning: wireSpotTuning(session),
    logbook,
    files: dependencies.files,
    close,
  };
}
