import {assertChangeAllowed, requireSlice} from './changeGuard';
import {buildChangeCommand, SLICE_CONTROLS} from './sliceControls';
import {createThrottle} from './throttle';

const THROTTLE_INTERVAL_MS = 50;

/** Shows a change at once, sends it, and reverts it unless the radio accepts. */
export function createChangeWriter({sendCommand, requestSnapshot, model}) {
  const throttles = new Map();

  function getThrottle(sliceId, control) {
    const key = `${sliceId}:${control}`;
    if (!throttles.has(key)) {
      throttles.set(key, createThrottle(THROTTLE_INTERVAL_MS));
    }
    return throttles.get(key);
  }

  function buildAllowedCommand(sliceId, change, options) {
    const view = model.getView();
    const slice = requireSlice(view, sliceId);
    assertChangeAllowed(view, slice, change, options);
    return buildChangeCommand(slice, change);
  }

  function commitChange(localChange) {
    model.commitChange(localChange);
    // The radio applied it, without an echo, to a new slice with the same index.
    if (
      !model.listReportedSlices().some(({id}) => id === localChange.sliceId)
    ) {
      requestSnapshot();
    }
  }

  async function writeChange(sliceId, change, {isThrottled, ...options}) {
    const {control, value} = change;
    const {buildPatch, isContinuous} = SLICE_CONTROLS[control];
    const localChange = {
      sliceId,
      control,
      patch: buildPatch(value),
      isContinuous,
    };

    // The radio can start transmitting while a throttled change waits.
    async function sendChange() {
      const command = buildAllowedCommand(sliceId, change, options);
      model.markSent(localChange);
      await sendCommand(command, () => commitChange(localChange));
      return true;
    }

    buildAllowedCommand(sliceId, change, options);
    const throttle = getThrottle(sliceId, control);
    // An older value must not be written after this one.
    throttle.skipWaitingTask();
    const acceptance = isThrottled
      ? throttle.scheduleTask(sendChange)
      : sendChange();
    model.showChange(localChange);

    let isAccepted = false;
    try {
      isAccepted = await acceptance;
    } finally {
      if (!isAccepted) {
        model.revertChange(localChange);
      }
    }
  }

  function discardWaitingChanges() {
    throttles.forEach(throttle => throttle.close());
    throttles.clear();
  }

  return {writeChange, discardWaitingChanges};
}
