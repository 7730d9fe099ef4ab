/** Returns the red, green and blue channels, from 0 to 255, of a #RRGGBB colour. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** The inverse of `parseHexColor`. Rounds each channel. */
export function formatHexColor(channels: readonly number[]): string {
  return `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}
