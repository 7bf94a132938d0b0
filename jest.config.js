const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'firebase',
  '@firebase',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
  '@exodus/bytes',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.*\\.local/'],
};

function createNodeProject(displayName, overrides) {
  return {
    ...sharedConfig,
    displayName,
    testEnvironment: 'node',
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns: ['/node_modules/(?!(expo/virtual|uuid|@exodus/bytes))'],
    ...overrides,
  };
}

function createNativeProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/device/**/*.test.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeMocks.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', {
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/services/device/',
        '<rootDir>/tests/(rules|integration|e2e)/',
      ],
    }),
    createNativeProject('ios'),
    createNativeProject('android'),
    createNodeProject('rules', { testMatch: ['<rootDir>/tests/rules/**/*.test.ts'] }),
    createNodeProject('integration', {
      testMatch: ['<rootDir>/tests/integration/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/integration/support/setUpRetries.ts'],
    }),
  ],
};
