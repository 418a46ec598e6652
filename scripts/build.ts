/** Builds the named targets, each only if what it is made from has changed. */

import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { filesUnder } from './files';

interface Target {
  inputs: string[];
  outputs: string[];
  build: () => Promise<void>;
}

const SHARED_INPUTS = ['package-lock.json', 'scripts'];

const TARGETS: Record<string, Target> = {
  server: {
    inputs: ['server', 'core'],
    outputs: ['dist/server'],
    build: async () => (await import('./build-server')).buildServer(),
  },
  assets: {
    inputs: ['theme/colors.ts'],
    outputs: ['assets/generated', 'public/generated', 'dist/demo-cities.tsv'],
    build: async () => (await import('./build-assets')).buildAssets(),
  },
  web: {
    inputs: [
      'index.ts',
      'app',
      'ui',
      'state',
      'core',
      'theme',
      'public',
      'app.json',
      'metro.config.cjs',
    ],
    outputs: ['dist/web'],
    build: async () => (await import('./build-web')).buildWeb(),
  },
};

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

for (const name of process.argv.slice(2)) {
  const target = TARGETS[name];
  if (!target) throw new Error(`No target ${name}. Choose from ${Object.keys(TARGETS)}.`);
  const stampFile = `dist/stamps/${name}`;
  const stamp = fingerprint([...SHARED_INPUTS, ...target.inputs]);
  const complete = [stampFile, ...target.outputs].every(existsSync);
  if (complete && readFileSync(stampFile, 'utf8') === stamp) continue;

  console.error(`Building ${name}…`);
  for (const old of [stampFile, ...target.outputs]) rmSync(old, { recursive: true, force: true });
  mkdirSync('dist/stamps', { recursive: true });
  await target.build();
  writeFileSync(stampFile, stamp);
}
