import {computeTunedFrequencyHz} from '../../../utils/tuning';
import {assertChangeAllowed} from './changeGuard';

/**
 * One touch of the knob or the readout. It stays on the slice where it began,
 * and its frequency hides any reported one until `endGesture`.
 */
export function createTuningGesture(
  {controller, model},
  {onFirstTune, onError},
) {
  const startSlice = controller.getSelectedSlice();
  let heldChange = null;
  let hasTuned = false;

  function holdChange(change) {
    const previousChange = heldChange;
    heldChange = change;
    if (change) {
      model.showChange(change);
    }
    if (previousChange) {
      model.revertChange(previousChange);
    }
  }

  function handleError(error) {
    holdChange(null);
    onError(error);
  }

  function tuneSlice(detentCount, stepHz) {
    const slice = controller.getSlice(startSlice.id);
    if (controller.isChangingBand()) {
      return 'discarded';
    }
    assertChangeAllowed(model.getView(), slice, {control: 'frequencyHz'});
    const frequencyHz = computeTunedFrequencyHz({
      frequencyHz: slice.frequencyHz,
      detentCount,
      stepHz,
    });
    if (frequencyHz === null) {
      return 'outOfRange';
    }
    controller
      .setControl(slice.id, 'frequencyHz', frequencyHz)
      .catch(handleError);
    holdChange({sliceId: slice.id, patch: {frequencyHz}});
    if (!hasTuned) {
      hasTuned = true;
      onFirstTune(slice);
    }
    return 'tuned';
  }

  /** Returns "tuned", "outOfRange" or "discarded"; errors go to `onError`. */
  function applyDetents(detentCount, stepHz) {
    try {
      return tuneSlice(detentCount, stepHz);
    } catch (error) {
      handleError(error);
      return 'discarded';
    }
  }

  return {applyDetents, endGesture: () => holdChange(null)};
}
