import { DayTripsScreen } from '../components/day-trips/DayTripsScreen';
import { NotFoundScreen } from '../components/ui';
import { dayTripsLinkSchema } from '../lib/navigation/linkSchemas';
import { useLinkParams } from '../lib/navigation/useLinkParams';

export default function DayTripsRoute() {
  const link = useLinkParams(dayTripsLinkSchema);
  return link ? <DayTripsScreen {...link} /> : <NotFoundScreen />;
}
