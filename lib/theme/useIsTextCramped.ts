import { useWindowDimensions } from 'react-native';

/** In points at 100% text. */
const MIN_UNCRAMPED_WIDTH = 260;

/** True when large text on a narrow screen needs the room that decorative icons and side-by-side parts take. */
export function useIsTextCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNCRAMPED_WIDTH;
}
