/** Bundles the command and each `*.worker.ts` into `dist/server`, leaving packages outside. */

import { build } from 'esbuild';

await build({
  entryPoints: ['server/cli.ts', 'server/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'error',
});
