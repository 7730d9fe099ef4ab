import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useScrollOffset, type SharedValue } from 'react-native-reanimated';

/** Rows are rendered again only after this distance. */
export const SCROLL_STEP = 300;

export interface GridScroll {
  /** The exact vertical offset, on the UI thread. */
  offset: SharedValue<number>;
  /** The offset rounded down to `SCROLL_STEP`. */
  steppedOffset: number;
}

/** Tracks the vertical `Animated.ScrollView` that holds a `TimetableGrid` as a direct child. */
export function useGridScroll() {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(ref);
  const [steppedOffset, setSteppedOffset] = useState(0);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    setSteppedOffset(Math.max(0, Math.floor(nativeEvent.contentOffset.y / SCROLL_STEP)) * SCROLL_STEP);
  }

  return { scroll: { offset, steppedOffset }, scrollViewProps: { ref, onScroll, scrollEventThrottle: 16 } };
}
