import { ResultsScreen } from '../components/results/ResultsScreen';
import { NotFoundScreen } from '../components/ui';
import { resultsLinkSchema } from '../lib/navigation/linkSchemas';
import { useLinkParams } from '../lib/navigation/useLinkParams';

export default function ResultsRoute() {
  const link = useLinkParams(resultsLinkSchema);
  return link ? <ResultsScreen {...link} /> : <NotFoundScreen />;
}
