export type { ColorToken, ThemeColors } from './colors';
export { getContrastingColor } from './contrast';
export { getRouteBadgeColor, getRouteLineColor } from './routeColor';
export {
  fontFamilies,
  MAX_FONT_SIZE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  textVariants,
  type TextVariant,
} from './tokens';
export { useTheme } from './useTheme';
