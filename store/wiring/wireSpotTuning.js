import {
  applySplitOffer,
  isSplitOfferCurrent,
  tuneToSpot,
} from '../../services/spots/spotTuner';
import {formatMegahertz, formatOffset} from '../../utils/formatting';
import {rememberPreviousFrequency, useVfoStore} from '../radioStores';
import {showNotice, showRadioError} from '../useNoticeStore';

function describeTuning(spot, {slice, txSlice, clearedOffsets, splitOffer}) {
  const sentences = [
    `${spot.dxCall}: slice ${slice.letter} is on ${formatMegahertz(slice.frequencyHz)} ${slice.mode}.`,
  ];
  if (clearedOffsets.length > 0) {
    sentences.push(`${clearedOffsets.join(' and ')} switched off.`);
  }
  if (splitOffer && !slice.isTxSlice) {
    sentences.push(
      txSlice
        ? `It works split, but slice ${txSlice.letter} transmits, on ${formatMegahertz(txSlice.frequencyHz)}.`
        : 'It works split, but no slice is set to transmit.',
    );
  }
  return sentences.join(' ');
}

/** Turns a tap on a spot into tuning, and its result into a notice with Undo. */
export function wireSpotTuning(session) {
  function applySplit(offer) {
    return applySplitOffer(session, offer).catch(showRadioError);
  }

  function announceTuning(spot, result) {
    const {previousSlice, slice, splitOffer, undoTuning} = result;
    const actions = [
      {label: 'Undo', onPress: () => undoTuning().catch(showRadioError)},
    ];
    if (isSplitOfferCurrent(splitOffer, slice)) {
      actions.push({
        label: `Set XIT ${formatOffset(splitOffer.offsetHz)}`,
        onPress: () => applySplit(splitOffer),
      });
    }
    rememberPreviousFrequency(previousSlice);
    useVfoStore.setState({splitOffer});
    showNotice(describeTuning(spot, result), {actions});
  }

  function selectSpot(spot) {
    return tuneToSpot(session, spot).then(
      result => announceTuning(spot, result),
      showRadioError,
    );
  }

  return {selectSpot, applySplit};
}
