import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../lib/theme';
import { hasNightTimes, type RouteGrid } from '../../../lib/timetable/grid/routeGrid';
import { AppText, Badge, useScreenContentStyle } from '../../ui';
import { useServiceDayFormatters } from '../useServiceDayFormatters';

/** The grid's footnotes, and the meaning of the symbols that it uses. */
export const GridNotes = memo(function GridNotes({ grid }: { grid: RouteGrid }) {
  const { t } = useTranslation();
  const { formatNote, formatSpokenNote } = useServiceDayFormatters();
  const legend = [
    t('common.timeLegend'),
    grid.columns.some(({ times }) => times.includes(null)) && t('routes.grid.skippedStop'),
    hasNightTimes(grid) && t('routes.grid.nextDay'),
    t('routes.holidayNote'),
  ];
  return (
    <View style={[useScreenContentStyle(), styles.notes]}>
      {grid.footnotes.map(({ marker, note }) => (
        <View
          key={marker}
          accessible
          role="note"
          aria-label={`${t('routes.grid.note', { marker })}: ${formatSpokenNote(note)}`}
          style={styles.footnote}
        >
          <Badge tone="warning" label={marker} />
          <AppText variant="small" style={styles.footnoteText}>
            {formatNote(note)}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="onSurfaceMuted">
        {legend.filter(Boolean).join(' ')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  notes: { gap: spacing.md, paddingTop: spacing.lg },
  footnote: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  footnoteText: { flex: 1, paddingTop: 2 },
});
