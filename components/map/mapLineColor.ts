import { getRouteLineColor } from '../../lib/theme';
import type { Theme } from '../../lib/theme/useTheme';

/** Raises six hexadecimal digits to full brightness, at the same hue and saturation. */
function maximizeBrightness(routeColor: string): string {
  const channels = [0, 2, 4].map((offset) => parseInt(routeColor.slice(offset, offset + 2), 16));
  const gain = 255 / Math.max(1, ...channels);
  return channels
    .map((channel) =>
      Math.round(channel * gain)
        .toString(16)
        .padStart(2, '0'),
    )
    .join('');
}

/**
 * Returns a route's colour on the map, where a line must stand out from shaded land, not from a card. On the
 * dark map, blending a dark colour to that contrast would leave it grey, so it is brightened first.
 */
export function getMapLineColor(routeColor: string | null, { colors, isDark }: Theme): string {
  const baseColor = isDark && routeColor ? maximizeBrightness(routeColor) : routeColor;
  return getRouteLineColor(baseColor, { ...colors, surface: colors.mapCoast });
}
