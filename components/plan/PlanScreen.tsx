import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { usePlanForm, type NamedLocation } from '../../lib/plan-form/PlanFormProvider';
import { useSettings } from '../../lib/settings/useSettings';
import { spacing } from '../../lib/theme';
import { isSameLocation } from '../../lib/timetable/locationRef';
import type { Timetable } from '../../lib/timetable/timetable';
import { TimetableGate } from '../islands/TimetableGate';
import { TodayTripCard } from '../saved/TodayTripCard';
import { HeroScrollView, SectionLabel } from '../ui';
import { LocationOptionList } from './LocationOptionList';
import { OriginShortcuts } from './OriginShortcuts';
import { PlanFormCard } from './PlanFormCard';
import { HERO_OVERLAP, PlanHero } from './PlanHero';
import { RecentSearches } from './RecentSearches';
import { useLocationOptions } from './useLocationOptions';
import { usePlanActions } from './usePlanActions';

const SUGGESTION_COUNT = 8;

function PlanContent({ timetable }: { timetable: Timetable }) {
  const { t } = useTranslation();
  const { form } = usePlanForm();
  const actions = usePlanActions(timetable);
  const { options } = useLocationOptions('', SUGGESTION_COUNT);
  const suggestions = options.filter(
    ({ location }) =>
      ![form.origin, form.destination].some((field) => field && isSameLocation(field.ref, location.ref)),
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();

  function selectSuggestion(location: NamedLocation) {
    actions.applySuggestion(location);
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <HeroScrollView ref={scrollViewRef} hero={<PlanHero timetable={timetable} today={actions.now.date} />}>
      <View style={styles.content}>
        <PlanFormCard actions={actions} />
        <TodayTripCard />
        <OriginShortcuts timetable={actions.timetable} date={actions.schedule.date} />
        <RecentSearches timetable={timetable} onSelect={actions.repeatSearch} />
        <SectionLabel>{t('plan.suggestions')}</SectionLabel>
        <LocationOptionList options={suggestions} onSelect={selectSuggestion} />
      </View>
    </HeroScrollView>
  );
}

export function PlanScreen() {
  const { activeIslandId } = useSettings();
  if (activeIslandId === null) return null;
  return (
    <TimetableGate islandId={activeIslandId} isTab>
      {(timetable) => <PlanContent timetable={timetable} />}
    </TimetableGate>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    marginTop: -HERO_OVERLAP,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.xl,
  },
});
