import { existsSync } from 'node:fs';
import path from 'node:path';

function packageFolder(folder: string): string {
  return existsSync(path.join(folder, 'package.json'))
    ? folder
    : packageFolder(path.dirname(folder));
}

/** The same folder whether this runs from source, from `dist/` or as an installed package. */
const ROOT = packageFolder(import.meta.dirname);

export function packagePath(...parts: string[]): string {
  return path.join(ROOT, ...parts);
}

/** The built form of `<name>.worker.ts`. */
export function workerFile(name: string): string {
  return packagePath('dist', 'server', `${name}.worker.js`);
}
