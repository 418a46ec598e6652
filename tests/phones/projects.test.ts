import { execFile, execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { expo } from '../../scripts/expo';
import { filesUnder } from '../../scripts/files';
import { bundleFile } from '../../scripts/phone-bundles';
import { scratchFolder } from '../support/process';

import { PLATFORMS } from './host/device';

const LARGEST_BYTECODE = { ios: 6.6e6, android: 6.8e6 };
const LARGEST_FIRST_LOAD = 975e3;

const COMPILERS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const scratch = scratchFolder();
afterAll(() => rmSync(scratch, { recursive: true }));

function expectSize(file: string, limit: number) {
  const { size } = statSync(file);
  console.log(`${path.basename(file)}: ${size} bytes`);
  expect(size).toBeLessThanOrEqual(limit);
}

// Hermes' compiler isn't built for Arm Linux.
test.skipIf(process.platform === 'linux' && process.arch === 'arm64').each(PLATFORMS)(
  'Hermes compiles the %s bundle, within its size',
  async (platform) => {
    const bytecode = path.join(scratch, `${platform}.hbc`);
    const compiler = `node_modules/hermes-compiler/hermesc/${COMPILERS[process.platform]}`;
    const options = ['-w', '-O', '-emit-binary', '-out', bytecode];
    await promisify(execFile)(compiler, [...options, bundleFile(platform)]);
    expectSize(bytecode, LARGEST_BYTECODE[platform]);
  },
  600_000,
);

test("the web twin's first load is within its size", () => {
  const entry = filesUnder('dist/web').filter((file) => /\/(entry|index)-\w+\.js\.gz$/.test(file));
  expect(entry).not.toEqual([]);
  for (const file of entry) expectSize(file, LARGEST_FIRST_LOAD);
});

test("builds for different backends don't share Metro's cache", () => {
  const cacheFor = (EXPO_PUBLIC_BACKEND_URL: string) =>
    execFileSync(process.execPath, ['-p', "require('./mobile/metro.config').cacheVersion"], {
      env: { ...process.env, EXPO_PUBLIC_BACKEND_URL },
      encoding: 'utf8',
    });
  expect(cacheFor('https://one.test')).not.toBe(cacheFor('https://two.test'));
});

describe('the generated native projects', () => {
  const read = (file: string) => readFileSync(path.join(scratch, file), 'utf8');
  const found = (file: string, pattern: RegExp) =>
    [...read(file).matchAll(pattern)].map(([, name]) => name).sort();
  const PLIST = 'ios/WeatherForecastAlerts/Info.plist';
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

  // On a copy, as generating would replace a developer's own projects.
  beforeAll(() => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(path.join('mobile', name), path.join(scratch, name), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(scratch, 'node_modules'), 'junction');
    expo(['prebuild', '--no-install'], scratch);
  });

  test('leave our own files as they are', () => {
    for (const name of ['app.json', 'package.json']) {
      expect(read(name)).toBe(readFileSync(path.join('mobile', name), 'utf8'));
    }
  });

  test('use scenes, without which iOS 27 stops an app at launch', () => {
    expect(read(PLIST)).toContain('UIApplicationSceneManifest');
  });

  test('ask only for the permissions in use', () => {
    expect(found(MANIFEST, /permission\.(\w+)"\s*\/>/g)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
    // The development client's local network is taken out again by a step of a release build.
    expect(found(PLIST, /NS(\w+)UsageDescription/g)).toEqual([
      'LocalNetwork',
      'LocationWhenInUse',
      'Motion',
    ]);
    expect(read('ios/WeatherForecastAlerts.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys',
    );
  });

  test("take out the permissions that the secure store's biometric library would add", () => {
    expect(found(MANIFEST, /permission\.(\w+)" tools:node="remove"/g)).toEqual(
      expect.arrayContaining(['USE_BIOMETRIC', 'USE_FINGERPRINT']),
    );
  });

  test('answer what the App Store asks of an upload', () => {
    expect(read(PLIST)).toMatch(/ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
    // expo-location links Core Motion, whether or not it is used.
    expect(read(PLIST)).toMatch(/NSMotionUsageDescription<\/key>\s*<string>This app never/);
    expect(read(PLIST)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test.each(['fullBackupContent', 'dataExtractionRules'])(
    "back up everything but the secrets, by Android's %s",
    (attribute) => {
      const [name] = found(MANIFEST, new RegExp(`android:${attribute}="@xml/(\\w+)"`, 'g'));
      const rules = `android/app/src/main/res/xml/${name}.xml`;
      expect(found(rules, /<exclude domain="sharedpref" path="(.+?)"/g)).toContain(
        'SecureStore.xml',
      );
      // One such rule would leave out all that it doesn't name.
      expect(read(rules)).not.toContain('<include');
    },
  );
});
