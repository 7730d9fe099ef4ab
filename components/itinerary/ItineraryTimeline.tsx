import { useRouter } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { preventNumberBreaks } from '../../lib/i18n/joinDetails';
import { useFormatters } from '../../lib/i18n/useFormatters';
import { createStopLink } from '../../lib/navigation/links';
import type { ItineraryDetail, LegDetail, Waypoint } from '../../lib/planner/types';
import { getRouteLineColor, spacing, useIsTextCramped, useTheme } from '../../lib/theme';
import type { ServiceDate } from '../../lib/timetable/calendar';
import { AppText, Card, Icon, RouteBadge, Touchable } from '../ui';
import { TimelinePoint, TimelineSegment, type RailStyle } from './TimelineRow';
import { TransferBox } from './TransferBox';

interface TimelineOptions {
  islandId: string;
  /** The date that a tapped stop opens on. */
  date: ServiceDate;
  areTimesHidden?: boolean;
}

interface StopPointProps extends TimelineOptions {
  waypoint: Waypoint;
  railAbove: RailStyle;
  railBelow: RailStyle;
  isMinor?: boolean;
}

function StopPoint({ waypoint, islandId, date, areTimesHidden, ...pointProps }: StopPointProps) {
  const router = useRouter();
  const { stopId, name } = waypoint;
  const nameText = <AppText variant={pointProps.isMinor ? 'small' : 'bodyStrong'}>{name}</AppText>;
  return (
    <TimelinePoint time={areTimesHidden ? null : waypoint} {...pointProps}>
      {stopId === null ? (
        nameText
      ) : (
        <Touchable
          role="link"
          label={name}
          onPress={() => router.push(createStopLink(islandId, stopId, date))}
          style={styles.stopLink}
        >
          {nameText}
        </Touchable>
      )}
    </TimelinePoint>
  );
}

interface LegSectionProps<Type> extends TimelineOptions {
  leg: Extract<LegDetail, { type: Type }>;
  rail: RailStyle;
}

function BusSection({ leg, rail, ...options }: LegSectionProps<'bus'>) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const isCramped = useIsTextCramped();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasTimes = !options.areTimesHidden;
  const durationMinutes = leg.to.minutes - leg.from.minutes;
  const stopCountText = t('common.stopCount', { count: leg.intermediateCalls.length + 1 });
  const canExpand = leg.intermediateCalls.length > 0;
  return (
    <>
      <TimelineSegment rail={rail} hasTimes={hasTimes}>
        {hasTimes && leg.from.timeSource === 'estimated' && (
          <AppText variant="caption" color="onSurfaceMuted" style={styles.boardingNote}>
            {t('itinerary.estimatedBoarding')}
          </AppText>
        )}
        <View>
          <View
            accessible
            role="group"
            aria-label={t('itinerary.share.bus', { route: leg.route.shortName, headsign: leg.headsign })}
            style={[styles.inlineRow, isCramped && styles.wrapped]}
          >
            <RouteBadge route={leg.route} />
            <AppText variant="small" color="onSurfaceMuted" style={styles.inlineText}>
              {t('common.headsign', { headsign: leg.headsign })}
            </AppText>
          </View>
          <Touchable
            label={hasTimes ? `${stopCountText}, ${formatSpokenDuration(durationMinutes)}` : stopCountText}
            aria-expanded={isExpanded}
            disabled={!canExpand}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.inlineRow}
          >
            <AppText variant="small" color={canExpand ? 'link' : 'onSurfaceMuted'} style={styles.inlineText}>
              {hasTimes
                ? `${stopCountText} · ${preventNumberBreaks(formatDuration(durationMinutes))}`
                : stopCountText}
            </AppText>
            {canExpand && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="link" />}
          </Touchable>
        </View>
      </TimelineSegment>
      {isExpanded &&
        leg.intermediateCalls.map((waypoint, callIndex) => (
          <StopPoint
            key={callIndex}
            waypoint={waypoint}
            railAbove={rail}
            railBelow={rail}
            isMinor
            {...options}
          />
        ))}
    </>
  );
}

function WalkSection({ leg, rail, areTimesHidden }: LegSectionProps<'walk'>) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatSpokenDuration } = useFormatters();
  const walkText = t('itinerary.walk', { distance: formatDistance(leg.distanceMeters) });
  const durationMinutes = leg.to.minutes - leg.from.minutes;
  return (
    <TimelineSegment rail={rail} hasTimes={!areTimesHidden}>
      <View style={[styles.inlineRow, styles.walk]}>
        <Icon name="walk" size={18} color="onSurfaceMuted" />
        <AppText
          variant="small"
          color="onSurfaceMuted"
          aria-label={`${walkText}, ${formatSpokenDuration(durationMinutes)}`}
          style={styles.inlineText}
        >
          {`${walkText} · ${preventNumberBreaks(formatDuration(durationMinutes))}`}
        </AppText>
      </View>
    </TimelineSegment>
  );
}

interface ItineraryTimelineProps extends TimelineOptions {
  detail: ItineraryDetail;
  /** Replaces the plain box of the transfer at `legIndex`. */
  renderTransfer?(legIndex: number): ReactNode;
}

export function ItineraryTimeline({ detail: { legs }, renderTransfer, ...options }: ItineraryTimelineProps) {
  const { colors } = useTheme();
  const rails = legs.map((leg): RailStyle =>
    leg.type === 'bus' ? { color: getRouteLineColor(leg.route.color, colors) } : 'dotted',
  );
  const lastLegIndex = legs.length - 1;
  return (
    <Card style={styles.card}>
      {legs.map((leg, legIndex) => {
        const rail = rails[legIndex];
        // After a walk, the transfer's stop is the boarding stop that the next row names.
        const hasStartPoint = !(leg.type === 'transfer' && legs[legIndex - 1].type === 'walk');
        return (
          <Fragment key={legIndex}>
            {hasStartPoint && (
              <StopPoint
                waypoint={leg.from}
                railAbove={rails[legIndex - 1] ?? null}
                railBelow={rail}
                {...options}
              />
            )}
            {leg.type === 'bus' && <BusSection leg={leg} rail={rail} {...options} />}
            {leg.type === 'walk' && <WalkSection leg={leg} rail={rail} {...options} />}
            {leg.type === 'transfer' && (
              <TimelineSegment rail={rail} hasTimes={!options.areTimesHidden}>
                {renderTransfer?.(legIndex) ?? (
                  <TransferBox
                    waitMinutes={options.areTimesHidden ? null : leg.to.minutes - leg.from.minutes}
                  />
                )}
              </TimelineSegment>
            )}
          </Fragment>
        );
      })}
      <StopPoint
        waypoint={legs[lastLegIndex].to}
        railAbove={rails[lastLegIndex]}
        railBelow={null}
        {...options}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  stopLink: { justifyContent: 'center', paddingVertical: spacing.sm },
  boardingNote: { marginTop: -spacing.sm, pointerEvents: 'none' },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  inlineText: { flexShrink: 1 },
  walk: { paddingVertical: spacing.sm },
});
