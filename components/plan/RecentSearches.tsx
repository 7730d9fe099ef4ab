import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NamedLocation } from '../../lib/plan-form/PlanFormProvider';
import { useRecentSearches } from '../../lib/saved-items';
import { spacing } from '../../lib/theme';
import { formatLocationKey } from '../../lib/timetable/locationRef';
import type { Timetable } from '../../lib/timetable/timetable';
import { Button, ListRow, RowGroup, SectionLabel } from '../ui';

const MAX_VISIBLE_SEARCH_COUNT = 3;

interface RecentSearchesProps {
  timetable: Timetable;
  onSelect(origin: NamedLocation, destination: NamedLocation): void;
}

export function RecentSearches({ timetable, onSelect }: RecentSearchesProps) {
  const { t } = useTranslation();
  const { recentSearches, clearRecentSearches } = useRecentSearches(timetable);
  if (recentSearches.length === 0) return null;
  return (
    <View>
      <View style={styles.header}>
        <SectionLabel>{t('plan.recent')}</SectionLabel>
        <Button
          variant="link"
          isCompact
          label={t('plan.clearRecent')}
          accessibilityLabel={t('plan.clearRecentLabel')}
          onPress={() => void clearRecentSearches()}
          style={styles.clear}
        />
      </View>
      <RowGroup>
        {recentSearches.slice(0, MAX_VISIBLE_SEARCH_COUNT).map(({ origin, destination }) => (
          <ListRow
            key={`${formatLocationKey(origin.ref)} ${formatLocationKey(destination.ref)}`}
            icon="time"
            iconTone="neutral"
            title={t('common.fromTo', { origin: origin.name, destination: destination.name })}
            onPress={() => onSelect(origin, destination)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  clear: { paddingHorizontal: spacing.xs },
});
