import { LocationSearchScreen } from '../components/plan/LocationSearchScreen';
import { NotFoundScreen } from '../components/ui';
import { searchLinkSchema } from '../lib/navigation/linkSchemas';
import { useLinkParams } from '../lib/navigation/useLinkParams';

export default function SearchRoute() {
  const link = useLinkParams(searchLinkSchema);
  return link ? <LocationSearchScreen target={link} /> : <NotFoundScreen />;
}
