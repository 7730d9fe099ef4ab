const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Jest accepts one resolver, so this chains the two that react-native-worklets and React Native require. */
module.exports = function resolveModule(request, options) {
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNative(innerRequest, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
};
