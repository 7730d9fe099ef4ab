import { RouteDetailScreen } from '../../../components/routes/RouteDetailScreen';
import { useResetOnIslandChange } from '../../../components/routes/useResetOnIslandChange';
import { NotFoundScreen } from '../../../components/ui';
import { routeLinkSchema } from '../../../lib/navigation/linkSchemas';
import { useLinkParams } from '../../../lib/navigation/useLinkParams';

export default function RouteDetailRoute() {
  useResetOnIslandChange();
  const link = useLinkParams(routeLinkSchema);
  return link ? <RouteDetailScreen {...link} /> : <NotFoundScreen />;
}
