import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../lib/i18n/joinDetails';
import { useFormatters } from '../../lib/i18n/useFormatters';
import type { ItineraryDetail } from '../../lib/planner/types';
import type { SavedTrip } from '../../lib/saved-items';
import { ItineraryTimeline } from '../itinerary/ItineraryTimeline';
import { Footnote, SampleNotice, Screen, ScreenScrollView, ScreenTitle } from '../ui';
import { formatTripLabel } from './formatTripLabel';

interface SnapshotViewProps {
  trip: SavedTrip;
  /** `trip.legsSnapshot`, with stop ids that are safe to open. */
  snapshot: ItineraryDetail;
  areTimesHidden?: boolean;
  /** Says why the snapshot is shown. */
  notice: ReactNode;
  /** Shown below the timeline. */
  children?: ReactNode;
}

/** A saved trip that the current timetable does not confirm. */
export function SnapshotView({ trip, snapshot, areTimesHidden, notice, children }: SnapshotViewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Screen hasBackButton>
      <ScreenScrollView>
        <ScreenTitle
          title={formatTripLabel(trip, t)}
          subtitle={joinDetails([formatDate(trip.date, 'long')])}
        />
        {!areTimesHidden && <SampleNotice provenance={trip} />}
        {notice}
        <ItineraryTimeline
          detail={snapshot}
          islandId={trip.islandId}
          date={trip.date}
          areTimesHidden={areTimesHidden}
        />
        {children}
        <Footnote>{t('common.confirmNote')}</Footnote>
      </ScreenScrollView>
    </Screen>
  );
}
