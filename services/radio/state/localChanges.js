import {SLICE_FIELDS} from '../protocol/sliceFields';

const ECHO_WINDOW_MS = 1000;

function listStatusKeys(patch) {
  return Object.keys(patch).map(property => SLICE_FIELDS[property]?.key);
}

/**
 * The changes that the app shows before the radio has accepted them. A change
 * is `{sliceId, control, patch, isContinuous}`. Depending on its firmware, the
 * radio echoes a change to its sender at once, late or never.
 */
export function createLocalChanges() {
  const echoedChanges = new WeakSet();
  let changes = [];
  let lastSent = null;

  function addChange(change) {
    changes.push(change);
  }

  function removeChange(change) {
    changes = changes.filter(other => other !== change);
  }

  /** Records the latest command; `change` is null for a band or raw command. */
  function markSent(change) {
    lastSent = change && {change, sentAtMs: Date.now()};
  }

  /**
   * Removes an accepted `change`, and earlier ones of the same control because
   * replies can arrive out of order. Returns whether its patch is still current.
   */
  function acceptChange(change) {
    const changeIndex = changes.indexOf(change);
    changes = changes.filter(
      (other, index) =>
        index > changeIndex ||
        other.sliceId !== change.sliceId ||
        other.control !== change.control,
    );
    return changeIndex >= 0 && !echoedChanges.has(change);
  }

  /**
   * Returns the `fields` to apply from a slice status that this client caused.
   * The echo of a continuous control can be older than the last write, so it is
   * dropped. Any other echo wins, because the radio may have adjusted the value.
   */
  function filterEcho(sliceId, fields) {
    const isRecent =
      lastSent && Date.now() - lastSent.sentAtMs < ECHO_WINDOW_MS;
    const isSnapshot = 'in_use' in fields;
    if (!isRecent || isSnapshot || lastSent.change.sliceId !== sliceId) {
      return fields;
    }
    const {change} = lastSent;
    const sentKeys = listStatusKeys(change.patch);
    if (change.isContinuous) {
      return Object.fromEntries(
        Object.entries(fields).filter(([key]) => !sentKeys.includes(key)),
      );
    }
    if (sentKeys.every(key => key in fields)) {
      echoedChanges.add(change);
    }
    return fields;
  }

  function overlaySlice(slice) {
    const patches = changes
      .filter(change => change.sliceId === slice.id)
      .map(change => change.patch);
    return patches.length > 0 ? Object.assign({}, slice, ...patches) : slice;
  }

  return {
    addChange,
    removeChange,
    markSent,
    acceptChange,
    filterEcho,
    overlaySlice,
  };
}
