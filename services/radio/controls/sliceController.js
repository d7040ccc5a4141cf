import {ignoreRadioError, RadioError} from '../radioErrors';
import {startBandChange} from './bandChange';
import {assertChangeAllowed, requireSlice} from './changeGuard';
import {createChangeWriter} from './changeWriter';
import {SLICE_CONTROLS} from './sliceControls';

/**
 * Applies changes to the slices of one connection, for every caller.
 * `confirmBandChange({txSlice, bandName, signal})` resolves the user's answer.
 */
export function createSliceController({
  sendCommand,
  requestSnapshot,
  model,
  confirmBandChange,
}) {
  const writer = createChangeWriter({sendCommand, requestSnapshot, model});
  const successorIds = new Map();
  let bandChange = null;
  let lastPlan = null;
  let closeError = null;

  /** Returns the slice with `sliceId`, or its successor after band changes. */
  function getSlice(sliceId) {
    if (closeError) {
      throw closeError;
    }
    return successorIds.has(sliceId)
      ? getSlice(successorIds.get(sliceId))
      : requireSlice(model.getView(), sliceId);
  }

  function getSelectedSlice() {
    const {selectedSlice} = model.getView();
    if (!selectedSlice) {
      throw new RadioError('noSlice', 'the followed station has no slice');
    }
    return selectedSlice;
  }

  async function confirmMovingTxSlice(slice, bandName, signal) {
    const txSlice = model
      .getView()
      .slices.find(
        other => other.isTxSlice && other.panadapterId === slice.panadapterId,
      );
    const isAllowed =
      !txSlice ||
      txSlice.id === slice.id ||
      (await confirmBandChange({txSlice, bandName, signal}));
    if (!isAllowed) {
      throw new RadioError(
        'bandChangeDeclined',
        `band ${bandName} was declined`,
      );
    }
  }

  async function changeBand(sliceId, change, options) {
    await confirmMovingTxSlice(getSlice(sliceId), change.value, options.signal);
    const slice = getSlice(sliceId);
    const wasSelected = slice.id === getSelectedSlice().id;
    assertChangeAllowed(model.getView(), slice, change, options);

    writer.discardWaitingChanges();
    bandChange = startBandChange({sendCommand, model}, slice, change);
    try {
      const newIds = await bandChange.completion;
      newIds.forEach((newId, previousId) =>
        successorIds.set(previousId, newId),
      );
    } finally {
      bandChange = null;
    }
    if (wasSelected && getSlice(sliceId).id !== getSelectedSlice().id) {
      await setControl(sliceId, 'isActive', true);
    }
  }

  /** Applies one change from a touch. It waits only for a running band change. */
  async function setControl(sliceId, control, value) {
    if (bandChange) {
      await bandChange.completion.catch(ignoreRadioError);
    }
    const isThrottled = SLICE_CONTROLS[control].isContinuous;
    await writer.writeChange(
      getSlice(sliceId).id,
      {control, value},
      {isThrottled},
    );
  }

  async function runPlan(sliceId, buildPlan, options) {
    const slice = getSlice(sliceId);
    const changes = buildPlan(slice);
    // A plan that is already known to fail sends nothing.
    for (const change of changes) {
      assertChangeAllowed(model.getView(), slice, change, options);
    }
    for (const change of changes) {
      if (change.control === 'band') {
        await changeBand(sliceId, change, options);
      } else {
        const isThrottled = change.control === 'frequencyHz';
        await writer.writeChange(getSlice(sliceId).id, change, {
          ...options,
          isThrottled,
        });
      }
    }
    return changes;
  }

  /**
   * Applies the changes of `buildPlan(slice)` in order and resolves them. Plans
   * never interleave. `options` are those of assertChangeAllowed.
   */
  async function applyPlan(sliceId, buildPlan, options = {}) {
    const startPlan = () => runPlan(sliceId, buildPlan, options);
    const plan = lastPlan ? lastPlan.then(startPlan, startPlan) : startPlan();
    lastPlan = plan;
    try {
      return await plan;
    } finally {
      if (lastPlan === plan) {
        lastPlan = null;
      }
    }
  }

  function close() {
    closeError = new RadioError('notConnected', 'slice controller is closed');
    writer.discardWaitingChanges();
    bandChange?.abortChange(
      new RadioError('connectionClosed', 'link closed during a band change'),
    );
  }

  return {
    getSlice,
    getSelectedSlice,
    isChangingBand: () => bandChange !== null,
    setControl,
    applyPlan,
    close,
  };
}
