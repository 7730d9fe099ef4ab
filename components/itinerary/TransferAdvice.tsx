import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findFallbackItinerary, getTransferRisk } from '../../lib/planner';
import { getArrivalTime, getDepartureTime } from '../../lib/planner/itineraryTimes';
import { AppText, TimeSentence } from '../ui';
import type { PlannedItinerary } from './ItineraryGate';
import { TransferBox } from './TransferBox';

/** A transfer's slack, and what happens when the connection is missed. */
export function TransferAdvice({
  timetable,
  query,
  itinerary,
  legIndex,
}: PlannedItinerary & { legIndex: number }) {
  const { t } = useTranslation();
  const { transferSlackMinutes, isTight } = getTransferRisk(itinerary, legIndex);
  const fallback = useMemo(
    () => findFallbackItinerary(timetable, query, itinerary, legIndex),
    [timetable, query, itinerary, legIndex],
  );
  return (
    <TransferBox waitMinutes={transferSlackMinutes} isTight={isTight}>
      {fallback ? (
        <TimeSentence
          variant="caption"
          color={isTight ? 'warning' : 'onSurfaceMuted'}
          template={t('itinerary.transfer.fallback')}
          times={{ departure: getDepartureTime(fallback), arrival: getArrivalTime(fallback) }}
        />
      ) : (
        <AppText variant="captionStrong" color="warning">
          {t('itinerary.transfer.noFallback')}
        </AppText>
      )}
    </TransferBox>
  );
}
