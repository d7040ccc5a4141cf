import {SLICE_FIELDS} from '../protocol/sliceFields';

const ECHO_WINDOW_MS = 1000;

function listStatusKeys(patch) {
  return Object.keys(patch).map(property => SLICE_FIELDS[property]?.key);
}

// A selection replaces that of any other slice.
function isSameSetting(left, right) {
  return (
    left.control === right.control &&
    (left.control === 'isActive' || left.sliceId === right.sliceId)
  );
}

/**
 * The changes that the app shows before the radio has accepted them. A change
 * is `{sliceId, control, patch, isContinuous}`; a value that a gesture only holds
 * has no `control`. Depending on its firmware, the radio echoes a change to its
 * sender at once, late or never.
 */
export function createLocalChanges() {
  const echoedChanges = new WeakSet();
  let changes = [];
  let continuousWrites = [];

  function addChange(change) {
    changes.push(change);
  }

  function removeChange(change) {
    changes = changes.filter(other => other !== change);
  }

  /** Records a written command; `change` is null for a band or raw command. */
  function markSent(change) {
    // After these commands, the radio reports new values for other controls.
    if (!change || change.control === 'mode') {
      continuousWrites = [];
    } else if (change.isContinuous) {
      continuousWrites = [
        ...continuousWrites.filter(write => !isSameSetting(write, change)),
        {...change, sentAtMs: Date.now()},
      ];
    }
  }

  /**
   * Removes an accepted `change`, and earlier ones of the same control because
   * replies can arrive out of order. Returns whether its patch is still current.
   */
  function acceptChange(change) {
    const changeIndex = changes.indexOf(change);
    changes = changes.filter(
      (other, index) => index > changeIndex || !isSameSetting(other, change),
    );
    return changeIndex >= 0 && !echoedChanges.has(change);
  }

  // Status precedes its reply, so it belongs to the oldest unanswered command.
  function markEchoed(sliceId, fields) {
    const change = changes.find(
      other => other.sliceId === sliceId && other.control,
    );
    if (
      change &&
      !change.isContinuous &&
      listStatusKeys(change.patch).every(key => key in fields)
    ) {
      echoedChanges.add(change);
    }
  }

  /**
   * Returns the `fields` to apply from a slice status that this client caused.
   * The echo of a continuous control can be older than the last write, so it is
   * dropped. Any other echo wins, because the radio may have adjusted the value.
   */
  function filterEcho(sliceId, fields) {
    const isSnapshot = 'in_use' in fields;
    if (isSnapshot) {
      return fields;
    }
    markEchoed(sliceId, fields);
    const staleKeys = continuousWrites
      .filter(
        write =>
          write.sliceId === sliceId &&
          Date.now() - write.sentAtMs < ECHO_WINDOW_MS,
      )
      .flatMap(write => listStatusKeys(write.patch));
    return Object.fromEntries(
      Object.entries(fields).filter(([key]) => !staleKeys.includes(key)),
    );
  }

  /** Returns the slice id of the latest unconfirmed selection, or undefined. */
  function getSelectedSliceId() {
    return changes.filter(({control}) => control === 'isActive').pop()?.sliceId;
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
    getSelectedSliceId,
    overlaySlice,
  };
}
