import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../lib/i18n/useFormatters';
import type { PlanResult } from '../../lib/planner/types';
import type { LocationRef } from '../../lib/timetable/locationRef';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';
import { Button, EmptyState } from '../ui';

interface NoStopNearbyStateProps {
  timetable: Timetable;
  location: LocationRef;
  result: Extract<PlanResult, { status: 'noStopNearby' }>;
  onSelectStop(stop: LocationRef): void;
}

export function NoStopNearbyState({ timetable, location, result, onSelectStop }: NoStopNearbyStateProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { endpoint, nearestStop, distanceMeters } = result;
  const { name, isPositionEstimated } = resolveLocation(timetable, location)!;
  const values = { name, stop: nearestStop.name, distance: formatDistance(distanceMeters) };
  const islandId = timetable.island.id;
  return (
    <EmptyState
      icon="trail-sign"
      islandId={islandId}
      title={t(isPositionEstimated ? 'results.noStop.approximateTitle' : 'results.noStop.title', values)}
      message={t(
        isPositionEstimated ? 'results.noStop.approximateMessage' : 'results.noStop.message',
        values,
      )}
    >
      <Button
        label={t(`results.noStop.${endpoint}`, values)}
        onPress={() => onSelectStop({ islandId, type: 'stop', id: nearestStop.id })}
      />
    </EmptyState>
  );
}
