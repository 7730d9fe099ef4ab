import { parseHexColor } from './hexColor';

function getLuminance(hexColor: string): number {
  const [red, green, blue] = parseHexColor(hexColor)
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two #RRGGBB colours. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns black or white, whichever contrasts more with `backgroundColor`. */
export function getContrastingColor(backgroundColor: string): string {
  return getContrastRatio(backgroundColor, '#FFFFFF') >= getContrastRatio(backgroundColor, '#000000')
    ? '#FFFFFF'
    : '#000000';
}
