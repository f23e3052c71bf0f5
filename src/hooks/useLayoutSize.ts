import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is 0 × 0 until its first layout, and the handler for its `onLayout`. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another covers reports an empty layout; keeping the size saves redrawing on return.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, handleLayout];
}
