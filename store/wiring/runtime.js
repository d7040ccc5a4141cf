import {deleteAllSecrets} from '../../services/storage/secretStorage';
import {showAlert} from '../useNoticeStore';
import {startServices} from './startServices';

// The stores are shared, so a start must wait for the previous stop.
let lastTransition = Promise.resolve();

function enqueueTransition(transition) {
  lastTransition = lastTransition.then(transition, transition);
  return lastTransition;
}

/**
 * Runs the app's services until the returned function is called. `onServices`
 * receives them at the start and again after "Delete all data".
 */
export function startRuntime(dependencies, {onServices, onError}) {
  const {storage, secureStore, files} = dependencies;
  let services = null;

  async function launchServices() {
    services = await startServices(dependencies);
    onServices({
      ...services,
      deleteAllData: () => enqueueTransition(deleteAllData),
    });
  }

  async function deleteAllData() {
    await services.close();
    const results = await Promise.allSettled([
      storage
        .getAllKeys()
        .then(keys => keys.length && storage.multiRemove(keys)),
      deleteAllSecrets(secureStore),
      files.deleteCachedFiles(),
    ]);
    await launchServices();
    if (results.some(({status}) => status === 'rejected')) {
      showAlert('Some data could not be deleted. Try again.');
    }
  }

  enqueueTransition(launchServices).catch(onError);
  return () => {
    enqueueTransition(() => services?.close());
  };
}
