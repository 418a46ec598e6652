import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: [
      { find: /^@\/(?=core|server)/, replacement: `${import.meta.dirname}/` },
      { find: '@', replacement: `${import.meta.dirname}/mobile` },
    ],
  },
  test: {
    include: ['tests/{core,theme,server}/**/*.test.ts'],
    setupFiles: 'tests/support/seed.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
