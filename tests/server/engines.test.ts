import semver from 'semver';
import { expect, test } from 'vitest';

import lockfile from '../../package-lock.json';
import manifest from '../../package.json';

test('every locked package supports the oldest Node that we do', () => {
  const oldest = semver.minVersion(manifest.engines.node);
  const tooNew = Object.entries(lockfile.packages)
    .filter(([, { engines }]) => !semver.satisfies(oldest, engines?.node ?? '*'))
    .map(([folder, { engines }]) => `${folder} needs ${engines.node}`);
  expect(tooNew).toEqual([]);
});
