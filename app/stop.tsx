import { StopScreen } from '../components/stop/StopScreen';
import { NotFoundScreen } from '../components/ui';
import { stopLinkSchema } from '../lib/navigation/linkSchemas';
import { useLinkParams } from '../lib/navigation/useLinkParams';

export default function StopRoute() {
  const link = useLinkParams(stopLinkSchema);
  return link ? <StopScreen {...link} /> : <NotFoundScreen />;
}
