#!/usr/bin/env node
import { readFileSync } from 'node:fs';

import { program } from 'commander';

import { packagePath } from './paths';

const { name, version, description } = JSON.parse(
  readFileSync(packagePath('package.json'), 'utf8'),
);
program.name(name).version(version).description(description);

// Each verb loads its own code, so that none waits for the others' libraries.
program
  .command('serve')
  .description('serve the backend and the web app, with live Open-Meteo data')
  .action(async () => (await import('./serve')).serve({ demo: false }));

program
  .command('demo')
  .description('the same with invented weather, and no network')
  .action(async () => (await import('./serve')).serve({ demo: true }));

await program.parseAsync().catch((error: Error) => program.error(error.message));
