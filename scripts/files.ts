import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

/** The file itself, or every file in the folder, sorted. */
export function filesUnder(start: string): string[] {
  if (!statSync(start).isDirectory()) return [start];
  return readdirSync(start)
    .sort()
    .flatMap((name) => filesUnder(path.posix.join(start, name)));
}

export function write(file: string, content: string | Uint8Array): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

export function readPackageFile(file: string): Buffer {
  return readFileSync(path.join('node_modules', file));
}

/** For packages without types. */
export function loadPackage<Exports>(name: string): Exports {
  return require(name) as Exports;
}
