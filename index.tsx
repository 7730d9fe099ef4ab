import { registerRootComponent } from 'expo';

import { App } from './components/App';
import { createStoreBilling } from './lib/billing/storeBilling';
import type { AppDependencies } from './lib/dependencies/appDependencies';
import { parseDatasetServerUrl } from './lib/dependencies/datasetServerUrl';
import { deviceDependencies } from './lib/dependencies/deviceDependencies';
import { createHttpTileSource } from './lib/map/httpTileSource';

const dependencies: AppDependencies = {
  ...deviceDependencies,
  datasetServerUrl: parseDatasetServerUrl(process.env.EXPO_PUBLIC_DATASET_SERVER_URL),
  billing: createStoreBilling(process.env.EXPO_PUBLIC_PASS_PRODUCT_ID),
  tileSource: createHttpTileSource({
    urlTemplate: process.env.EXPO_PUBLIC_TILE_URL_TEMPLATE,
    attribution: process.env.EXPO_PUBLIC_TILE_ATTRIBUTION,
  }),
};

registerRootComponent(() => <App dependencies={dependencies} />);
