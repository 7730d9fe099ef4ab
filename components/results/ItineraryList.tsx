import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

import { createItineraryLink } from '../../lib/navigation/links';
import { isUntimedWalk } from '../../lib/planner/itineraryTimes';
import { getDayOffset } from '../../lib/timetable/clockTime';
import { Button, Footnote } from '../ui';
import { ItineraryCard } from './ItineraryCard';
import { ReturnCard } from './ReturnCard';
import { useItineraryList, type ItineraryListInput } from './useItineraryList';

interface ItineraryListProps extends ItineraryListInput {
  /** Called once in "arrive by" mode, with the latest departure's frame in the scroll view's content. */
  onLatestLayout(frame: LayoutRectangle): void;
}

export function ItineraryList({ onLatestLayout, ...input }: ItineraryListProps) {
  const { timetable, query, isReturn } = input;
  const { t } = useTranslation();
  const router = useRouter();
  const { visibleItineraries, latestItinerary, returnItineraries, listBadges, showEarlier, showLater } =
    useItineraryList(input);
  const hasReportedLayoutRef = useRef(false);
  const hasDayMarker = visibleItineraries.some(
    ({ departureMinutes, arrivalMinutes }) =>
      getDayOffset(departureMinutes) !== 0 || getDayOffset(arrivalMinutes) !== 0,
  );

  function reportLatestLayout(event: LayoutChangeEvent) {
    if (!hasReportedLayoutRef.current) onLatestLayout(event.nativeEvent.layout);
    hasReportedLayoutRef.current = true;
  }

  return (
    <>
      {showEarlier && (
        <Button
          variant="link"
          isCompact
          icon="chevron-up"
          label={t('results.earlier')}
          onPress={showEarlier}
        />
      )}
      {visibleItineraries.map((itinerary) => (
        <ItineraryCard
          key={itinerary.id}
          timetable={timetable}
          itinerary={itinerary}
          isUntimed={isUntimedWalk(itinerary, query)}
          badges={listBadges(itinerary)}
          onPress={() => router.push(createItineraryLink(query, itinerary.id, { isReturn }))}
          onLayout={itinerary === latestItinerary ? reportLatestLayout : undefined}
        />
      ))}
      {showLater && (
        <Button variant="link" isCompact icon="chevron-down" label={t('results.later')} onPress={showLater} />
      )}
      {returnItineraries && (
        <ReturnCard
          timetable={timetable}
          query={query}
          returnItineraries={returnItineraries}
          isUnreachable={visibleItineraries.every((itinerary) => listBadges(itinerary).includes('noReturn'))}
        />
      )}
      <Footnote>
        {hasDayMarker ? `${t('common.timeLegend')} ${t('results.dayMarkerLegend')}` : t('common.timeLegend')}
      </Footnote>
    </>
  );
}
