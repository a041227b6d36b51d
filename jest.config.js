// These packages publish untranspiled sources or ES modules only.
const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@fortawesome/react-native-fontawesome',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  // With a cold cache, the first screen test also transpiles React Native.
  testTimeout: 120_000,
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
};
