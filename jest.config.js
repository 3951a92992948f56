const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@legendapp',
  '@notifee',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'immer',
  'nativewind',
  'react-redux',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['app', 'components', 'context', 'store', 'utils'],
  testMatch: ['**/*.phone.test.jsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/app/testing/setup.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/app/testing/noStyles.js' },
  transformIgnorePatterns: [
    `node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`,
    'node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
};
