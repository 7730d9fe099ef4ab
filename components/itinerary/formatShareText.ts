import type { TFunction } from 'i18next';

import type { Formatters } from '../../lib/i18n/formatters';
import type { ItineraryDetail, LegDetail } from '../../lib/planner/types';
import type { ServiceDate } from '../../lib/timetable/calendar';

interface SharedItinerary {
  detail: ItineraryDetail;
  date: ServiceDate;
  operatorName: string;
  isSample: boolean;
}

function formatLeg(
  leg: LegDetail,
  t: TFunction,
  { formatTime, formatDuration, formatDistance }: Formatters,
): string {
  if (leg.type === 'transfer') {
    return t('itinerary.transfer.wait', { duration: formatDuration(leg.to.minutes - leg.from.minutes) });
  }
  const heading =
    leg.type === 'bus'
      ? t('itinerary.share.bus', { route: leg.route.shortName, headsign: leg.headsign })
      : t('itinerary.walk', { distance: formatDistance(leg.distanceMeters) });
  return [heading, `${formatTime(leg.from)} ${leg.from.name}`, `${formatTime(leg.to)} ${leg.to.name}`].join(
    '\n',
  );
}

/** Formats an itinerary as plain text, in paragraphs. */
export function formatShareText(
  { detail, date, operatorName, isSample }: SharedItinerary,
  t: TFunction,
  formatters: Formatters,
): string {
  const title = t('common.fromTo', { origin: detail.originName, destination: detail.destinationName });
  return [
    ...(isSample ? [t('common.sampleNotice')] : []),
    `${title}\n${formatters.formatDate(date, 'long')} · ${operatorName}`,
    ...detail.legs.map((leg) => formatLeg(leg, t, formatters)),
    `${t('itinerary.share.legend')}\n${t('common.confirmNote')}`,
  ].join('\n\n');
}
