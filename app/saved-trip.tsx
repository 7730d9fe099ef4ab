import { SavedTripScreen } from '../components/saved/SavedTripScreen';
import { NotFoundScreen } from '../components/ui';
import { savedTripLinkSchema } from '../lib/navigation/linkSchemas';
import { useLinkParams } from '../lib/navigation/useLinkParams';

export default function SavedTripRoute() {
  const link = useLinkParams(savedTripLinkSchema);
  return link ? <SavedTripScreen {...link} /> : <NotFoundScreen />;
}
