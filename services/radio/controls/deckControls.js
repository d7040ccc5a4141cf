import {parseRfGainStepsDb} from '../protocol/radioLine';
import {planBand, planFilter, planOffset, planTuning} from './changePlans';
import {buildRfGainInfoCommand} from './sliceControls';
import {createTuningGesture} from './tuningGesture';

/**
 * The Deck's actions on the selected slice. A failure goes to `onError`.
 * `onLeaveFrequency(slice)` receives the slice as it was before it moved.
 */
export function createDeckControls({session, onError, onLeaveFrequency}) {
  async function runAction(action) {
    try {
      const {controller} = session.getConnection();
      await action(controller, controller.getSelectedSlice());
    } catch (error) {
      onError(error);
    }
  }

  function moveSlice(buildPlan) {
    return runAction(async (controller, slice) => {
      const changes = await controller.applyPlan(slice.id, buildPlan);
      if (changes.length > 0) {
        onLeaveFrequency(slice);
      }
    });
  }

  /** Sends the changes of `buildPlan(slice)` together, as one touch. */
  function setControls(buildPlan) {
    return runAction((controller, slice) =>
      Promise.all(
        buildPlan(slice).map(({control, value}) =>
          controller.setControl(slice.id, control, value),
        ),
      ),
    );
  }

  /** Returns a tuning gesture, or null when there is no slice to tune. */
  function beginTuning() {
    try {
      return createTuningGesture(session.getConnection(), {
        onFirstTune: onLeaveFrequency,
        onError,
      });
    } catch (error) {
      onError(error);
      return null;
    }
  }

  /** Resolves the preamp gains of the selected slice's panadapter, or rejects. */
  async function fetchRfGainStepsDb() {
    const {controller, sendCommand} = session.getConnection();
    const command = buildRfGainInfoCommand(controller.getSelectedSlice());
    return parseRfGainStepsDb(await sendCommand(command));
  }

  return {
    beginTuning,
    fetchRfGainStepsDb,
    tuneTo: target => moveSlice(slice => planTuning(slice, target)),
    selectBand: bandName => moveSlice(slice => planBand(slice, bandName)),
    selectMode: mode => setControls(() => [{control: 'mode', value: mode}]),
    selectSlice: sliceId =>
      runAction(controller => controller.setControl(sliceId, 'isActive', true)),
    setControl: (control, value) => setControls(() => [{control, value}]),
    // The edges depend on the mode, which a running band change can replace.
    setFilterWidth: widthHz =>
      runAction((controller, {id}) =>
        controller.applyPlan(id, slice => planFilter(slice, widthHz)),
      ),
    setOffset: (kind, offsetHz) =>
      setControls(slice =>
        planOffset(kind, offsetHz).filter(
          ({control, value}) => slice[control] !== value,
        ),
      ),
  };
}
