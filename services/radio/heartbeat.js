import {ignoreRadioError, RadioError} from './radioErrors';

const PING_INTERVAL_MS = 1000;
const SILENCE_TIMEOUT_MS = 5000;

/** Resolves the round-trip time of one `ping`. */
export async function measureRoundTripMs(link) {
  const sentAtMs = Date.now();
  await link.send('ping');
  return Date.now() - sentAtMs;
}

/**
 * Pings the radio, which sends no status while idle, and calls `onSilence` when
 * no line of any type has arrived for 5 s.
 */
export function startHeartbeat(link, {onRoundTrip, onSilence}) {
  let lastLineAtMs = Date.now();
  let silenceTimer = setTimeout(checkSilence, SILENCE_TIMEOUT_MS);
  const pingTimer = setInterval(sendPing, PING_INTERVAL_MS);
  const unsubscribe = link.onLine(() => {
    lastLineAtMs = Date.now();
  });

  function checkSilence() {
    const remainingMs = lastLineAtMs + SILENCE_TIMEOUT_MS - Date.now();
    // remainingMs exceeds the timeout only after the clock was set back.
    if (remainingMs > 0 && remainingMs <= SILENCE_TIMEOUT_MS) {
      silenceTimer = setTimeout(checkSilence, remainingMs);
    } else {
      onSilence(
        new RadioError(
          'silenceTimeout',
          `no line for ${SILENCE_TIMEOUT_MS} ms`,
        ),
      );
    }
  }

  function sendPing() {
    measureRoundTripMs(link).then(onRoundTrip, ignoreRadioError);
  }

  function close() {
    clearTimeout(silenceTimer);
    clearInterval(pingTimer);
    unsubscribe();
  }

  sendPing();
  return {getLastLineAtMs: () => lastLineAtMs, close};
}
