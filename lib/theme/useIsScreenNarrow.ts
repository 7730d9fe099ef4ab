import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on the narrowest phones, where illustrations shrink or go at any text size. */
export function useIsScreenNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
