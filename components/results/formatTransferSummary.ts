import type { TFunction } from 'i18next';

import { hasBusLeg } from '../../lib/planner/itineraryTimes';
import type { Itinerary } from '../../lib/planner/types';

/** "Walk", "Direct" or "1 change". */
export function formatTransferSummary(itinerary: Itinerary, t: TFunction): string {
  if (!hasBusLeg(itinerary)) return t('common.walkOnly');
  return itinerary.transferCount === 0
    ? t('results.direct')
    : t('results.transferCount', { count: itinerary.transferCount });
}
