const untranspiledPackages = [
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'expo',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  transform: {
    // Jest runs CommonJS, in which the import() of a lazy screen is unavailable.
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')}))`],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpUiLibraries.ts'],
  // The first render in a worker transpiles React Native when the cache is cold.
  testTimeout: 120_000,
};
