import {EventEmitter} from 'eventemitter3';
import {subscribeToEvent} from '../../../utils/events';
import {createLocalChanges} from './localChanges';
import {
  applyStatus,
  INITIAL_RADIO_STATE,
  listStationSlices,
  patchSlice,
} from './radioState';

const RECENT_TRANSMIT_MS = 15_000;

export const EMPTY_RADIO_VIEW = {
  stations: [],
  station: null,
  slices: [],
  selectedSlice: null,
  isTransmitting: null,
  mayBeTransmitting: false,
  wan: null,
};

/**
 * Combines the reported state with unconfirmed local changes into the view that
 * screens and controls read: the followed station and its slices.
 */
export function createRadioModel(stationChoice) {
  const events = new EventEmitter();
  let localChanges = createLocalChanges();
  let state = INITIAL_RADIO_STATE;
  let frozenSlices = null;
  let recentTransmitTimer = null;
  let view = buildView();

  function listReportedSlices(station = view.station) {
    return station ? listStationSlices(state, station.handle) : [];
  }

  function buildView() {
    const stations = Object.values(state.stationsByHandle);
    const station = stationChoice.resolveStation(stations);
    const slices =
      frozenSlices ??
      listReportedSlices(station).map(localChanges.overlaySlice);
    const selectedSliceId = localChanges.getSelectedSliceId();
    const selectedSlice =
      slices.find(({id}) => id === selectedSliceId) ??
      slices.find(({isActive}) => isActive) ??
      slices[0] ??
      null;
    return {
      stations,
      station,
      slices,
      selectedSlice,
      isTransmitting: state.isTransmitting,
      mayBeTransmitting:
        state.isTransmitting !== false || recentTransmitTimer !== null,
      wan: state.wan,
    };
  }

  function publishView() {
    view = buildView();
    events.emit('view', view);
  }

  function startRecentTransmitTimer() {
    clearTimeout(recentTransmitTimer);
    recentTransmitTimer = setTimeout(() => {
      recentTransmitTimer = null;
      publishView();
    }, RECENT_TRANSMIT_MS);
  }

  /** `isEcho` is true when this client's own command caused the status. */
  function receiveStatus({words, fields}, isEcho) {
    const echoedSlice =
      isEcho && words[0] === 'slice' && state.slicesByIndex[words[1]];
    const previousState = state;
    state = applyStatus(state, {
      words,
      fields: echoedSlice
        ? localChanges.filterEcho(echoedSlice.id, fields)
        : fields,
    });
    if (previousState.isTransmitting && !state.isTransmitting) {
      startRecentTransmitTimer();
    }
    if (state !== previousState) {
      publishView();
    }
  }

  function showChange(change) {
    localChanges.addChange(change);
    publishView();
  }

  function revertChange(change) {
    localChanges.removeChange(change);
    publishView();
  }

  function commitChange(change) {
    const slice = Object.values(state.slicesByIndex).find(
      ({id}) => id === change.sliceId,
    );
    if (localChanges.acceptChange(change) && slice) {
      state = patchSlice(state, slice.index, change.patch);
    }
    publishView();
  }

  /** Keeps the current slices in the view while the radio recreates them. */
  function setSlicesFrozen(isFrozen) {
    frozenSlices = isFrozen ? view.slices : null;
    publishView();
  }

  /** Publishes a last view, without the changes that were never confirmed. */
  function close() {
    clearTimeout(recentTransmitTimer);
    localChanges = createLocalChanges();
    publishView();
    events.removeAllListeners();
  }

  return {
    getView: () => view,
    onView: callback => subscribeToEvent(events, 'view', callback),
    markSent: change => localChanges.markSent(change),
    listReportedSlices,
    publishView,
    receiveStatus,
    showChange,
    revertChange,
    commitChange,
    setSlicesFrozen,
    close,
  };
}
