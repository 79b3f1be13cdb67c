import { type ReactElement, useEffect, useLayoutEffect, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLayoutSize } from '@/hooks/useLayoutSize';

type Props = {
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  isSwipeEnabled?: boolean;
  children: ReactElement[];
};

/** Shows one child at a time, and moves between them on a swipe or a change of `pageIndex`. */
export function Pager({
  pageIndex,
  onPageIndexChange,
  isSwipeEnabled = true,
  children,
}: Props): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const visibleIndexRef = useRef(0);

  // A change of width, as in split screen, would leave the offset between two pages.
  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ x: visibleIndexRef.current * width, animated: false });
  }, [width]);

  useEffect(() => {
    // After a swipe the page is already visible, and scrolling would interrupt the gesture.
    if (pageIndex === visibleIndexRef.current) return;
    scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: !isMotionReduced });
  }, [pageIndex, width, isMotionReduced]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (visibleIndex === visibleIndexRef.current) return;
    visibleIndexRef.current = visibleIndex;
    onPageIndexChange(visibleIndex);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="pager"
      horizontal
      pagingEnabled
      bounces={false}
      scrollEnabled={isSwipeEnabled}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={handleLayout}
      style={styles.pager}
    >
      {children.map((page, index) => (
        <View key={index} aria-hidden={index !== pageIndex} style={[styles.page, { width }]}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { height: '100%' },
});
