import { getRouteLineColor } from '../../lib/theme';
import { formatHexColor, parseHexColor } from '../../lib/theme/hexColor';
import type { Theme } from '../../lib/theme/useTheme';

/** Raises six hexadecimal digits to full brightness, at the same hue and saturation. */
function maximizeBrightness(routeColor: string): string {
  const channels = parseHexColor(`#${routeColor}`);
  const gain = 255 / Math.max(1, ...channels);
  return formatHexColor(channels.map((channel) => channel * gain)).slice(1);
}

/**
 * Returns a route's colour on the map, where a line must stand out from shaded land, not from a card. On the
 * dark map, blending a dark colour to that contrast would leave it grey, so it is brightened first.
 */
export function getMapLineColor(routeColor: string | null, { colors, isDark }: Theme): string {
  const baseColor = isDark && routeColor ? maximizeBrightness(routeColor) : routeColor;
  return getRouteLineColor(baseColor, { ...colors, surface: colors.mapCoast });
}
