import {ignoreRadioError} from '../radio/radioErrors';

export const STOP_TRANSMIT_COMMANDS = [
  'xmit 0',
  'transmit tune 0',
  'cwx clear',
  'dvk playback_stop',
];

// The interlock status can follow the reply, and CW break-in unkeys between
// words. A transmission that starts later than this is the operator's own.
const ATTRIBUTION_WINDOW_MS = 2000;

/**
 * Detects from the interlock state that a run's raw step keyed the transmitter,
 * and stops that transmission. `onKeyedChange(isKeyed)` reports it, and
 * `onUnreachable()` reports that the radio cannot be told to stop.
 */
export function createKeyingMonitor({session, onKeyedChange, onUnreachable}) {
  // The latest run that sent a raw step: {id, isRunning, isAborted}.
  let run = null;
  let lastActivityAtMs = 0;
  let isTransmitting = false;
  let isKeyed = false;

  function isActivityRecent() {
    return Date.now() - lastActivityAtMs < ATTRIBUTION_WINDOW_MS;
  }

  // True also while the interlock status of a raw step may still be on its way.
  function mayBeKeyed() {
    return isKeyed || (!isTransmitting && isActivityRecent());
  }

  function setKeyed(nextIsKeyed) {
    isKeyed = nextIsKeyed;
    onKeyedChange(isKeyed);
  }

  function handleTransmitStart() {
    if (run && (run.isRunning || isActivityRecent())) {
      setKeyed(true);
      if (run.isAborted) {
        stopTransmitting();
      }
    }
  }

  function handleTransmitEnd() {
    if (isKeyed) {
      lastActivityAtMs = run.isAborted ? 0 : Date.now();
      setKeyed(false);
    }
  }

  session.onView(view => {
    if (
      view.isTransmitting === null ||
      view.isTransmitting === isTransmitting
    ) {
      return;
    }
    isTransmitting = view.isTransmitting;
    if (isTransmitting) {
      handleTransmitStart();
    } else {
      handleTransmitEnd();
    }
  });

  session.onSession(({state}) => {
    if (state === 'Disconnected' || state === 'Connecting') {
      run = null;
      lastActivityAtMs = 0;
      isTransmitting = false;
      setKeyed(false);
    }
  });

  async function sendStopCommand(command) {
    await session.getConnection().sendCommand(command);
  }

  /** Sends all stop commands at once and resolves when they have settled. */
  async function stopTransmitting() {
    const [unkeyRequest, ...otherRequests] =
      STOP_TRANSMIT_COMMANDS.map(sendStopCommand);
    await Promise.all([
      unkeyRequest.catch(() => onUnreachable()),
      // A radio without the feature refuses "cwx clear" or "dvk playback_stop".
      ...otherRequests.map(request => request.catch(ignoreRadioError)),
    ]);
  }

  function reportRawStep(runId) {
    run = {id: runId, isRunning: true, isAborted: false};
    lastActivityAtMs = Date.now();
  }

  /** Resolves after any transmission of an aborted run was told to stop. */
  async function reportRunEnd(runId, {isAborted}) {
    if (run?.id === runId) {
      run = {id: runId, isRunning: false, isAborted};
      if (isAborted && isKeyed) {
        await stopTransmitting();
      }
    }
  }

  return {mayBeKeyed, stopTransmitting, reportRawStep, reportRunEnd};
}
