import type { ThemeColors } from './colors';
import { getContrastRatio } from './contrast';
import { formatHexColor, parseHexColor } from './hexColor';

const MIN_LINE_CONTRAST = 3;
const BLEND_STEP_COUNT = 10;

function blendColors(fromColor: string, toColor: string, fraction: number): string {
  const toChannels = parseHexColor(toColor);
  return formatHexColor(
    parseHexColor(fromColor).map((channel, index) => channel + (toChannels[index] - channel) * fraction),
  );
}

/** Returns the operator's colour for a route badge. `routeColor` is a dataset's `Route.color`. */
export function getRouteBadgeColor(routeColor: string | null, colors: ThemeColors): string {
  return routeColor ? `#${routeColor}` : colors.islandFill;
}

/** Returns the route's colour, blended towards the text colour until a line of it is visible on a surface. */
export function getRouteLineColor(routeColor: string | null, colors: ThemeColors): string {
  const badgeColor = getRouteBadgeColor(routeColor, colors);
  for (let step = 0; step < BLEND_STEP_COUNT; step++) {
    const lineColor = blendColors(badgeColor, colors.onSurface, step / BLEND_STEP_COUNT);
    if (getContrastRatio(lineColor, colors.surface) >= MIN_LINE_CONTRAST) return lineColor;
  }
  return colors.onSurface;
}
