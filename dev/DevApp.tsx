import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../components/App';
import type { AppDependencies } from '../lib/dependencies/appDependencies';
import { deviceDependencies } from '../lib/dependencies/deviceDependencies';
import { createFakeBilling } from './billing/fakeBilling';
import { getServerUrls } from './ports';
import { followPageFontScale } from './preview/fontScale';
import { createIndexedDbFileStorage } from './preview/indexedDbFileStorage';
import { previewClock } from './preview/previewClock';
import { PreviewDateTimePicker } from './preview/PreviewDateTimePicker';
import { createFakeTileSource } from './tiles/fakeTileSource';

function createDevDependencies(appUrl: string): AppDependencies {
  const { datasetServerUrl, fakeServerUrl } = getServerUrls(appUrl);
  return {
    ...deviceDependencies,
    datasetServerUrl,
    billing: createFakeBilling(fakeServerUrl),
    tileSource: createFakeTileSource(fakeServerUrl),
  };
}

function setUpPreview(): AppDependencies {
  followPageFontScale();
  return {
    ...createDevDependencies(window.location.origin),
    fileStorage: createIndexedDbFileStorage(),
    clock: previewClock,
    DateTimePicker: PreviewDateTimePicker,
  };
}

const dependencies =
  Platform.OS === 'web' ? setUpPreview() : createDevDependencies(`http://${Constants.expoConfig?.hostUri}`);

export function DevApp() {
  return <App dependencies={dependencies} />;
}
