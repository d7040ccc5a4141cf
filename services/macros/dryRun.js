import {
  assertChangeAllowed,
  TRANSMIT_POLICIES,
} from '../radio/controls/changeGuard';
import {
  buildChangeCommand,
  predictSlice,
} from '../radio/controls/sliceControls';
import {getUserMessage} from '../radio/radioErrors';
import {STEP_KINDS} from './stepKinds';

/** The starting point of a dry run when no radio is connected. */
export const EXAMPLE_SLICE = {
  index: 0,
  letter: 'A',
  panadapterId: 0x40000000,
  frequencyHz: 14_074_000,
  mode: 'USB',
};

// Whether the radio transmits when the run starts is not known in advance.
function assertAllowedWhileReceiving(slice, change) {
  assertChangeAllowed({isTransmitting: false}, slice, change, {
    transmitPolicy: TRANSMIT_POLICIES.confirmedMacro,
  });
}

function predictStep(startSlice, {kind, value}) {
  const {planChanges, listCommands} = STEP_KINDS[kind];
  const commands = listCommands?.(value) ?? [];
  let slice = startSlice;
  try {
    const changes = planChanges?.(startSlice, value) ?? [];
    for (const change of changes) {
      commands.push(buildChangeCommand(slice, change));
      slice = predictSlice(slice, change);
    }
    changes.forEach(change => assertAllowedWhileReceiving(startSlice, change));
  } catch (error) {
    return {commands, slice: startSlice, errorMessage: getUserMessage(error)};
  }
  return {commands, slice};
}

/**
 * Predicts a run from `startSlice` without sending anything. Returns one
 * `{step, commands, slice, isRaw, isAfterRaw, errorMessage}` per step. The steps
 * after one that would fail are included: the slice can change before the run,
 * and the user must have seen every raw command that it can send.
 */
export function computeDryRun(steps, startSlice) {
  const predictions = [];
  let slice = startSlice;
  let isAfterRaw = false;
  for (const step of steps) {
    const prediction = predictStep(slice, step);
    const isRaw = Boolean(STEP_KINDS[step.kind].listCommands);
    const errorMessage = isAfterRaw ? undefined : prediction.errorMessage;
    predictions.push({...prediction, step, isRaw, isAfterRaw, errorMessage});
    slice = prediction.slice;
    isAfterRaw ||= isRaw;
  }
  return predictions;
}
