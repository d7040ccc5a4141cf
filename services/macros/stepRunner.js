import {waitForDelay} from '../../utils/delay';
import {TRANSMIT_POLICIES} from '../radio/controls/changeGuard';
import {STEP_KINDS} from './stepKinds';

function isRefusedOnAir({kind, value}, {connection, sliceId, isConfirmed}) {
  const {planChanges, needsCaution} = STEP_KINDS[kind];
  const hasBandChange = () =>
    planChanges(connection.controller.getSlice(sliceId), value).some(
      ({control}) => control === 'band',
    );
  return needsCaution && (!isConfirmed || hasBandChange());
}

async function applyStepChanges(step, context) {
  const {connection, sliceId, isConfirmed, signal, keyingMonitor} = context;
  if (isRefusedOnAir(step, context)) {
    await keyingMonitor.waitForInterlock(signal);
  }
  const transmitPolicy = isConfirmed
    ? TRANSMIT_POLICIES.confirmedMacro
    : TRANSMIT_POLICIES.unconfirmedMacro;
  await connection.controller.applyPlan(
    sliceId,
    slice => STEP_KINDS[step.kind].planChanges(slice, step.value),
    {transmitPolicy, signal},
  );
}

async function sendStepCommands(
  [rawCommand, ...queryCommands],
  {connection, runId, keyingMonitor},
) {
  connection.model.markSent(null);
  await keyingMonitor.sendRawCommand(runId, rawCommand);
  for (const command of queryCommands) {
    await connection.sendCommand(command);
  }
}

/**
 * Runs one step; rejects with a RadioError. `context` is
 * `{connection, sliceId, isConfirmed, signal, runId, keyingMonitor}`.
 */
export async function runStep(step, context) {
  const {planChanges, listCommands, getDelayMs} = STEP_KINDS[step.kind];
  if (planChanges) {
    await applyStepChanges(step, context);
  } else if (listCommands) {
    await sendStepCommands(listCommands(step.value), context);
  } else {
    await waitForDelay(getDelayMs(step.value), context.signal);
  }
}
