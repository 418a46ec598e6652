// Installs the locked packages unless they are all there. Plain JavaScript, as it runs before them.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

/** @type {(file: string) => any} */
const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** @type {Record<string, { version?: string, link?: true, optional?: true, peer?: true }>} */
const locked = readJson('package-lock.json').packages;

const isInstalled = Object.entries(locked).every(([folder, wanted]) => {
  if (!folder.includes('node_modules') || wanted.optional || wanted.peer) return true;
  const manifest = `${folder}/package.json`;
  return existsSync(manifest) && (wanted.link || readJson(manifest).version === wanted.version);
});

if (!isInstalled) {
  // In two steps, because our own `prepare` would build more than the caller may need.
  // Progress goes to stderr, so that a command's output can be piped.
  for (const step of ['ci --include=dev --ignore-scripts', 'rebuild']) {
    execSync(`npm ${step} --loglevel=error`, { stdio: ['ignore', 2, 2] });
  }
}
