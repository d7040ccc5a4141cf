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

function predictStep(startSlice, {kind, value}) {
  const {planChanges, listCommands} = STEP_KINDS[kind];
  const commands = listCommands?.(value) ?? [];
  let slice = startSlice;
  try {
    for (const change of planChanges?.(startSlice, value) ?? []) {
      commands.push(buildChangeCommand(slice, change));
      slice = predictSlice(slice, change);
    }
  } catch (error) {
    return {commands, slice, errorMessage: getUserMessage(error)};
  }
  return {commands, slice};
}

/**
 * Predicts a run from `startSlice` without sending anything. Returns one
 * `{step, commands, slice, isRaw, isAfterRaw, errorMessage}` per step, ending
 * with the first step that would fail.
 */
export function computeDryRun(steps, startSlice) {
  const predictions = [];
  let slice = startSlice;
  let isAfterRaw = false;
  for (const step of steps) {
    const prediction = predictStep(slice, step);
    const isRaw = Boolean(STEP_KINDS[step.kind].listCommands);
    predictions.push({...prediction, step, isRaw, isAfterRaw});
    if (prediction.errorMessage) {
      break;
    }
    slice = prediction.slice;
    isAfterRaw ||= isRaw;
  }
  return predictions;
}
