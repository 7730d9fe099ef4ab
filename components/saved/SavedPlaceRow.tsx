import { useRouter } from 'expo-router';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAzoresNow } from '../../lib/clock/useAzoresNow';
import { useTimetable } from '../../lib/datasets';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { findIsland } from '../../lib/islands';
import { createStopLink } from '../../lib/navigation/links';
import { usePlanForm } from '../../lib/plan-form/PlanFormProvider';
import { requireLocation } from '../../lib/planner/endpoints';
import type { SavedPlace } from '../../lib/saved-items';
import { relinkSavedPlace } from '../../lib/saved-items/relinking';
import { spacing, useIsTextCramped } from '../../lib/theme';
import { findNextDeparture } from '../../lib/timetable/departures';
import { AppText, Badge, IconCircle, TimeSentence, useShowToast } from '../ui';
import { SavedItemRow } from './SavedItemRow';

function usePlaceStatus(place: SavedPlace) {
  const now = useAzoresNow();
  const { status, timetable } = useTimetable(place.islandId);
  return useMemo(() => {
    const location = timetable && relinkSavedPlace(timetable, place);
    if (!timetable || !location) {
      const flag =
        status === 'loading' ? null : timetable ? ('notServed' as const) : ('notDownloaded' as const);
      return { location: null, flag, next: null, isSample: false, today: now.date };
    }
    const { stopIndexes } = requireLocation(timetable, location);
    const next = findNextDeparture(timetable, { stopIndexes, date: now.date, fromMinutes: now.minutes });
    return { location, flag: null, next, isSample: timetable.provenance.isSample, today: now.date };
  }, [now, place, status, timetable]);
}

interface SavedPlaceRowProps {
  place: SavedPlace;
  onEdit(place: SavedPlace): void;
  onDelete(place: SavedPlace): Promise<boolean>;
}

export const SavedPlaceRow = memo(function SavedPlaceRow({ place, onEdit, onDelete }: SavedPlaceRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatSpokenSentence } = useFormatters();
  const router = useRouter();
  const isTextCramped = useIsTextCramped();
  const showToast = useShowToast();
  const { updateForm } = usePlanForm();
  const { location, flag, next, isSample, today } = usePlaceStatus(place);

  function openPlace() {
    if (flag === 'notServed') {
      showToast({ message: t('saved.placeNotServed', { name: place.name }), isError: true });
    } else if (location?.type === 'place') {
      updateForm({ destination: { ref: location, name: place.name } });
      router.navigate('/');
    } else if (location) {
      router.push(createStopLink(location.islandId, location.id));
    } else if (flag === 'notDownloaded') {
      router.push('/islands');
    }
  }

  // A place that has not been renamed shows its island instead of repeating its name.
  const context = place.label === place.name ? (findIsland(place.islandId)?.name ?? place.name) : place.name;
  const nextBus =
    next &&
    t(next.date === today ? 'saved.nextBus' : 'saved.nextBusOnDate', {
      date: formatDate(next.date, 'short'),
    });
  const summary = nextBus ? `${context} · ${nextBus}` : context;
  const times = next ? { time: next.departure } : undefined;
  const badge = flag ? t(`saved.flags.${flag}`) : next && isSample ? t('common.sampleNotice') : null;

  return (
    <SavedItemRow
      label={place.label}
      labelVariant="bodyStrong"
      spokenSummary={[formatSpokenSentence(summary, times ?? {}), badge].filter(Boolean).join(', ')}
      leading={!isTextCramped && <IconCircle name="star" />}
      onOpen={openPlace}
      onEdit={() => onEdit(place)}
      onDelete={() => onDelete(place)}
    >
      <View style={styles.summary}>
        {times ? (
          <TimeSentence
            variant="small"
            color="onSurfaceMuted"
            template={summary}
            times={times}
            style={styles.text}
          />
        ) : (
          <AppText variant="small" color="onSurfaceMuted" style={styles.text}>
            {summary}
          </AppText>
        )}
        {badge !== null && <Badge tone="warning" label={badge} />}
      </View>
    </SavedItemRow>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
