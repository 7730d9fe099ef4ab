import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeItinerary } from '../../lib/planner';
import { getRouteLineColor, spacing, useTheme } from '../../lib/theme';
import {
  AppText,
  Card,
  HeroCloseButton,
  HeroScrollView,
  NotFoundScreen,
  RouteBadge,
  SampleNotice,
  SectionLabel,
  useScreenContentStyle,
} from '../ui';
import type { PlannedItinerary } from './ItineraryGate';
import { TimelinePoint } from './TimelineRow';

// The driver reads these, so they are Portuguese in every language of the app.
const REQUEST_TEXT = 'Olá! Queria sair nesta paragem, por favor:';
const REMINDER_TEXT = 'Pode avisar-me quando chegarmos?';

const PRECEDING_STOP_COUNT = 3;
/** Names with a longer word are set smaller, so that no word breaks on a narrow phone. */
const MAX_LARGE_WORD_LENGTH = 11;

export function DriverCardScreen({
  timetable,
  query,
  itinerary,
  legIndex,
}: PlannedItinerary & { legIndex: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const contentStyle = useScreenContentStyle();
  const leg = describeItinerary(timetable, query, itinerary).legs[legIndex];
  if (leg?.type !== 'bus') return <NotFoundScreen />;

  const rail = { color: getRouteLineColor(leg.route.color, colors) };
  const precedingCalls = [leg.from, ...leg.intermediateCalls].slice(-PRECEDING_STOP_COUNT);
  const hasLongWord = leg.to.name.split(' ').some((word) => word.length > MAX_LARGE_WORD_LENGTH);

  const hero = (
    <View style={styles.hero}>
      <View style={styles.topRow}>
        <RouteBadge route={leg.route} isLarge />
        <HeroCloseButton />
      </View>
      <AppText variant="headline" color="onHeroMuted" accessibilityLanguage="pt-PT">
        {REQUEST_TEXT}
      </AppText>
      <AppText
        role="heading"
        variant={hasLongWord ? 'display' : 'poster'}
        color="onHero"
        accessibilityLanguage="pt-PT"
      >
        {leg.to.name}
      </AppText>
      <AppText variant="headline" color="heroAccent" accessibilityLanguage="pt-PT">
        {REMINDER_TEXT}
      </AppText>
    </View>
  );

  return (
    <HeroScrollView hero={hero}>
      <View style={[contentStyle, styles.content]}>
        <AppText variant="small" color="onSurfaceMuted">
          {t('itinerary.driver.translation')}
        </AppText>
        <SampleNotice provenance={timetable.provenance} />
        <SectionLabel>{t('itinerary.driver.previousStops')}</SectionLabel>
        <Card style={styles.stops}>
          {precedingCalls.map((call, callIndex) => (
            <TimelinePoint
              key={callIndex}
              time={call}
              railAbove={callIndex === 0 ? null : rail}
              railBelow={rail}
              isMinor
            >
              <AppText>{call.name}</AppText>
            </TimelinePoint>
          ))}
          <TimelinePoint time={leg.to} railAbove={rail} railBelow={null}>
            <AppText variant="bodyStrong">{leg.to.name}</AppText>
          </TimelinePoint>
        </Card>
      </View>
    </HeroScrollView>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl + spacing.sm,
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xl,
  },
  content: { gap: spacing.md, paddingTop: spacing.lg },
  stops: { paddingVertical: spacing.sm, paddingLeft: spacing.sm },
});
