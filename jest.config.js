const expoPreset = require('jest-expo/jest-preset');

// Name prefixes of the packages that publish ES modules or untranspiled React Native code.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@gorhom',
  '@hugeicons/react-native',
  '@react-navigation',
  '@rnmapbox',
  '@sentry',
  '@shopify/flash-list',
  'kdbush',
  'p-limit',
  'p-timeout',
  'react-error-boundary',
  'standard-navigation',
  'supercluster',
  'yocto-queue',
];
const [, ...untransformedBabelPlugins] = expoPreset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/dev/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    ...untransformedBabelPlugins,
  ],
  clearMocks: true,
  // A suite's first render loads React Native's lazy modules, which exceeds 5 s on a cold cache.
  testTimeout: 30_000,
};
