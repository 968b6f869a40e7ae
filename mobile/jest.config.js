const preset = require('@react-native/jest-preset/jest-preset');

// These ship JSX, Flow or ES modules.
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@noble',
  '@scure',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'standard-navigation',
];

const project = platform => ({
  ...preset,
  displayName: platform,
  rootDir: __dirname,
  haste: { ...preset.haste, defaultPlatform: platform },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/jest/**/*.test.{ts,tsx}'],
  transform: {
    ...preset.transform,
    '^.+\\.(m?js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
  },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
