import type { ThemeColors } from './colors';
import { getContrastRatio } from './contrast';

const MIN_LINE_CONTRAST = 3;
const BLEND_STEP_COUNT = 10;

function blendColors(fromColor: string, toColor: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const from = parseInt(fromColor.slice(offset, offset + 2), 16);
    const to = parseInt(toColor.slice(offset, offset + 2), 16);
    return Math.round(from + (to - from) * fraction)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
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
