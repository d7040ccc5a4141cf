const WINDOW_MS = 2000;
// Pings are 1 s apart, so a healthy connection meets this within WINDOW_MS.
const CONFIRMATION_DELAY_MS = 1000;

/**
 * The time after a raw step in which a new transmission counts as the macro's.
 * A later one is the operator's own. A stalled connection holds back the
 * interlock status, so the window stays open until a later ping is answered.
 */
export function createAttributionWindow(session) {
  let startedAtMs = 0;
  let answeredPingSentAtMs = 0;

  session.onRoundTrip(roundTripMs => {
    answeredPingSentAtMs = Date.now() - roundTripMs;
  });

  return {
    restartWindow() {
      startedAtMs = Date.now();
    },
    isOpen: () =>
      Date.now() < startedAtMs + WINDOW_MS ||
      answeredPingSentAtMs < startedAtMs + CONFIRMATION_DELAY_MS,
  };
}
