const resolveReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveWorklets = require('react-native-worklets/jest/resolver.js');

/** Jest takes one resolver, and React Native and Worklets each require their own. */
module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveWorklets(innerRequest, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
