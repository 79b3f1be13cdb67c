import { useCallback, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

type Size = { width: number; height: number };

/** Returns a view's size, which is the window's size until the view's `onLayout` has fired. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen reports a size of zero.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size ?? windowSize, handleLayout];
}
