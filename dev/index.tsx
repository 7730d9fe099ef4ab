import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { loadCanvasKit } from './preview/loadCanvasKit';

function startApp(): void {
  // In a browser, Skia reads the CanvasKit global when its module is evaluated, so the app is required late.
  // A dynamic import would split the routes out of the phone's launch bundle.
  const { DevApp } = require('./DevApp') as typeof import('./DevApp');
  registerRootComponent(DevApp);
}

if (Platform.OS === 'web') {
  void loadCanvasKit().then(startApp);
} else {
  startApp();
}
