import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAzoresNow } from '../../lib/clock/useAzoresNow';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { createResultsLink } from '../../lib/navigation/links';
import type { PlanQuery } from '../../lib/planner/types';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import { HeroCardHeader, Notice, TimeSentence, TouchableCard } from '../ui';
import { describeReturns, type ReturnOptions } from './describeReturns';

export function ReturnCard(options: ReturnOptions) {
  const { timetable, query, returnItineraries, outwardItinerary } = options;
  const { t } = useTranslation();
  const router = useRouter();
  const now = useAzoresNow();
  const { formatDuration, formatSpokenDuration, formatSpokenSentence } = useFormatters();

  if (returnItineraries.length === 0) {
    const origin = resolveLocation(timetable, query.origin)!.name;
    const message = t(outwardItinerary ? 'results.return.noneAfterArrival' : 'results.return.noneOnDate', {
      origin,
    });
    return <Notice icon="moon" title={t('results.badge.noReturn')} message={message} />;
  }

  const { title, detail, times } = describeReturns(options, now, t, formatDuration);
  const spokenDetail = describeReturns(options, now, t, formatSpokenDuration).detail;
  const returnQuery: PlanQuery = {
    origin: query.destination,
    destination: query.origin,
    date: query.date,
    timeMinutes: outwardItinerary?.arrivalMinutes ?? 0,
    mode: 'departAfter',
  };

  return (
    <TouchableCard
      isHero
      label={formatSpokenSentence(`${t('results.return.eyebrow')}: ${title}. ${spokenDetail}`, times)}
      onPress={() => router.push(createResultsLink(returnQuery, { isReturn: true }))}
      style={styles.card}
    >
      <HeroCardHeader
        icon="return-down-back"
        eyebrow={t('results.return.eyebrow')}
        template={title}
        times={times}
      />
      <TimeSentence variant="small" color="onHeroMuted" template={detail} times={times} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
