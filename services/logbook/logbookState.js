export const MAX_INDEX_AGE_MS = 24 * 60 * 60 * 1000;
const PROGRESS_INTERVAL_MS = 100;

/**
 * - `awardIndex`: null whenever the award status of a spot must be Unknown.
 * - `source`: 'wavelog', 'file' or null.
 * - `updatedAt`: time in ms of the last successful download or of the import.
 * - `transfer`: null or `{kind, qsoCount, fraction}`. `kind` is 'rebuild',
 *   'delta' or 'import'; `fraction` is null when the total is unknown.
 */
export const INITIAL_LOGBOOK_STATE = Object.freeze({
  awardIndex: null,
  source: null,
  fileName: null,
  updatedAt: null,
  transfer: null,
  errorMessage: null,
});

/** Also true for a time far in the future, which a corrected clock leaves. */
export function isExpired(timeMs) {
  return Math.abs(Date.now() - timeMs) >= MAX_INDEX_AGE_MS;
}

/** Returns the fields of the state that describe `snapshot`. */
export function describeSnapshot(snapshot, isLinked) {
  const isUsable =
    snapshot && (snapshot.source === 'file' || !isExpired(snapshot.updatedAt));
  return {
    awardIndex: isUsable ? snapshot.awardIndex : null,
    source: isLinked ? 'wavelog' : (snapshot?.source ?? null),
    fileName: snapshot?.fileName ?? null,
    updatedAt: snapshot?.updatedAt ?? null,
  };
}

/** Calls `onChange(state)` for each change, and limits the rate of progress. */
export function createStatePublisher(onChange) {
  let state = INITIAL_LOGBOOK_STATE;
  let progressPublishedAtMs = 0;

  function publishState(fields) {
    if (Object.keys(fields).some(name => fields[name] !== state[name])) {
      state = {...state, ...fields};
      onChange(state);
    }
  }

  function publishProgress(progress) {
    const isFirst = state.transfer.qsoCount === 0;
    if (isFirst || Date.now() - progressPublishedAtMs >= PROGRESS_INTERVAL_MS) {
      progressPublishedAtMs = Date.now();
      publishState({transfer: {...state.transfer, ...progress}});
    }
  }

  return {publishState, publishProgress};
}
