import { useRouter } from 'expo-router';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import { useFormatters } from '../../lib/i18n/useFormatters';
import { createDriverCardLink, createItineraryMapLink } from '../../lib/navigation/links';
import {
  describeItinerary,
  findReturnItineraries,
  isWithinWalk,
  selectCatchableReturns,
} from '../../lib/planner';
import { getDurationMinutes, hasBusLeg, isUntimedWalk } from '../../lib/planner/itineraryTimes';
import type { ItineraryDetail } from '../../lib/planner/types';
import { formatPairTitle } from '../results/formatPairTitle';
import { formatTransferSummary } from '../results/formatTransferSummary';
import { ReturnCard } from '../results/ReturnCard';
import { useDateSubtitle } from '../results/useDateSubtitle';
import { useDeferredResult } from '../results/useDeferredResult';
import {
  Button,
  Footnote,
  IconButton,
  ListRow,
  RowGroup,
  SampleNotice,
  Screen,
  ScreenScrollView,
  ScreenTitle,
  SectionLabel,
  useShowToast,
} from '../ui';
import { DistantStopNotices } from './DistantStopNotices';
import { formatShareText } from './formatShareText';
import type { PlannedItinerary } from './ItineraryGate';
import { ItineraryTimeline } from './ItineraryTimeline';
import { OperatorContact } from './OperatorContact';
import { SaveTripButton } from './SaveTripButton';
import { TransferAdvice } from './TransferAdvice';

function ReturnSection({ timetable, query, itinerary }: PlannedItinerary) {
  const returnItineraries = useDeferredResult(
    useCallback(
      () => selectCatchableReturns(findReturnItineraries(timetable, query), itinerary),
      [timetable, query, itinerary],
    ),
  );
  return (
    returnItineraries && (
      <ReturnCard
        timetable={timetable}
        query={query}
        returnItineraries={returnItineraries}
        outwardItinerary={itinerary}
      />
    )
  );
}

function DriverCardRows({ query, itinerary, detail }: PlannedItinerary & { detail: ItineraryDetail }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <RowGroup>
      {detail.legs.map(
        (leg, legIndex) =>
          leg.type === 'bus' && (
            <ListRow
              key={legIndex}
              icon="chatbubble-ellipses"
              title={t('itinerary.driver.title')}
              subtitle={t('itinerary.driver.leg', { route: leg.route.shortName, stop: leg.to.name })}
              onPress={() => router.push(createDriverCardLink(query, itinerary.id, legIndex))}
            />
          ),
      )}
    </RowGroup>
  );
}

interface ItineraryViewProps extends PlannedItinerary {
  /** Defaults to the origin and the destination. */
  title?: string;
  /** Shown above the timeline. */
  notice?: ReactNode;
  isSaved?: boolean;
}

export function ItineraryView({ title, notice, isSaved, ...planned }: ItineraryViewProps) {
  const { timetable, query, itinerary, isReturn } = planned;
  const { island, provenance } = timetable;
  const { t } = useTranslation();
  const router = useRouter();
  const formatters = useFormatters();
  const showToast = useShowToast();
  const detail = useMemo(() => describeItinerary(timetable, query, itinerary), [timetable, query, itinerary]);
  const subtitle = useDateSubtitle(timetable, query.date, [
    formatters.formatDuration(getDurationMinutes(itinerary)),
    formatTransferSummary(itinerary, t),
  ]);

  function shareItinerary() {
    const message = formatShareText(
      { detail, date: query.date, operatorName: island.operatorName, isSample: provenance.isSample },
      t,
      formatters,
    );
    Share.share({ message }).catch(() => showToast({ message: t('itinerary.share.failed'), isError: true }));
  }

  return (
    <Screen
      hasBackButton
      actions={
        <IconButton icon="share-outline" label={t('itinerary.share.label')} onPress={shareItinerary} />
      }
      footer={
        <>
          <Button
            variant="inset"
            icon="map-outline"
            label={t('common.viewOnMap')}
            onPress={() => router.push(createItineraryMapLink(query, itinerary.id))}
            style={styles.footerButton}
          />
          <SaveTripButton plannedItineraries={[planned]} isSaved={isSaved} />
        </>
      }
    >
      <ScreenScrollView>
        <ScreenTitle
          title={title ?? formatPairTitle(detail.originName, detail.destinationName, t)}
          subtitle={subtitle}
        />
        <SampleNotice provenance={provenance} />
        {notice}
        <DistantStopNotices timetable={timetable} query={query} detail={detail} />
        <ItineraryTimeline
          detail={detail}
          islandId={island.id}
          date={query.date}
          areTimesHidden={isUntimedWalk(itinerary, query)}
          renderTransfer={(legIndex) => <TransferAdvice {...planned} legIndex={legIndex} />}
        />
        {hasBusLeg(itinerary) && (
          <>
            {!isReturn && !isWithinWalk(timetable, query) && <ReturnSection {...planned} />}
            <DriverCardRows {...planned} detail={detail} />
            <SectionLabel>{t('itinerary.contact.title')}</SectionLabel>
            <OperatorContact island={island} provenance={provenance} />
          </>
        )}
        <Footnote>{t('common.confirmNote')}</Footnote>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerButton: { flexGrow: 1 },
});
