import { ExpoRoot } from 'expo-router';

import { DependenciesContext, type AppDependencies } from '../lib/dependencies/appDependencies';

const routeContext = require.context('../app', true, /\.tsx$/);

export function App({ dependencies }: { dependencies: AppDependencies }) {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </DependenciesContext>
  );
}
