import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '../../lib/map/camera';
import type { Box } from '../../lib/map/projection';
import { MIN_TOUCH_TARGET, spacing } from '../../lib/theme';

/** The recentre button and the two zoom buttons. */
const CONTROL_COLUMN_HEIGHT = 3 * MIN_TOUCH_TARGET + spacing.sm;
const CONTROL_WIDTH = spacing.screenMargin + MIN_TOUCH_TARGET;
const ATTRIBUTION_HEIGHT = 28;

/** Returns the parts of the screen that the buttons and a sheet of `sheetHeight` leave to the map. */
export function useMapLayout(sheetHeight: number) {
  const { width, height } = useSafeAreaFrame();
  const topInset = useSafeAreaInsets().top;
  const viewSize = useMemo((): Size => ({ width, height }), [width, height]);

  return useMemo(() => {
    const controlsTop = topInset + spacing.sm;
    const bottom = height - sheetHeight - ATTRIBUTION_HEIGHT;
    const labelArea: Box = { left: spacing.xs, top: topInset, right: width - spacing.xs, bottom };
    // Above a tall sheet, whatever is fitted lies level with the zoom buttons.
    const isLevelWithControls = bottom < controlsTop + 2 * CONTROL_COLUMN_HEIGHT;
    const fitArea: Box = {
      left: spacing.xl,
      top: controlsTop + MIN_TOUCH_TARGET + spacing.xl,
      right: width - spacing.xl - (isLevelWithControls ? CONTROL_WIDTH : 0),
      bottom: bottom - spacing.lg,
    };
    const controlBoxes: Box[] = [
      { left: 0, top: controlsTop, right: CONTROL_WIDTH, bottom: controlsTop + MIN_TOUCH_TARGET },
      {
        left: width - CONTROL_WIDTH,
        top: controlsTop,
        right: width,
        bottom: controlsTop + CONTROL_COLUMN_HEIGHT,
      },
    ];
    return { viewSize, labelArea, fitArea, controlBoxes };
  }, [height, sheetHeight, topInset, viewSize, width]);
}
