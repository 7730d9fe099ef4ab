import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../lib/i18n/useFormatters';
import type { PlanQuery, PlanResult } from '../../lib/planner/types';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';
import { Button, EmptyState } from '../ui';

interface NoStopNearbyStateProps {
  timetable: Timetable;
  query: PlanQuery;
  result: Extract<PlanResult, { status: 'noStopNearby' }>;
  onChangeQuery(changes: Partial<PlanQuery>): void;
}

export function NoStopNearbyState({ timetable, query, result, onChangeQuery }: NoStopNearbyStateProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { endpoint, nearestStop, distanceMeters } = result;
  const { name, isPositionEstimated } = resolveLocation(timetable, query[endpoint])!;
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
        onPress={() => onChangeQuery({ [endpoint]: { islandId, type: 'stop', id: nearestStop.id } })}
      />
    </EmptyState>
  );
}
