import {waitForDelay} from '../../utils/delay';
import {TRANSMIT_POLICIES} from '../radio/controls/changeGuard';
import {STEP_KINDS} from './stepKinds';

/** Runs one step on the slice with `sliceId`; rejects with a RadioError. */
export async function runStep(
  {kind, value},
  {connection, sliceId, isConfirmed, signal, onRawCommand},
) {
  const {planChanges, listCommands, getDelayMs} = STEP_KINDS[kind];
  if (planChanges) {
    const transmitPolicy = isConfirmed
      ? TRANSMIT_POLICIES.confirmedMacro
      : TRANSMIT_POLICIES.unconfirmedMacro;
    await connection.controller.applyPlan(
      sliceId,
      slice => planChanges(slice, value),
      {transmitPolicy, signal},
    );
  } else if (listCommands) {
    onRawCommand();
    connection.model.markSent(null);
    for (const command of listCommands(value)) {
      await connection.sendCommand(command);
    }
  } else {
    await waitForDelay(getDelayMs(value), signal);
  }
}
