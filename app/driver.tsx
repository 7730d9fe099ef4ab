import { DriverCardScreen } from '../components/itinerary/DriverCardScreen';
import { ItineraryGate } from '../components/itinerary/ItineraryGate';
import { NotFoundScreen } from '../components/ui';
import { driverCardLinkSchema } from '../lib/navigation/linkSchemas';
import { useLinkParams } from '../lib/navigation/useLinkParams';

export default function DriverCardRoute() {
  const link = useLinkParams(driverCardLinkSchema);
  if (!link) return <NotFoundScreen />;
  return (
    <ItineraryGate {...link}>
      {(planned) => <DriverCardScreen {...planned} legIndex={link.legIndex} />}
    </ItineraryGate>
  );
}
