import { useLocalSearchParams } from 'expo-router';

import { LocationSearchScreen } from '../components/plan/LocationSearchScreen';
import { NotFoundScreen } from '../components/ui';
import { searchLinkSchema } from '../lib/navigation/linkSchemas';

export default function SearchRoute() {
  const link = searchLinkSchema.safeParse(useLocalSearchParams());
  return link.success ? <LocationSearchScreen target={link.data} /> : <NotFoundScreen />;
}
