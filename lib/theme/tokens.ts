import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screenMargin: 20 } as const;

export const radii = { badge: 8, field: 12, button: 16, card: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  serif: 'PlayfairDisplay-SemiBold',
} as const;

const serif = { fontFamily: fontFamilies.serif, fontVariant: ['lining-nums'] } satisfies TextStyle;

export const textVariants = {
  /** Read at arm's length. */
  poster: { ...serif, fontSize: 50, lineHeight: 58 },
  display: { ...serif, fontSize: 32, lineHeight: 38 },
  title: { ...serif, fontSize: 26, lineHeight: 32 },
  cardTitle: { ...serif, fontSize: 19, lineHeight: 25 },
  sheetTitle: { ...serif, fontSize: 19, lineHeight: 24 },
  headline: { fontFamily: fontFamilies.semiBold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  mapCredit: { fontFamily: fontFamilies.regular, fontSize: 10, lineHeight: 14 },
  overline: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  tabLabel: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 10,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Titles stop growing at this size, so that a long place name still fits a line at 200% text. */
const MAX_FONT_SIZE = 40;

/** Text that does not scroll grows less, so that it leaves room for the content. */
const FIXED_TEXT_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  sheetTitle: 1.4,
  mapCredit: 1.1,
  tabLabel: 1.1,
};

export function getMaxFontScale(variant: TextVariant): number {
  return (
    FIXED_TEXT_MAX_SCALES[variant] ?? Math.max(1, Math.min(2, MAX_FONT_SIZE / textVariants[variant].fontSize))
  );
}
