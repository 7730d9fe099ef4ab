import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { createResultsLink } from '../../lib/navigation/links';
import { getArrivalTime, getDepartureTime } from '../../lib/planner/itineraryTimes';
import type { DayQuery, Itinerary } from '../../lib/planner/types';
import { spacing, useIsTextCramped } from '../../lib/theme';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';
import { AppText, Icon, IconCircle, Notice, TimeSentence, TouchableCard } from '../ui';

interface ReturnCardProps {
  timetable: Timetable;
  /** The outward query. */
  query: DayQuery;
  /** In departure order. */
  returnItineraries: readonly Itinerary[];
  /** When set, `returnItineraries` are those that leave after its arrival. */
  outwardItinerary?: Itinerary;
}

export function ReturnCard({ timetable, query, returnItineraries, outwardItinerary }: ReturnCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDuration, formatSpokenDuration, formatSpokenSentence } = useFormatters();
  const isCramped = useIsTextCramped();
  const originName = resolveLocation(timetable, query.origin)!.name;
  const destinationName = resolveLocation(timetable, query.destination)!.name;
  const [last, previous] = returnItineraries.slice(-2).reverse();
  if (!last) {
    const message = t(outwardItinerary ? 'results.return.noneAfterArrival' : 'results.return.noneOnDate', {
      origin: originName,
    });
    return <Notice icon="moon" title={t('results.return.none')} message={message} />;
  }

  const times = {
    time: getDepartureTime(last),
    arrival: getArrivalTime(last),
    ...(previous && { previous: getDepartureTime(previous) }),
  };
  const title = t(last.legs[0].type === 'walk' ? 'results.return.lastAfterWalk' : 'results.return.last');
  const formatDetail = (formatMinutes: (minutes: number) => string) =>
    [
      outwardItinerary &&
        t('results.return.stay', {
          destination: destinationName,
          duration: formatMinutes(last.departureMinutes - outwardItinerary.arrivalMinutes),
        }),
      t('results.return.arrival', { origin: originName }),
      previous && t('results.return.previous'),
    ]
      .filter(Boolean)
      .join(' ');

  function openReturns() {
    const timeMinutes = outwardItinerary?.arrivalMinutes ?? 0;
    router.push(
      createResultsLink(
        {
          origin: query.destination,
          destination: query.origin,
          date: query.date,
          timeMinutes,
          mode: 'departAfter',
        },
        { isReturn: true },
      ),
    );
  }

  return (
    <TouchableCard
      isHero
      label={formatSpokenSentence(
        `${t('results.return.eyebrow')}: ${title}. ${formatDetail(formatSpokenDuration)}`,
        times,
      )}
      onPress={openReturns}
      style={styles.card}
    >
      <View style={styles.header}>
        {!isCramped && <IconCircle name="return-down-back" tone="hero" />}
        <View style={styles.title}>
          <AppText variant="overline" color="heroAccent">
            {t('results.return.eyebrow')}
          </AppText>
          <TimeSentence variant="subheading" color="onHero" template={title} times={times} />
        </View>
        <Icon name="chevron-forward" size={18} color="onHero" />
      </View>
      <TimeSentence
        variant="small"
        color="onHeroMuted"
        template={formatDetail(formatDuration)}
        times={times}
      />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
