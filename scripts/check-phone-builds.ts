/** Exports both phone bundles, generates both native projects, and checks sizes and permissions. */

import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expo } from './expo';
import { filesUnder } from './files';

const LARGEST_BUNDLE = 5.5e6;
const LARGEST_FIRST_LOAD = 900e3;
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'VIBRATE',
];

function checkSize(file: string, limit: number): void {
  const { size } = statSync(file);
  console.log(`${file}: ${size} bytes`);
  assert.ok(size <= limit, `${file} is over ${limit} bytes`);
}

function matches(file: string, pattern: RegExp): (string | undefined)[] {
  return [...readFileSync(file, 'utf8').matchAll(pattern)].map((match) => match[1]).sort();
}

// Hermes' compiler doesn't run on Arm Linux.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  path.resolve('dist/phones'),
  ...bytecode,
]);
for (const file of filesUnder('dist')) {
  if (file.endsWith('.hbc')) checkSize(file, LARGEST_BUNDLE);
  if (/\/web\/(entry|index)-\w+\.js\.gz$/.test(file)) checkSize(file, LARGEST_FIRST_LOAD);
}

// On a copy, because generating the projects edits package.json.
const copy = mkdtempSync(path.join(tmpdir(), 'weather-prebuild-'));
try {
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(path.join('mobile', name), path.join(copy, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
  expo(['prebuild', '--no-install'], copy);

  const manifest = `${copy}/android/app/src/main/AndroidManifest.xml`;
  assert.deepEqual(matches(manifest, /permission\.(\w+)"\s*\/>/g), ANDROID_PERMISSIONS);
  const plist = `${copy}/ios/WeatherForecastAlerts/Info.plist`;
  assert.deepEqual(matches(plist, /NS(\w+)UsageDescription/g), ['LocationWhenInUse']);
  console.log('Both native projects ask only for the permissions in use.');
} finally {
  rmSync(copy, { recursive: true });
}
