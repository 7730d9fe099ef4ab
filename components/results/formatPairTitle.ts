import type { TFunction } from 'i18next';

/** About one line of a screen's title. */
const MAX_SINGLE_LINE_LENGTH = 27;

/** "Madalena to Lajes do Pico". A title that needs two lines breaks before the destination, not inside it. */
export function formatPairTitle(origin: string, destination: string, t: TFunction): string {
  const title = t('common.fromTo', { origin, destination });
  if (title.length <= MAX_SINGLE_LINE_LENGTH) return title;
  return `${title.slice(0, -destination.length).trimEnd()}\n${destination}`;
}
