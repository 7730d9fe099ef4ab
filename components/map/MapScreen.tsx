import { useMemo } from 'react';

import { resolveMapContent, type MapContent, type NetworkSubject } from '../../lib/map/mapContent';
import type { MapSubject } from '../../lib/navigation/linkSchemas';
import { describeItinerary } from '../../lib/planner';
import { useSettings } from '../../lib/settings/useSettings';
import type { Timetable } from '../../lib/timetable/timetable';
import { TimetableGate } from '../islands/TimetableGate';
import { ItineraryGate, type PlannedItinerary } from '../itinerary/ItineraryGate';
import { NotFoundScreen } from '../ui';
import { FullMap } from './FullMap';
import { LockedMap } from './LockedMap';

/** The only component that mounts `FullMap`, so that no link can open it without the pass. */
function PassGate(props: { timetable: Timetable; content: MapContent }) {
  return useSettings().passOwned ? <FullMap {...props} /> : <LockedMap {...props} />;
}

function ItineraryMap({ timetable, query, itinerary }: PlannedItinerary) {
  const content = useMemo(
    (): MapContent => ({
      subject: 'itinerary',
      detail: describeItinerary(timetable, query, itinerary),
      date: query.date,
    }),
    [itinerary, query, timetable],
  );
  return <PassGate timetable={timetable} content={content} />;
}

function NetworkMap({ timetable, link }: { timetable: Timetable; link: NetworkSubject }) {
  const content = useMemo(() => resolveMapContent(timetable, link), [link, timetable]);
  return content ? <PassGate timetable={timetable} content={content} /> : <NotFoundScreen />;
}

export function MapScreen({ link }: { link: MapSubject }) {
  if (link.subject === 'itinerary') {
    return (
      <ItineraryGate query={link.query} itineraryId={link.itineraryId}>
        {(planned) => <ItineraryMap {...planned} />}
      </ItineraryGate>
    );
  }
  return (
    <TimetableGate islandId={link.islandId}>
      {(timetable) => <NetworkMap timetable={timetable} link={link} />}
    </TimetableGate>
  );
}
