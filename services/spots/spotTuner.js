import {parseSplitOffsetHz} from '../../utils/spots/split';
import {getSpotTuning} from '../../utils/spots/spotTuning';
import {
  planOffset,
  planSettings,
  planTuning,
} from '../radio/controls/changePlans';
import {RadioError} from '../radio/radioErrors';

// A slice this close to the spot is still tuned to the same station.
const SAME_STATION_HZ = 1000;

/** Whether `offer` still applies to `slice`. XIT acts only on the TX slice. */
export function isSplitOfferCurrent(offer, slice) {
  return Boolean(
    offer &&
    slice?.id === offer.sliceId &&
    slice.isTxSlice &&
    Math.abs(slice.frequencyHz - offer.frequencyHz) <= SAME_STATION_HZ,
  );
}

/**
 * Tunes the selected slice to `spot` and switches leftover RIT and XIT off.
 * A split in the comment is only offered in the result, because applying it
 * moves the transmit frequency.
 */
export async function tuneToSpot(session, spot) {
  const target = getSpotTuning(spot);
  if (!target) {
    throw new RadioError('spotOutOfRange', `spot is at ${spot.frequencyHz} Hz`);
  }
  const {controller, model} = session.getConnection();
  const previousSlice = controller.getSelectedSlice();
  const applyPlan = buildPlan =>
    controller.applyPlan(previousSlice.id, buildPlan);

  await applyPlan(slice => planTuning(slice, target));
  const clearingChanges = await applyPlan(slice =>
    planSettings(slice, {ritOn: false, xitOn: false}),
  );

  async function undoTuning() {
    const {ritHz, ritOn, xitHz, xitOn} = previousSlice;
    await applyPlan(slice => planTuning(slice, previousSlice));
    await applyPlan(slice => planSettings(slice, {ritHz, ritOn, xitHz, xitOn}));
  }

  const tunedSlice = controller.getSlice(previousSlice.id);
  const offsetHz = parseSplitOffsetHz(spot);
  return {
    previousSlice,
    slice: tunedSlice,
    txSlice: model.getView().slices.find(slice => slice.isTxSlice),
    clearedOffsets: clearingChanges.map(({control}) =>
      control === 'ritOn' ? 'RIT' : 'XIT',
    ),
    splitOffer: offsetHz
      ? {
          sliceId: tunedSlice.id,
          frequencyHz: target.frequencyHz,
          dxCall: spot.dxCall,
          offsetHz,
        }
      : null,
    undoTuning,
  };
}

export async function applySplitOffer(session, offer) {
  await session.getConnection().controller.applyPlan(offer.sliceId, slice => {
    if (!isSplitOfferCurrent(offer, slice)) {
      throw new RadioError(
        'splitOfferExpired',
        `slice ${slice.index} left ${offer.frequencyHz} Hz or tx=1`,
      );
    }
    return planOffset('xit', offer.offsetHz);
  });
}
