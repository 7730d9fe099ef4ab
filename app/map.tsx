import { MapScreen } from '../components/map/MapScreen';
import { NotFoundScreen } from '../components/ui';
import { mapLinkSchema } from '../lib/navigation/linkSchemas';
import { useLinkParams } from '../lib/navigation/useLinkParams';

export default function MapRoute() {
  const link = useLinkParams(mapLinkSchema);
  // A link can replace the parameters of the open map. The key gives the new subject its own camera and selection.
  return link ? <MapScreen key={JSON.stringify(link)} link={link} /> : <NotFoundScreen />;
}
