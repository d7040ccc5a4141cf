import {waitForDelay} from '../../utils/delay';
import {TRANSMIT_POLICIES} from '../radio/controls/changeGuard';
import {RadioError} from '../radio/radioErrors';
import {STEP_KINDS} from './stepKinds';

// After a longer silence, the connection can become Lost before the reply times
// out. The command could then arrive late, with no stop command behind it.
const MAX_SILENCE_BEFORE_RAW_MS = 2500;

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
  const silenceMs = Date.now() - connection.getLastLineAtMs();
  if (silenceMs > MAX_SILENCE_BEFORE_RAW_MS) {
    throw new RadioError('silenceTimeout', `no line for ${silenceMs} ms`);
  }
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
