const os = require('node:os');

const { TIME_ZONE } = require('./test/support/timeZone');

process.env.TZ = TIME_ZONE;

const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'immer',
  'react-redux',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.js'],
    testMatch: ['**/*.test.js', `**/*.test.${platform}.js`],
    testPathIgnorePatterns: ['<rootDir>/test/integration/'],
  };
}

module.exports = {
  // With a cold cache, a file's first test also pays for compiling React Native.
  testTimeout: 120_000,
  // Jest's default leaves a core idle, which is half of a small CI machine.
  maxWorkers: Math.min(os.availableParallelism(), 4),
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      // Plain Node, for tests that open real connections or run real processes.
      ...sharedOptions,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.js'],
    },
  ],
};
