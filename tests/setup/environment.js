const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const HOST_TIME_ZONE = process.env.TZ;

let canvasKitPromise;

/** A test sees a copy of `process.env`, so only its environment can change the time zone. */
function setProcessTimeZone(timeZone) {
  if (timeZone) process.env.TZ = timeZone;
  else delete process.env.TZ;
}

/** React Native's environment, plus the `CanvasKit` global that Skia's mock draws with and a settable time zone. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKitPromise ??= initializeCanvasKit());
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  async teardown() {
    setProcessTimeZone(HOST_TIME_ZONE);
    await super.teardown();
  }
};
