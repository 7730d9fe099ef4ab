import { useLocalSearchParams } from 'expo-router';

import { SavedTripScreen } from '../components/saved/SavedTripScreen';
import { NotFoundScreen } from '../components/ui';
import { savedTripLinkSchema } from '../lib/navigation/linkSchemas';

export default function SavedTripRoute() {
  const link = savedTripLinkSchema.safeParse(useLocalSearchParams());
  return link.success ? <SavedTripScreen {...link.data} /> : <NotFoundScreen />;
}
