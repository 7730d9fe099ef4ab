import { createItineraryMapLink } from '../../lib/navigation/links';
import { planTrip, type PlanQuery } from '../../lib/planner';
import type { Dataset } from '../../lib/timetable/datasetSchema';
import { createTimetable } from '../../lib/timetable/timetable';
import { TEST_DATE } from './testClock';

/** Returns the map URL of the first itinerary after 08:00 between two places of `dataset`. */
export function getItineraryMapUrl(
  dataset: Dataset,
  originPlaceId: string,
  destinationPlaceId: string,
): string {
  const islandId = dataset.island.id;
  const query: PlanQuery = {
    origin: { islandId, type: 'place', id: originPlaceId },
    destination: { islandId, type: 'place', id: destinationPlaceId },
    date: TEST_DATE,
    timeMinutes: 8 * 60,
    mode: 'departAfter',
  };
  const [itinerary] = planTrip(createTimetable(dataset), query).itineraries;
  const { params } = createItineraryMapLink(query, itinerary.id) as { params: Record<string, string> };
  return `/map?${new URLSearchParams(params)}`;
}
