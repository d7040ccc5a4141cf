import {waitForDelay} from '../../utils/delay';
import {ignoreRadioError} from '../radio/radioErrors';
import {createAttributionWindow} from './attributionWindow';

export const STOP_TRANSMIT_COMMANDS = [
  'xmit 0',
  'transmit tune 0',
  'cwx clear',
  'dvk playback_stop',
];

// The radio answers "atu start" first and reports the transmission within 1 s.
const INTERLOCK_DELAY_MS = 1000;

/**
 * Detects from the interlock state that a run's raw step keyed the transmitter,
 * and stops that transmission. `onKeyedChange(isKeyed)` reports it, and
 * `onUnreachable()` reports that the radio cannot be told to stop.
 */
export function createKeyingMonitor({session, onKeyedChange, onUnreachable}) {
  const attributionWindow = createAttributionWindow(session);
  // The latest run with a raw step: {id, isRunning, isAborted, isAnswered}.
  let run = null;
  let interlockDueAtMs = 0;
  let isTransmitting = false;
  let isKeyed = false;
  let isStopSent = false;
  let lateStopRequest = null;

  function isRunActive() {
    return run !== null && (run.isRunning || attributionWindow.isOpen());
  }

  // The interlock status of a raw step may still be on its way.
  function isKeyingPending() {
    return run !== null && !isTransmitting && attributionWindow.isOpen();
  }

  function mayBeKeyed() {
    return isKeyed || isKeyingPending();
  }

  function setKeyed(nextIsKeyed) {
    isKeyed = nextIsKeyed;
    onKeyedChange(isKeyed);
  }

  function handleTransmitStart() {
    if (isRunActive()) {
      isStopSent = false;
      setKeyed(true);
      if (run.isAborted) {
        lateStopRequest = stopTransmitting();
      }
    }
  }

  function handleTransmitEnd() {
    if (isKeyed) {
      // CW break-in unkeys between words, unless the stop emptied its buffer.
      run = isStopSent && !run?.isRunning ? null : run;
      attributionWindow.restartWindow();
      setKeyed(false);
    }
  }

  function handleView(view) {
    if (view.isTransmitting === true && !isTransmitting) {
      isTransmitting = true;
      handleTransmitStart();
    } else if (view.isTransmitting === false && isTransmitting) {
      isTransmitting = false;
      handleTransmitEnd();
    }
  }

  // The radio counts as keyed until the next connection reports otherwise. That
  // connection sends stop commands only at the user's request.
  function handleConnectionEnd() {
    const isDeliberate = session.getSession().errorMessage === null;
    // The operator's transmission may have ended before the raw step arrived.
    const isEffectUnknown =
      !isDeliberate && run !== null && attributionWindow.isOpen();
    isTransmitting = mayBeKeyed() && !(isDeliberate && isStopSent);
    run = null;
    isStopSent = false;
    setKeyed(isTransmitting);
    if (isKeyed || isEffectUnknown) {
      onUnreachable();
    }
  }

  session.onView(handleView);
  session.onConnection(connection => connection || handleConnectionEnd());
  session.onSession(({state}) => {
    if (state === 'Disconnected' || state === 'Connecting') {
      isTransmitting = false;
      setKeyed(false);
    }
  });

  async function sendCommand(command) {
    await session.getConnection().sendCommand(command);
  }

  /** Sends all stop commands at once and resolves when they have settled. */
  async function stopTransmitting() {
    isStopSent = true;
    const [unkeyRequest, ...otherRequests] =
      STOP_TRANSMIT_COMMANDS.map(sendCommand);
    await Promise.all([
      unkeyRequest.catch(() => {
        isStopSent = false;
        onUnreachable();
      }),
      // A radio without the feature refuses "cwx clear" or "dvk playback_stop".
      ...otherRequests.map(request => request.catch(ignoreRadioError)),
    ]);
  }

  /** Sends a raw step's `command`; rejects with a RadioError. */
  async function sendRawCommand(runId, command) {
    // This run would otherwise inherit a transmission that has to be stopped.
    if (isKeyingPending() && run.isAborted && !isStopSent) {
      stopTransmitting();
    }
    const sendingRun = {
      id: runId,
      isRunning: true,
      isAborted: false,
      isAnswered: false,
    };
    run = sendingRun;
    isStopSent = false;
    attributionWindow.restartWindow();
    try {
      await sendCommand(command);
      sendingRun.isAnswered = true;
    } catch (error) {
      sendingRun.isAnswered = error.code !== 'replyTimeout';
      throw error;
    } finally {
      attributionWindow.restartWindow();
      interlockDueAtMs = Date.now() + INTERLOCK_DELAY_MS;
    }
  }

  /** Resolves once the radio had time to report the last raw step's keying. */
  async function waitForInterlock(signal) {
    const delayMs = Math.min(interlockDueAtMs - Date.now(), INTERLOCK_DELAY_MS);
    if (delayMs > 0 && isKeyingPending()) {
      await waitForDelay(delayMs, signal);
    }
  }

  /** Stops any transmission of a run that failed or was cancelled. */
  function reportRunEnd(runId, {isAborted}) {
    if (run?.id !== runId || !run.isRunning) {
      return;
    }
    Object.assign(run, {isRunning: false, isAborted});
    // A stalled network can deliver an unanswered command after the app has
    // given up on the connection, so the stop commands follow it at once.
    if (isAborted && (isKeyed || (!run.isAnswered && !isTransmitting))) {
      stopTransmitting();
    }
  }

  /** Aborts the run and stops what it may have keyed, before a close. */
  async function stopBeforeClose() {
    if (run) {
      Object.assign(run, {isRunning: false, isAborted: true});
    }
    if (mayBeKeyed()) {
      await stopTransmitting();
      await lateStopRequest;
    }
  }

  return {
    sendRawCommand,
    waitForInterlock,
    reportRunEnd,
    stopTransmitting,
    stopBeforeClose,
  };
}
