import { useLocalSearchParams } from 'expo-router';

import { RouteDetailScreen } from '../../../components/routes/RouteDetailScreen';
import { NotFoundScreen } from '../../../components/ui';
import { routeLinkSchema } from '../../../lib/navigation/linkSchemas';

export default function RouteDetailRoute() {
  const link = routeLinkSchema.safeParse(useLocalSearchParams());
  return link.success ? <RouteDetailScreen {...link.data} /> : <NotFoundScreen />;
}
