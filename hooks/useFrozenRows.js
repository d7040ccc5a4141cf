import {useState} from 'react';

const TOP_TOLERANCE = 4;

/**
 * Keeps a live list still under a finger and while it is scrolled down, so that
 * a tap cannot land on a row that just moved. Spread `scrollProps` on the list.
 */
export function useFrozenRows(liveRows) {
  const [freeze, setFreeze] = useState({
    rows: null,
    isTouched: false,
    isScrolled: false,
  });

  function setReason(reason, isActive) {
    setFreeze(previous => {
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
