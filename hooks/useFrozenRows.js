import {useState} from 'react';

const TOP_TOLERANCE = 4;

/**
 * Keeps a live list still under a finger and while it is scrolled down, so that
 * a tap cannot land on a row that just moved. A new `selectionKey` releases the
 * frozen rows. Spread `scrollProps` on the list.
 */
export function useFrozenRows(liveRows, selectionKey) {
  const unfrozen = {
    selectionKey,
    rows: null,
    isTouched: false,
    isScrolled: false,
  };
  const [lastFreeze, setFreeze] = useState(unfrozen);
  const keepIfCurrent = state =>
    state.selectionKey === selectionKey ? state : unfrozen;
  const freeze = keepIfCurrent(lastFreeze);

  function setReason(reason, isActive) {
    setFreeze(state => {
      const previous = keepIfCurrent(state);
      if (previous[reason] === isActive) {
        return previous;
      }
      const next = {...previous, [reason]: isActive};
      const isFrozen = next.isTouched || next.isScrolled;
      return {...next, rows: isFrozen ? (previous.rows ?? liveRows) : null};
    });
  }

  return {
    rows: freeze.rows?.length ? freeze.rows : liveRows,
    isScrolled: freeze.isScrolled,
    scrollProps: {
      onTouchStart: () => setReason('isTouched', true),
      onTouchEnd: () => setReason('isTouched', false),
      onTouchCancel: () => setReason('isTouched', false),
      onScroll: ({nativeEvent}) =>
        setReason('isScrolled', nativeEvent.contentOffset.y > TOP_TOLERANCE),
      scrollEventThrottle: 16,
    },
  };
}
