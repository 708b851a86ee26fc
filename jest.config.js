const esModulePackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'p-timeout',
  'react-error-boundary',
];

module.exports = {
  preset: 'jest-expo',
  resolver: '<rootDir>/test/setup/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/setup.js'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `/node_modules/(?!(${esModulePackages.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
