import { formatServiceTime } from '../../lib/timetable/clockTime';
import type { Dataset } from '../../lib/timetable/datasetSchema';
import { buildDataset } from './datasetBuilder';

/** Weekday route "1" from "Stop 1" to "Stop 80": 60 trips, every 15 minutes from 06:00, a minute per stop. */
export function buildLargeGridDataset(): Dataset {
  const trips = Array.from({ length: 60 }, (_, tripIndex) => ({
    calls: Array.from(
      { length: 80 },
      (_, stopIndex) => `Stop ${stopIndex + 1} ${formatServiceTime(360 + tripIndex * 15 + stopIndex)}`,
    ),
  }));
  return buildDataset({ trips });
}

/** Weekday route "1", whose trip moves from 10:00 to 10:30 on 1 February 2027. */
export function buildTwoPeriodDataset(): Dataset {
  return buildDataset({
    routes: [{ id: '1', longName: 'Madalena - Lajes' }],
    services: [
      { id: 'old', endDate: '2027-01-31' },
      { id: 'new', startDate: '2027-02-01' },
    ],
    trips: [
      { serviceId: 'old', calls: ['Madalena 10:00', 'Lajes 11:00'] },
      { serviceId: 'new', calls: ['Madalena 10:30', 'Lajes 11:30'] },
    ],
  });
}
