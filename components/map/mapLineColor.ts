import { getRouteLineColor, type ThemeColors } from '../../lib/theme';

/** Returns a route's colour on the map, where a line must stand out from shaded land, not from a card. */
export function getMapLineColor(routeColor: string | null, colors: ThemeColors): string {
  return getRouteLineColor(routeColor, { ...colors, surface: colors.mapCoast });
}
