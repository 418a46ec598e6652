import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['tests/{core,theme,server,scripts}/**/*.test.ts'],
    globalSetup: 'tests/support/build-workers.ts',
    setupFiles: 'tests/support/seed.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
