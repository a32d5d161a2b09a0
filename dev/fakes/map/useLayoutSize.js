import {useState} from 'react';

// Jest emits no layout events, so this size stays in effect there.
const INITIAL_SIZE = {width: 390, height: 760};

/** Returns a view's size and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState(INITIAL_SIZE);

  function handleLayout({nativeEvent}) {
    const {width, height} = nativeEvent.layout;
    // A screen that a navigator hides reports a size of 0.
    if (width > 0 && height > 0) {
      setSize({width, height});
    }
  }

  return [size, handleLayout];
}
