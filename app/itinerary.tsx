import { ItineraryGate } from '../components/itinerary/ItineraryGate';
import { ItineraryView } from '../components/itinerary/ItineraryView';
import { NotFoundScreen } from '../components/ui';
import { itineraryLinkSchema } from '../lib/navigation/linkSchemas';
import { useLinkParams } from '../lib/navigation/useLinkParams';

export default function ItineraryRoute() {
  const link = useLinkParams(itineraryLinkSchema);
  if (!link) return <NotFoundScreen />;
  return (
    <ItineraryGate {...link}>
      {(planned) => <ItineraryView {...planned} isReturn={link.isReturn} />}
    </ItineraryGate>
  );
}
