import {decodeSpaces} from '../protocol/radioLine';
import {
  parseFlag,
  parseHexId,
  parseInteger,
  parseSliceFields,
} from '../protocol/sliceFields';

const TRANSMITTING_STATES = [
  'PTT_REQUESTED',
  'TRANSMITTING',
  'UNKEY_REQUESTED',
];
const UNKEYED_STATES = [
  'READY',
  'RECEIVE',
  'NOT_READY',
  'TX_FAULT',
  'TIMEOUT',
  'STUCK_INPUT',
];
const CLIENT_ID_PATTERN = /^[\w-]{1,64}$/;

/** What the radio has reported on one connection. `null` means not reported. */
export const INITIAL_RADIO_STATE = {
  stationsByHandle: {},
  slicesByIndex: {},
  rfGainDbByPanadapter: {},
  // The radio reuses slice indexes, so each slice also gets a unique `id`.
  nextSliceId: 1,
  isTransmitting: null,
  transmitterHandle: null,
  wan: null,
};

function omitKey(object, key) {
  const remainder = {...object};
  delete remainder[key];
  return remainder;
}

function setRfGain(state, panadapterId, rfGainDb) {
  return {
    ...state,
    rfGainDbByPanadapter: {
      ...state.rfGainDbByPanadapter,
      [panadapterId]: rfGainDb,
    },
  };
}

/** Merges properties into the slice at `index`, which is created if absent. */
export function patchSlice(state, index, {rfGainDb, ...patch}) {
  const previousSlice = state.slicesByIndex[index];
  const slice = {
    ...(previousSlice ?? {id: state.nextSliceId, index}),
    ...patch,
  };
  const slicesByIndex = {...state.slicesByIndex, [index]: slice};

  // A station has one active slice, and "active=0" may not be echoed.
  if (patch.isActive) {
    for (const other of Object.values(slicesByIndex)) {
      if (other !== slice && other.stationHandle === slice.stationHandle) {
        slicesByIndex[other.index] = {...other, isActive: false};
      }
    }
  }
  const nextSliceId = state.nextSliceId + (previousSlice ? 0 : 1);
  const nextState = {...state, slicesByIndex, nextSliceId};
  return rfGainDb === undefined
    ? nextState
    : setRfGain(nextState, slice.panadapterId, rfGainDb);
}

function applySliceStatus(state, {words, fields}) {
  const index = parseInteger(words[1]);
  if (index === undefined || index < 0) {
    return state;
  }
  if (fields.in_use === '0') {
    return {...state, slicesByIndex: omitKey(state.slicesByIndex, index)};
  }
  const slice = state.slicesByIndex[index];
  const patch = parseSliceFields(fields);
  // The radio repeats snapshots and reports many keys that the app does not read.
  const isUnchanged = Object.keys(patch).every(
    property => patch[property] === slice?.[property],
  );
  return isUnchanged ? state : patchSlice(state, index, patch);
}

function applyClientStatus(state, {words, fields}) {
  const handle = parseHexId(words[1]);
  if (words[2] === 'disconnected') {
    return {
      ...state,
      stationsByHandle: omitKey(state.stationsByHandle, handle),
    };
  }
  const previousStation = state.stationsByHandle[handle];
  const clientId = fields.client_id ?? previousStation?.clientId ?? '';
  if (
    !handle ||
    words[2] !== 'connected' ||
    !CLIENT_ID_PATTERN.test(clientId)
  ) {
    return state;
  }
  const name = decodeSpaces(
    fields.station || previousStation?.name || fields.program || '',
  );
  // A restarted station can appear before the radio drops its old handle.
  const staleStation = Object.values(state.stationsByHandle).find(
    station => station.clientId === clientId,
  );
  return {
    ...state,
    stationsByHandle: {
      ...omitKey(state.stationsByHandle, staleStation?.handle),
      [handle]: {handle, clientId, name},
    },
  };
}

function applyDisplayStatus(state, {words, fields}) {
  const panadapterId = parseHexId(words[2]);
  const rfGainDb = parseInteger(fields.rfgain);
  return words[1] === 'pan' && panadapterId && rfGainDb !== undefined
    ? setRfGain(state, panadapterId, rfGainDb)
    : state;
}

function applyInterlockStatus(state, {fields}) {
  const isTransmitting = TRANSMITTING_STATES.includes(fields.state);
  // An absent or unknown state is no evidence that a transmission has ended.
  if (!isTransmitting && !UNKEYED_STATES.includes(fields.state)) {
    return state;
  }
  const transmitterHandle = parseHexId(fields.tx_client_handle) ?? null;
  const isUnchanged =
    isTransmitting === state.isTransmitting &&
    transmitterHandle === state.transmitterHandle;
  return isUnchanged ? state : {...state, isTransmitting, transmitterHandle};
}

function applyWanStatus(state, {fields}) {
  const wan = {
    isServerConnected:
      parseFlag(fields.server_connected) ?? state.wan?.isServerConnected,
    isAuthenticated:
      parseFlag(fields.radio_authenticated) ?? state.wan?.isAuthenticated,
  };
  return {...state, wan};
}

const STATUS_REDUCERS = new Map([
  ['slice', applySliceStatus],
  ['client', applyClientStatus],
  ['display', applyDisplayStatus],
  ['interlock', applyInterlockStatus],
  ['wan', applyWanStatus],
]);

/** Returns `state` after a parsed `status` line; the same object if irrelevant. */
export function applyStatus(state, status) {
  return STATUS_REDUCERS.get(status.words[0])?.(state, status) ?? state;
}

/** Returns the completely reported slices of one station, ordered by letter. */
export function listStationSlices(state, stationHandle) {
  const isOtherStationTransmitting =
    state.transmitterHandle !== stationHandle &&
    state.transmitterHandle in state.stationsByHandle;
  const isOnAir = state.isTransmitting === true && !isOtherStationTransmitting;

  return Object.values(state.slicesByIndex)
    .filter(
      slice =>
        slice.stationHandle === stationHandle &&
        slice.letter &&
        slice.frequencyHz !== undefined,
    )
    .map(slice => ({
      ...slice,
      rfGainDb: state.rfGainDbByPanadapter[slice.panadapterId],
      isTransmitting: isOnAir && slice.isTxSlice === true,
    }))
    .sort((left, right) => (left.letter < right.letter ? -1 : 1));
}
