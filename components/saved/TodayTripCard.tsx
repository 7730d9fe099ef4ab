import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAzoresNow } from '../../lib/clock/useAzoresNow';
import { useInstalledTimetables } from '../../lib/datasets';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { createSavedTripLink } from '../../lib/navigation/links';
import { useSavedTrips, type SavedTrip } from '../../lib/saved-items';
import { getArrival, getDeparture } from '../../lib/saved-items/snapshot';
import { summarizeSavedTrip, type SavedTripSummary } from '../../lib/saved-items/tripResolution';
import { isTripOnDate, selectCurrentTrip } from '../../lib/saved-items/tripSchedule';
import { countMinutesUntil, type AzoresTime } from '../../lib/timetable/calendar';
import { AppText, HeroCardHeader, TouchableCard } from '../ui';
import { formatTripLabel } from './formatTripLabel';
import { listTripWarnings, TripTimes, useSpokenTripTimes } from './TripTimes';

interface CountdownCardProps {
  trip: SavedTrip;
  summary: SavedTripSummary;
  now: AzoresTime;
}

function CountdownCard({ trip, summary, now }: CountdownCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration, formatSpokenSentence } = useFormatters();
  const router = useRouter();
  const tripLabel = formatTripLabel(trip, t);
  const tripTimes = { detail: summary.detail, warnings: listTripWarnings(summary, t) };
  const spokenTimes = useSpokenTripTimes(tripTimes);
  const departure = getDeparture(summary.detail);
  const times = { time: getArrival(summary.detail) };
  const remainingMinutes = countMinutesUntil(trip.date, departure.minutes, now);

  function formatHeadline(formatMinutes: (minutes: number) => string): string {
    // A bus that may no longer run gets no countdown.
    if (summary.status === 'outdated') return t('saved.today.checkTrip');
    if (remainingMinutes < 0) return t('saved.today.arrivesAt');
    if (remainingMinutes === 0) return t('saved.today.leavesNow');
    const key = departure.timeSource === 'estimated' ? 'saved.today.leavesInAbout' : 'saved.today.leavesIn';
    return t(key, { duration: formatMinutes(remainingMinutes) });
  }

  const spokenHeadline = formatSpokenSentence(formatHeadline(formatSpokenDuration), times);
  return (
    <TouchableCard
      isHero
      label={`${t('saved.today.heading')}: ${tripLabel}, ${spokenHeadline}, ${spokenTimes}`}
      onPress={() => router.push(createSavedTripLink(trip.id))}
    >
      <HeroCardHeader
        icon="star"
        eyebrow={t('saved.today.heading')}
        template={formatHeadline(formatDuration)}
        times={times}
        style={styles.header}
      />
      <AppText variant="small" color="onHeroMuted">
        {tripLabel}
      </AppText>
      <TripTimes {...tripTimes} timeColor="onHero" />
    </TouchableCard>
  );
}

function CurrentTrip({ trips, now }: { trips: SavedTrip[]; now: AzoresTime }) {
  const { timetables, isLoading } = useInstalledTimetables();
  const summarizedTrips = useMemo(
    () =>
      trips.map((trip) => {
        const timetable = timetables.find(({ island }) => island.id === trip.islandId) ?? null;
        return { trip, summary: summarizeSavedTrip(trip, timetable, now.date) };
      }),
    [now.date, timetables, trips],
  );
  const current = isLoading ? null : selectCurrentTrip(summarizedTrips, now);
  return current && <CountdownCard {...current} now={now} />;
}

/** Today's next saved trip with its countdown. Without one it renders nothing and loads no timetable. */
export function TodayTripCard() {
  const now = useAzoresNow();
  const { trips } = useSavedTrips();
  const todayTrips = useMemo(() => trips.filter((trip) => isTripOnDate(trip, now.date)), [now.date, trips]);
  return todayTrips.length > 0 ? <CurrentTrip trips={todayTrips} now={now} /> : null;
}

const styles = StyleSheet.create({
  header: { marginBottom: 10 },
});
