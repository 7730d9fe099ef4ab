import { useLocalSearchParams } from 'expo-router';

import { StopScreen } from '../components/stop/StopScreen';
import { NotFoundScreen } from '../components/ui';
import { stopLinkSchema } from '../lib/navigation/linkSchemas';

export default function StopRoute() {
  const link = stopLinkSchema.safeParse(useLocalSearchParams());
  return link.success ? <StopScreen {...link.data} /> : <NotFoundScreen />;
}
