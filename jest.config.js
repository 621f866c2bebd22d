module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['./test/setup.js'],
  fakeTimers: { enableGlobally: true },
  testTimeout: 60_000,
  transform: {
    '\\.(ttf|otf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|jotai|uuid|react-error-boundary))',
  ],
};
