import {useState} from 'react';

/** Returns `[size, onLayout]`; `size` is `initialSize` until the first layout. */
export function useElementSize(initialSize = null) {
  const [size, setSize] = useState(initialSize);

  function handleLayout({nativeEvent: {layout}}) {
    // A hidden tab reports an empty layout.
    if (layout.width > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  }

  return [size, handleLayout];
}
