/** Exports both release bundles as the JavaScript that Hermes' compiler is given. */

import path from 'node:path';

import { expo } from './expo';
import { BUILT_IN_BACKEND, PHONE_EXPORT } from './phone-bundles';

process.env.EXPO_PUBLIC_BACKEND_URL = BUILT_IN_BACKEND;
expo([
  'export',
  '--platform=ios',
  '--platform=android',
  '--no-bytecode',
  '--no-minify',
  `--output-dir=${path.resolve(PHONE_EXPORT)}`,
]);
