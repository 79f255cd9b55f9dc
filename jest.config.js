import { availableParallelism } from 'node:os';

import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// The phone is in another zone than Istanbul, so that a test fails if the app uses the phone's.
process.env.TZ = 'America/New_York';

const SCREEN_TESTS = '<rootDir>/apps/mobile/**/*.test.{ts,tsx}';
const ACCEPTANCE_TESTS = '<rootDir>/e2e/acceptance/acceptance.test.ts';
const SOURCE_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = 'react-native|@react-native|expo|@expo|standard-navigation|@rneui|@shopify/flash-list';
/** Files of those packages that Node runs as they are. */
const COMMONJS_PATTERNS = ['/node_modules/expo-router/build/.+\\.js$', '/node_modules/.+/lib/commonjs/.+\\.js$'];
// The profile is the one that Metro uses for Hermes. Reanimated's mock needs no compiled worklets.
const BABEL_PRESET = ['babel-preset-expo', { unstable_transformProfile: 'hermes-stable', reanimated: false }];
// Limits the memory use on a computer with many cores.
const MAX_WORKER_COUNT = 4;

function createProject(platform, { watchPlugins, ...preset }, testMatch) {
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  return {
    ...preset,
    displayName: platform,
    testMatch,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/e2e/acceptance'],
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [transformer, { ...babelOptions, presets: [BABEL_PRESET] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`,
      ...COMMONJS_PATTERNS,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      // Jest has no XMLHttpRequest, so requests go through axios's Node build.
      '^axios$': 'axios/dist/node/axios.cjs',
    },
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/native-mocks.ts', '<rootDir>/apps/mobile/test/setup.ts'],
  };
}

export default {
  projects: [
    createProject('ios', iosPreset, [SCREEN_TESTS, ACCEPTANCE_TESTS]),
    createProject('android', androidPreset, [ACCEPTANCE_TESTS]),
  ],
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // A worker retains part of each test file's modules.
  workerIdleMemoryLimit: '1GB',
  testSequencer: '<rootDir>/e2e/acceptance/test-sequencer.cjs',
  // The first test of a file also compiles the app.
  testTimeout: 120_000,
};
