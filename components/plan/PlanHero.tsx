import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../lib/theme';
import type { ServiceDate } from '../../lib/timetable/calendar';
import type { Timetable } from '../../lib/timetable/timetable';
import { IslandPill } from '../islands/IslandPill';
import { AppText, Icon, SampleNotice, ValidityNotice } from '../ui';
import { NetworkArtwork } from './NetworkArtwork';

/** How far the form card reaches into the hero. */
export const HERO_OVERLAP = 40;

const ARTWORK_HEIGHT = 136;
const TITLE_WIDTH = 162;

export function PlanHero({ timetable, today }: { timetable: Timetable; today: ServiceDate }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  // Titles grow by at most a quarter.
  const artworkWidth = width - TITLE_WIDTH * Math.min(fontScale, 1.25) - spacing.sm;
  return (
    <View style={styles.hero}>
      <View style={styles.topRow}>
        <IslandPill isOnHero />
        <View style={styles.offlineNote}>
          <Icon name="checkmark-circle" size={16} color="heroSuccess" />
          <AppText variant="captionStrong" color="heroSuccess">
            {t('plan.worksOffline')}
          </AppText>
        </View>
      </View>
      <View style={styles.titleRow}>
        <View aria-hidden style={styles.artwork}>
          <NetworkArtwork timetable={timetable} width={artworkWidth} height={ARTWORK_HEIGHT} />
        </View>
        <AppText role="heading" variant="display" color="onHero">
          {t('plan.title')}
        </AppText>
      </View>
      <View style={styles.notices}>
        <ValidityNotice validity={timetable.island} today={today} />
        <SampleNotice provenance={timetable.provenance} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.sm, paddingBottom: HERO_OVERLAP + spacing.sm },
  notices: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
  },
  offlineNote: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titleRow: {
    minHeight: ARTWORK_HEIGHT,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.md,
  },
  artwork: { position: 'absolute', right: spacing.sm, bottom: spacing.xs, pointerEvents: 'none' },
});
