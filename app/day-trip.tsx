import { DayTripScreen } from '../components/day-trips/DayTripScreen';
import { NotFoundScreen } from '../components/ui';
import { dayTripLinkSchema } from '../lib/navigation/linkSchemas';
import { useLinkParams } from '../lib/navigation/useLinkParams';

export default function DayTripRoute() {
  const link = useLinkParams(dayTripLinkSchema);
  return link ? <DayTripScreen {...link} /> : <NotFoundScreen />;
}
