import {annotateSpot} from '../../utils/spots/spotAnnotation';
import {isSameFrequency, mergeSpots} from '../../utils/spots/spotMerge';

const MAX_SPOT_COUNT = 500;
const MERGE_WINDOW_MS = 5 * 60_000;
const UPDATE_INTERVAL_MS = 250;

function isDuplicate(entry, spot) {
  return (
    spot.receivedAt >= entry.firstReceivedAt - MERGE_WINDOW_MS &&
    spot.receivedAt <= entry.spot.receivedAt + MERGE_WINDOW_MS &&
    isSameFrequency(entry.spot, spot)
  );
}

/**
 * Holds the newest MAX_SPOT_COUNT spots, annotated and with duplicates merged.
 * `onChange(spots)` receives them newest first, at most once per
 * UPDATE_INTERVAL_MS. A spot keeps its `id` when it is merged, and its object
 * identity while it is unchanged.
 */
export function createSpotList({onChange}) {
  // Both hold the same {spot, firstReceivedAt} objects; `entries` newest first.
  let entries = [];
  const entriesByCall = new Map();
  let nextId = 1;
  let updateTimer = null;

  function publishSpots() {
    clearTimeout(updateTimer);
    updateTimer = null;
    onChange(entries.map(entry => entry.spot));
  }

  function scheduleUpdate() {
    updateTimer ??= setTimeout(publishSpots, UPDATE_INTERVAL_MS);
  }

  function getCallEntries(dxCall) {
    return entriesByCall.get(dxCall) ?? [];
  }

  function insertEntry(entry) {
    const {dxCall, receivedAt} = entry.spot;
    const index = entries.findIndex(({spot}) => spot.receivedAt <= receivedAt);
    entries.splice(index === -1 ? entries.length : index, 0, entry);
    entriesByCall.set(dxCall, [entry, ...getCallEntries(dxCall)]);
    scheduleUpdate();
  }

  function removeEntry(entry) {
    const {dxCall} = entry.spot;
    const callEntries = getCallEntries(dxCall);
    entries.splice(entries.indexOf(entry), 1);
    callEntries.splice(callEntries.indexOf(entry), 1);
    if (callEntries.length === 0) {
      entriesByCall.delete(dxCall);
    }
  }

  function mergeNewerSpot(entry, spot) {
    removeEntry(entry);
    entry.spot = mergeSpots(entry.spot, spot);
    insertEntry(entry);
  }

  // The history after a reconnect mostly repeats what the list already has.
  function mergeOlderSpot(entry, spot) {
    entry.firstReceivedAt = Math.min(entry.firstReceivedAt, spot.receivedAt);
    const mergedSpot = mergeSpots(spot, entry.spot);
    if (JSON.stringify(mergedSpot) !== JSON.stringify(entry.spot)) {
      entry.spot = mergedSpot;
      scheduleUpdate();
    }
  }

  function addSpot(parsedSpot) {
    const entry = getCallEntries(parsedSpot.dxCall).find(candidate =>
      isDuplicate(candidate, parsedSpot),
    );
    const spot = annotateSpot(parsedSpot, entry?.spot.id ?? String(nextId++));
    if (!entry) {
      insertEntry({spot, firstReceivedAt: spot.receivedAt});
    } else if (spot.receivedAt >= entry.spot.receivedAt) {
      mergeNewerSpot(entry, spot);
    } else {
      mergeOlderSpot(entry, spot);
    }

    if (entries.length > MAX_SPOT_COUNT) {
      removeEntry(entries[MAX_SPOT_COUNT]);
    }
  }

  /** Empties the list and calls `onChange` at once. */
  function clearSpots() {
    entries = [];
    entriesByCall.clear();
    publishSpots();
  }

  return {addSpot, clearSpots};
}
