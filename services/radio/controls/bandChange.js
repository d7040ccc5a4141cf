import {RadioError} from '../radioErrors';
import {buildChangeCommand} from './sliceControls';

const RECREATION_TIMEOUT_MS = 2000;
// How long to wait for the remaining letters after the first new slice.
const SAME_LETTER_TIMEOUT_MS = 150;

/**
 * Sends the band `change`, after which the radio removes the slices of the
 * panadapter and creates new ones, possibly with other indexes and letters.
 * `completion` resolves a Map from each previous slice id to its successor's.
 */
export function startBandChange({sendCommand, model}, slice, change) {
  const previousSlices = listPanadapterSlices();
  let timeoutTimer, sameLetterTimer, unsubscribe, abortChange;

  function listPanadapterSlices() {
    return model
      .listReportedSlices()
      .filter(({panadapterId}) => panadapterId === slice.panadapterId);
  }

  function listNewSlices() {
    return listPanadapterSlices().filter(
      ({id}) => !previousSlices.some(previous => previous.id === id),
    );
  }

  function findSameLetter({letter}) {
    return listNewSlices().find(newSlice => newSlice.letter === letter);
  }

  function mapSuccessorIds() {
    const successorIds = new Map();
    for (const previous of previousSlices) {
      const fallback = previous.id === slice.id ? listNewSlices()[0] : null;
      const successor = findSameLetter(previous) ?? fallback;
      if (successor) {
        successorIds.set(previous.id, successor.id);
      }
    }
    return successorIds;
  }

  const command = buildChangeCommand(slice, change);
  model.setSlicesFrozen(true);
  model.markSent(null);

  const recreation = new Promise((resolve, reject) => {
    abortChange = reject;
    timeoutTimer = setTimeout(() => {
      reject(
        new RadioError(
          'bandChangeTimeout',
          `no new slice within ${RECREATION_TIMEOUT_MS} ms of "${command}"`,
        ),
      );
    }, RECREATION_TIMEOUT_MS);
    unsubscribe = model.onView(() => {
      if (previousSlices.every(findSameLetter)) {
        resolve();
      } else if (listNewSlices().length > 0) {
        sameLetterTimer ??= setTimeout(resolve, SAME_LETTER_TIMEOUT_MS);
      }
    });
  });

  const completion = Promise.all([sendCommand(command), recreation])
    .then(mapSuccessorIds)
    .finally(() => {
      unsubscribe();
      clearTimeout(timeoutTimer);
      clearTimeout(sameLetterTimer);
      model.setSlicesFrozen(false);
    });

  return {completion, abortChange};
}
