import {findBand} from '../../../utils/bands';
import {getBandDefaults, RF_GAIN_RANGE} from './simulatedState';
import {
  formatMeterStatus,
  formatPanadapterStatus,
  formatSliceStatus,
  getLevelMeterId,
} from './statusText';

const SLICE_RECREATION_MS = 250;

function recallBand({bandMemory}, slice, band) {
  const {letter, frequencyHz, mode, filterLo, filterHi, rxAntenna, txAntenna} =
    slice;
  const previousBand = findBand(frequencyHz);
  if (previousBand) {
    bandMemory.set(`${letter}:${previousBand.name}`, {
      frequencyHz,
      mode,
      filterLo,
      filterHi,
      rxAntenna,
      txAntenna,
    });
  }
  return {
    ...slice,
    ...(bandMemory.get(`${letter}:${band}m`) ?? getBandDefaults(band)),
  };
}

function changeBand({state, broadcastStatus, scheduleTask}, panadapter, band) {
  if (!getBandDefaults(band)) {
    return {error: 'valueOutOfRange'};
  }
  const removedSlices = state.slices.filter(
    slice => slice.panadapterId === panadapter.id,
  );
  state.slices = state.slices.filter(slice => !removedSlices.includes(slice));
  panadapter.band = band;
  for (const slice of removedSlices) {
    broadcastStatus(`slice ${slice.index} in_use=0`);
    broadcastStatus(`meter ${getLevelMeterId(slice)} removed`);
  }
  broadcastStatus(formatPanadapterStatus(panadapter));

  scheduleTask(() => {
    for (const removedSlice of removedSlices) {
      const slice = recallBand(state, removedSlice, band);
      slice.isActive &&= !state.slices.some(
        other => other.isActive && other.stationHandle === slice.stationHandle,
      );
      state.slices.push(slice);
      broadcastStatus(formatSliceStatus(slice));
      broadcastStatus(formatMeterStatus(slice));
    }
  }, SLICE_RECREATION_MS);
}

function setRfGain({broadcastStatus}, panadapter, gainText) {
  const rfGainDb = Number(gainText);
  if (rfGainDb < RF_GAIN_RANGE.lowDb || rfGainDb > RF_GAIN_RANGE.highDb) {
    return {error: 'rfGainOutOfRange'};
  }
  panadapter.rfGainDb = rfGainDb;
  broadcastStatus(formatPanadapterStatus(panadapter));
}

function getRfGainInfo() {
  const {lowDb, highDb, stepDb} = RF_GAIN_RANGE;
  return {reply: `${lowDb},${highDb},${stepDb}`};
}

/** Passes the panadapter that the first capture group addresses to `handler`. */
function addressPanadapter(handler) {
  return (context, idText, ...values) => {
    const panadapter = context.state.panadapters.find(
      ({id}) => id === Number(idText),
    );
    return panadapter
      ? handler(context, panadapter, ...values)
      : {error: 'unknownStream'};
  };
}

export const PANADAPTER_COMMANDS = [
  [/^display pan set (\w+) band=(\w+)$/, addressPanadapter(changeBand)],
  [/^display pan set (\w+) rfgain=(-?\d+)$/, addressPanadapter(setRfGain)],
  [/^display pan rfgain_info (\w+)$/, addressPanadapter(getRfGainInfo)],
];
