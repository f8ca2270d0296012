const sharedOptions = {
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/build/'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  testEnvironmentOptions: { globalsCleanup: 'off' },
};

/** Rules, storage, server and scripts: every `*.test.ts`, in Node. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  transformIgnorePatterns: ['/node_modules/(?!make-plural|ky/)'],
  transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }] },
};

/** Components: every `*.test.tsx`, once with each phone preset. */
const phoneProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setupComponentTests.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|tamagui|@tamagui|@gorhom|@reduxjs|react-redux|immer|make-plural))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
}));

// By default Jest leaves one core idle, which halves the speed of a two-core machine.
module.exports = { maxWorkers: '100%', testTimeout: 60_000, projects: [nodeProject, ...phoneProjects] };
