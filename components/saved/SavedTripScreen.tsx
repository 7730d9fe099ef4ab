import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAzoresNow } from '../../lib/clock/useAzoresNow';
import { useIslandDownload, useIslands, useTimetable } from '../../lib/datasets';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { createResultsLink } from '../../lib/navigation/links';
import { useSavedTrips, type SavedTrip } from '../../lib/saved-items';
import { relinkSnapshot } from '../../lib/saved-items/relinking';
import { relinkEndpoints, resolveSavedTrip } from '../../lib/saved-items/tripResolution';
import { countMinutesUntil } from '../../lib/timetable/calendar';
import type { Timetable } from '../../lib/timetable/timetable';
import { NetworkStatusBanner } from '../islands/NetworkStatusBanner';
import { ItineraryView } from '../itinerary/ItineraryView';
import {
  Button,
  ListSkeleton,
  NotFoundScreen,
  Notice,
  Screen,
  ScreenScrollView,
  UpdatesLinkButton,
} from '../ui';
import { AnotherDayButton } from './AnotherDayButton';
import { formatTripLabel } from './formatTripLabel';
import { SnapshotView } from './SnapshotView';
import { TripAlternatives } from './TripAlternatives';
import { TripChangeNotice } from './TripChangeNotice';

function OutdatedNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  return <Notice icon="alert-circle-outline" title={t('saved.flags.outdated')} message={message} />;
}

/** The island's timetable was removed or is damaged, so the snapshot is all there is. */
function UnverifiedTrip({ trip }: { trip: SavedTrip }) {
  const { t } = useTranslation();
  const { downloadIsland } = useIslandDownload();
  const island = useIslands().islands.find(({ id }) => id === trip.islandId);
  const snapshot = useMemo(() => relinkSnapshot(null, trip.legsSnapshot), [trip]);
  const startDownload = () => void downloadIsland(trip.islandId);
  const action = island?.error ? (
    <NetworkStatusBanner error={island.error} onRetry={startDownload} />
  ) : (
    island && (
      <Button
        label={t('islands.download', { island: island.name })}
        isBusy={island.progress !== null}
        onPress={startDownload}
      />
    )
  );
  return (
    <SnapshotView
      trip={trip}
      snapshot={snapshot}
      notice={
        <>
          <OutdatedNotice message={t('saved.trip.unverified')} />
          {action}
        </>
      }
    />
  );
}

function ResolvedTrip({ trip, timetable }: { trip: SavedTrip; timetable: Timetable }) {
  const { t } = useTranslation();
  const { formatValidityMessage } = useFormatters();
  const router = useRouter();
  const now = useAzoresNow();
  const today = now.date;
  const resolution = useMemo(() => resolveSavedTrip(trip, timetable, today), [timetable, today, trip]);
  const { island } = timetable;
  const isExpired = today > island.validTo;
  const anotherDayButton = resolution.query && !isExpired && (
    <AnotherDayButton query={resolution.query} validity={island} today={today} />
  );

  if ('itinerary' in resolution) {
    const { query, itinerary, detail, status } = resolution;
    const hasDeparted = countMinutesUntil(trip.date, itinerary.departureMinutes, now) < 0;
    const nextBusesLink = createResultsLink(
      { ...query, timeMinutes: now.minutes, mode: 'departAfter' },
      { isReturn: trip.isReturn },
    );
    const notice = (
      <>
        {status === 'changed' && <TripChangeNotice snapshot={trip.legsSnapshot} detail={detail} />}
        {hasDeparted && trip.date === today && (
          <Button
            variant="tonal"
            icon="time-outline"
            label={t('saved.trip.nextBuses')}
            onPress={() => router.push(nextBusesLink)}
          />
        )}
        {countMinutesUntil(trip.date, itinerary.arrivalMinutes, now) < 0 && (
          <>
            <Notice icon="time-outline" tone="neutral" message={t('saved.trip.past')} />
            {anotherDayButton}
          </>
        )}
      </>
    );
    return (
      <ItineraryView
        timetable={timetable}
        query={query}
        itinerary={itinerary}
        title={formatTripLabel(trip, t)}
        notice={notice}
        isReturn={trip.isReturn}
        isSaved
      />
    );
  }

  const snapshot = relinkSnapshot(timetable, trip.legsSnapshot);
  if (resolution.status === 'outsideValidity') {
    const message = formatValidityMessage(isExpired ? today : trip.date, island);
    return (
      <SnapshotView
        trip={trip}
        snapshot={snapshot}
        areTimesHidden
        notice={<Notice icon="calendar-outline" message={message} />}
      >
        {anotherDayButton}
        <UpdatesLinkButton />
      </SnapshotView>
    );
  }

  const { query, alternatives } = resolution;
  if (!query) {
    const { name } = relinkEndpoints(trip, timetable).origin ? trip.destination : trip.origin;
    return (
      <SnapshotView
        trip={trip}
        snapshot={snapshot}
        notice={<OutdatedNotice message={t('saved.trip.locationRemoved', { name })} />}
      >
        <Button variant="secondary" label={t('common.planTrip')} onPress={() => router.dismissTo('/')} />
      </SnapshotView>
    );
  }
  return (
    <SnapshotView
      trip={trip}
      snapshot={snapshot}
      notice={<OutdatedNotice message={t('saved.trip.unmatched')} />}
    >
      <TripAlternatives
        timetable={timetable}
        query={query}
        alternatives={alternatives}
        isSampleNoticeShown={trip.isSample}
      />
      {anotherDayButton}
    </SnapshotView>
  );
}

export function SavedTripScreen({ savedTripId }: { savedTripId: string }) {
  const trip = useSavedTrips().trips.find(({ id }) => id === savedTripId);
  const { status, timetable } = useTimetable(trip?.islandId ?? null);
  if (!trip) return <NotFoundScreen />;
  if (timetable) return <ResolvedTrip trip={trip} timetable={timetable} />;
  if (status !== 'loading') return <UnverifiedTrip trip={trip} />;
  return (
    <Screen hasBackButton>
      <ScreenScrollView>
        <ListSkeleton />
      </ScreenScrollView>
    </Screen>
  );
}
