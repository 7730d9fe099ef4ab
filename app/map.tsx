import { useLocalSearchParams } from 'expo-router';

import { MapScreen } from '../components/map/MapScreen';
import { NotFoundScreen } from '../components/ui';
import { mapLinkSchema } from '../lib/navigation/linkSchemas';

export default function MapRoute() {
  const link = mapLinkSchema.safeParse(useLocalSearchParams());
  // A link can replace the parameters of the open map. The key gives the new subject its own camera and selection.
  return link.success ? <MapScreen key={JSON.stringify(link.data)} link={link.data} /> : <NotFoundScreen />;
}
