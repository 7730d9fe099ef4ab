import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { createItineraryLink } from '../../lib/navigation/links';
import type { Itinerary, PlanQuery } from '../../lib/planner/types';
import type { Timetable } from '../../lib/timetable/timetable';
import { ItineraryCard } from '../results/ItineraryCard';
import { Notice, SampleNotice, SectionLabel } from '../ui';

interface TripAlternativesProps {
  timetable: Timetable;
  query: PlanQuery;
  alternatives: Itinerary[];
  /** The screen already shows the sample notice. */
  isSampleNoticeShown: boolean;
}

export function TripAlternatives({
  timetable,
  query,
  alternatives,
  isSampleNoticeShown,
}: TripAlternativesProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <SectionLabel>{t('saved.trip.alternatives')}</SectionLabel>
      {!isSampleNoticeShown && <SampleNotice provenance={timetable.provenance} />}
      {alternatives.length === 0 && (
        <Notice icon="moon" tone="neutral" message={t('results.empty.noneOnDate')} />
      )}
      {alternatives.map((itinerary) => (
        <ItineraryCard
          key={itinerary.id}
          timetable={timetable}
          itinerary={itinerary}
          onPress={() => router.push(createItineraryLink(query, itinerary.id))}
        />
      ))}
    </>
  );
}
