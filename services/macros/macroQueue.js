import {RadioError} from '../radio/radioErrors';
import {createKeyingMonitor} from './keyingMonitor';
import {macroSchema} from './macroSchema';
import {createQueueRunner} from './queueRunner';
import {computeEffectiveSafety} from './safety';

export const HOLD_DURATION_MS = 1500;

/**
 * The only way to run a macro. It enforces the confirmation that each safety
 * class needs, and times the Guarded hold itself.
 *
 * `onChange` receives `{items}` or `{isKeyed}`. `onTransmitAlert()` means that a
 * macro may have keyed a radio that can no longer be reached.
 */
export function createMacroQueue({session, onChange, onTransmitAlert}) {
  const keyingMonitor = createKeyingMonitor({
    session,
    onKeyedChange: isKeyed => onChange({isKeyed}),
    onUnreachable: onTransmitAlert,
  });
  const runner = createQueueRunner({
    keyingMonitor,
    onChange: items => onChange({items}),
  });
  const viewedDryRuns = new Map();
  let hold = null;

  session.onConnection(connection => {
    if (!connection) {
      releaseHold();
      runner.cancelAllItems('The connection to the radio was lost.');
    }
  });

  function getTarget() {
    const connection = session.getConnection();
    return {connection, sliceId: connection.controller.getSelectedSlice().id};
  }

  /** Returns the class that `macro` would run as; throws if it cannot run. */
  function getRunSafety(macro) {
    const {mayBeTransmitting} = getTarget().connection.model.getView();
    return computeEffectiveSafety(macro, mayBeTransmitting);
  }

  /** Queues a Safe macro, or a Caution macro that the user confirmed. */
  function runMacro(macro, {isConfirmed = false} = {}) {
    // Parsing copies the steps and rejects any that the editor would refuse.
    const macroCopy = macroSchema.parse(macro);
    const safety = getRunSafety(macroCopy);
    if (safety === 'Guarded' || (safety === 'Caution' && !isConfirmed)) {
      throw new RadioError(
        'confirmationRequired',
        `macro ${macro.id} is ${safety}`,
      );
    }
    runner.addItem(macroCopy, {...getTarget(), isConfirmed});
  }

  function markDryRunViewed(macro) {
    viewedDryRuns.set(macro.id, JSON.stringify(macro));
  }

  /**
   * Queues `macro` after HOLD_DURATION_MS, unless `releaseHold` is called
   * first or the connection ends. `onEnd(isQueued)` is called once.
   */
  function startHold(macro, onEnd) {
    if (viewedDryRuns.get(macro.id) !== JSON.stringify(macro)) {
      throw new RadioError(
        'dryRunRequired',
        `macro ${macro.id} has no current dry run`,
      );
    }
    const macroCopy = macroSchema.parse(macro);
    const target = {...getTarget(), isConfirmed: true};
    releaseHold();
    const timer = setTimeout(() => {
      hold = null;
      runner.addItem(macroCopy, target);
      onEnd(true);
    }, HOLD_DURATION_MS);
    hold = {timer, onEnd};
  }

  /** Returns whether there was a hold to release. */
  function releaseHold() {
    const releasedHold = hold;
    hold = null;
    clearTimeout(releasedHold?.timer);
    releasedHold?.onEnd(false);
    return releasedHold !== null;
  }

  /**
   * Cancels everything before the connection is closed on purpose. Close the
   * socket only after this resolves: closing discards unsent stop commands.
   */
  function prepareToClose(reason) {
    releaseHold();
    const stopRequest = keyingMonitor.stopBeforeClose();
    runner.cancelAllItems(reason);
    return stopRequest;
  }

  return {
    getRunSafety,
    runMacro,
    markDryRunViewed,
    startHold,
    releaseHold,
    prepareToClose,
    cancelItem: runner.cancelItem,
    clearFinishedItems: runner.clearFinishedItems,
    stopTransmitting: keyingMonitor.stopTransmitting,
  };
}
