import {isTunableFrequency, MAX_OFFSET_HZ} from '../../../utils/tuning';
import {parseTokens} from '../../radio/protocol/radioLine';
import {parseSliceFields} from '../../radio/protocol/sliceFields';
import {DEFAULT_WIDTHS_HZ, getDefaultFilter} from './simulatedState';
import {formatSliceUpdate} from './statusText';

const VALUE_RANGES = {
  afGain: [0, 100],
  agcThreshold: [0, 100],
  ritHz: [-MAX_OFFSET_HZ, MAX_OFFSET_HZ],
  xitHz: [-MAX_OFFSET_HZ, MAX_OFFSET_HZ],
};
const EXCLUSIVE_FLAGS = ['isActive', 'isTxSlice'];

function updateSlice(context, slice, patch) {
  Object.assign(slice, patch);
  context.reportChange(formatSliceUpdate(slice.index, patch));
}

function tuneSlice(context, slice, megahertzText) {
  const frequencyHz = Math.round(Number(megahertzText) * 1e6);
  if (slice.isLocked) {
    context.sendStatus(
      formatSliceUpdate(slice.index, {
        frequencyHz: slice.frequencyHz,
        isLocked: true,
      }),
    );
    return {error: 'sliceLocked', reply: 'The slice is locked'};
  }
  if (!isTunableFrequency(frequencyHz)) {
    return {error: 'frequencyOutOfRange'};
  }
  updateSlice(context, slice, {frequencyHz});
}

// Each mode has its own filter, which the radio reports to every client.
function changeMode({state, broadcastStatus}, slice, mode) {
  if (!Object.hasOwn(DEFAULT_WIDTHS_HZ, mode)) {
    return {error: 'badMode'};
  }
  const {letter, filterLo, filterHi} = slice;
  state.filterMemory.set(`${letter}:${slice.mode}`, {filterLo, filterHi});
  const filter =
    state.filterMemory.get(`${letter}:${mode}`) ?? getDefaultFilter(mode);
  Object.assign(slice, {mode, ...filter});
  broadcastStatus(formatSliceUpdate(slice.index, {mode, ...filter}));
}

function setSliceFields(context, slice, fieldText) {
  const patch = parseSliceFields(parseTokens(fieldText.split(' ')).fields);
  const isOutOfRange = Object.entries(VALUE_RANGES).some(
    ([property, [min, max]]) => patch[property] < min || patch[property] > max,
  );
  if (isOutOfRange) {
    return {error: 'valueOutOfRange'};
  }
  if (patch.mode) {
    return changeMode(context, slice, patch.mode);
  }
  for (const flag of EXCLUSIVE_FLAGS.filter(name => patch[name])) {
    context.state.slices
      .filter(
        other => other !== slice && other.stationHandle === slice.stationHandle,
      )
      .forEach(other => updateSlice(context, other, {[flag]: false}));
  }
  updateSlice(context, slice, patch);
}

function setFilter(context, slice, lowText, highText) {
  const filter = {filterLo: Number(lowText), filterHi: Number(highText)};
  if (filter.filterLo >= filter.filterHi || !DEFAULT_WIDTHS_HZ[slice.mode]) {
    return {error: 'invalidFilter'};
  }
  updateSlice(context, slice, filter);
}

/** Passes the slice that the first capture group addresses to `handler`. */
function addressSlice(handler) {
  return (context, indexText, ...values) => {
    const slice = context.state.slices.find(
      ({index}) => index === Number(indexText),
    );
    return slice ? handler(context, slice, ...values) : {error: 'invalidSlice'};
  };
}

function createLockHandler(isLocked) {
  return addressSlice((context, slice) =>
    updateSlice(context, slice, {isLocked}),
  );
}

export const SLICE_COMMANDS = [
  [/^slice t(?:une)? (\d+) ([\d.]+)/, addressSlice(tuneSlice)],
  [/^slice s(?:et)? (\d+) (.+=.+)/, addressSlice(setSliceFields)],
  [/^slice lock (\d+)$/, createLockHandler(true)],
  [/^slice unlock (\d+)$/, createLockHandler(false)],
  [/^filt (\d+) (-?\d{1,5}) (-?\d{1,5})$/, addressSlice(setFilter)],
];
