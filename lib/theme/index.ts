export type { ColorToken } from './colors';
export { getContrastingColor } from './contrast';
export { getRouteBadgeColor, getRouteLineColor } from './routeColor';
export {
  fontFamilies,
  getMaxFontScale,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  textVariants,
  type TextVariant,
} from './tokens';
export { useIsScreenNarrow } from './useIsScreenNarrow';
export { useIsTextCramped } from './useIsTextCramped';
export { useTheme } from './useTheme';
