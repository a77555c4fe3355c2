// These packages publish ES modules, Flow or JSX, which Jest cannot run untransformed.
const TRANSFORMED_PACKAGES = [
  '[^/]*react-native',
  '@maplibre/maplibre-react-native',
  '@datadog/mobile-react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'country-to-currency',
  'nanoevents',
  'nanoid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  globalSetup: './test/support/global-setup.js',
  globalTeardown: './test/support/global-teardown.js',
  setupFilesAfterEnv: ['./test/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  maxWorkers: 2,
  testTimeout: 120_000,
};
