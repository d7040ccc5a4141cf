const IDLE_TIMEOUT_MS = 5 * 60_000;
const IDLE_PROBE_TIMEOUT_MS = 60_000;
const RESUME_PROBE_TIMEOUT_MS = 15_000;

/**
 * Detects a dead connection, which a socket does not always report. Calls
 * `sendProbe` after IDLE_TIMEOUT_MS without data, and `onTimeout` when no data
 * follows the probe.
 */
export function createIdleMonitor({sendProbe, onTimeout}) {
  let timer = null;
  let lastDataAtMs = Date.now();
  let isProbePending = false;

  function stopTimer() {
    clearTimeout(timer);
  }

  function scheduleCheck(delayMs) {
    stopTimer();
    timer = setTimeout(checkIdleTime, delayMs);
  }

  function startProbe(timeoutMs) {
    isProbePending = true;
    scheduleCheck(timeoutMs);
    sendProbe();
  }

  function checkIdleTime() {
    const idleMs = Date.now() - lastDataAtMs;
    if (isProbePending) {
      onTimeout();
    } else if (idleMs >= IDLE_TIMEOUT_MS) {
      startProbe(IDLE_PROBE_TIMEOUT_MS);
    } else {
      scheduleCheck(IDLE_TIMEOUT_MS - idleMs);
    }
  }

  return {
    startTimer: () => scheduleCheck(IDLE_TIMEOUT_MS),
    probeConnection: () => startProbe(RESUME_PROBE_TIMEOUT_MS),
    stopTimer,
    recordData() {
      lastDataAtMs = Date.now();
      isProbePending = false;
    },
  };
}
