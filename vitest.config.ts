import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: [
      { find: /^@\/(?=state|theme|ui)/, replacement: `${import.meta.dirname}/mobile/` },
      { find: '@', replacement: import.meta.dirname },
    ],
  },
  test: {
    setupFiles: ['tests/support/seed.ts', 'tests/support/take-turns.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'node', include: ['tests/{core,theme,server}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'phones', include: ['tests/phones/*.test.ts'], testTimeout: 120_000 },
      },
    ],
  },
});
