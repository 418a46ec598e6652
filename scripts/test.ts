/** `npm test [-- FILE… OPTION…]`: hands each test file to the runner that can load it. */

import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { filesUnder } from './files';

const RUNNERS = [
  {
    command: ['vitest/vitest.mjs', 'run', '--project=node'],
    tests: /^tests\/(core|theme|server)\/.*\.test\.ts$/,
  },
  { command: ['jest/bin/jest.js'], tests: /^tests\/screens\/.*\.test\.tsx?$/ },
];

const args = process.argv.slice(2);
const firstOption = args.findIndex((arg) => arg.startsWith('-'));
const options = firstOption < 0 ? [] : args.splice(firstOption);
const filters = args.map((arg) => path.relative('.', arg).replaceAll(path.sep, '/'));

const runs = RUNNERS.map(({ command, tests }) => ({
  command,
  files: filesUnder('tests').filter((file) => tests.test(file)),
}));
const unmatched = filters.filter((filter) =>
  runs.every(({ files }) => !files.some((file) => file.includes(filter))),
);
if (unmatched.length > 0) {
  console.error(`No unit or screen test matches ${unmatched.join(', ')}.`);
  process.exit(1);
}

for (const { command, files } of runs) {
  const chosen = files.filter((file) => filters.some((filter) => file.includes(filter)));
  if (filters.length > 0 && chosen.length === 0) continue;
  const [script, ...verb] = command;
  const { status } = spawnSync(
    process.execPath,
    [`node_modules/${script}`, ...verb, ...chosen, ...options],
    { stdio: 'inherit' },
  );
  if (status !== 0) process.exitCode = 1;
}
