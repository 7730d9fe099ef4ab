import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { createDayTripsLink, createSearchLink, createStopLink } from '../../lib/navigation/links';
import { usePlanForm } from '../../lib/plan-form/PlanFormProvider';
import { findNearestStopIndex } from '../../lib/planner/endpoints';
import type { ServiceDate } from '../../lib/timetable/calendar';
import { resolveLocation } from '../../lib/timetable/resolveLocation';
import type { Timetable } from '../../lib/timetable/timetable';
import { ListRow, RowGroup } from '../ui';

/** What can be looked up from the form's origin alone. `timetable` is that of the origin's island. */
export function OriginShortcuts({ timetable, date }: { timetable: Timetable; date: ServiceDate }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { origin } = usePlanForm().form;
  const location = origin && resolveLocation(timetable, origin.ref);
  const stop = location?.stopIndexes.length
    ? timetable.stops[findNearestStopIndex(timetable, location, location.stopIndexes)]
    : null;
  return (
    <RowGroup>
      <ListRow
        icon="sunny"
        title={t('dayTrips.title')}
        subtitle={origin ? t('plan.dayTripsFrom', { origin: origin.name }) : t('plan.dayTripsHint')}
        onPress={() =>
          router.push(
            origin
              ? createDayTripsLink(origin.ref, date)
              : createSearchLink({ field: 'dayTripOrigin', date }),
          )
        }
      />
      {stop && (
        <ListRow
          icon="bus"
          title={t('plan.departures')}
          subtitle={t('plan.departuresFrom', { stop: stop.name })}
          onPress={() => router.push(createStopLink(stop.islandId, stop.id, date))}
        />
      )}
    </RowGroup>
  );
}
