import { availableParallelism } from 'node:os';

/** Packages that ship only source or ES modules. */
const UNBUILT = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@backpackapp-io',
  '@mapbox',
  '@maplibre',
  'pbf',
  'standard-navigation',
  'phosphor-react-native',
  'd3-',
  'internmap',
  'p-queue',
  'p-timeout',
];

export default {
  // On a cold cache, a file's first test also compiles the whole app.
  testTimeout: 300_000,
  // Never in Jest's own process, where a timer left by the app could keep it from ending.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: 'mobile',
    roots: ['<rootDir>/../tests/screens'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/../tests/screens/support/native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/../tests/screens/support/lifecycle.ts'],
    // The router's test library resets the clock, which would drop faked microtasks.
    fakeTimers: { doNotFake: ['queueMicrotask', 'nextTick'] },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNBUILT.join('|')})`],
    moduleNameMapper: {
      '\\.(bin|pbf|pmtiles)$': '<rootDir>/../tests/screens/support/asset.ts',
      // As Metro resolves it. The compiled copy has lost its worklets.
      'handler/ReanimatedSwipeable$':
        '<rootDir>/../node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
      '^@/(.*)$': ['<rootDir>/$1', '<rootDir>/../$1'],
    },
  })),
};
