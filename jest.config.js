// The phone under test is in Texas, whatever the host's zone.
process.env.TZ = 'America/Chicago';

const untranspiledPackages = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify/flash-list',
  'immer',
  'kdbush',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'dev', 'scripts'],
  setupFilesAfterEnv: ['./dev/testing/setUpJest.js'],
  testTimeout: 60000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
};
