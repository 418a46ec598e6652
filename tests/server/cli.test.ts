import { spawnSync } from 'node:child_process';

import { expect, test } from 'vitest';

import { version } from '../../package.json';
import { CLI } from '../support/process';

const run = (args: string[], env = {}) =>
  spawnSync(process.execPath, [CLI, ...args], { env, encoding: 'utf8' });

test('it tells its version and its verbs', () => {
  expect(run(['--version']).stdout).toBe(`${version}\n`);
  expect(run(['--help']).stdout).toMatch(/serve[^]*demo[^]*nowcast[^]*inspect/);
});

test.each([
  [['demo'], { PORT: 'eighty' }, 'PORT'],
  [['inspect', 'absent.hdf'], {}, 'absent.hdf'],
  [['inspect', 'absent.hdf', '--at', '52.1'], {}, 'LAT,LON'],
  [['inspect', 'absent.hdf', '--at', '-33.9,-70.6'], {}, 'absent.hdf'],
  [['nowcast', 'absent', '--out', 'absent', '--minutes', '0'], {}, 'minutes'],
])('%j with %j stops with one line that names the cause', (args, env, cause) => {
  const { status, stdout, stderr } = run(args, env);
  expect([status, stdout, stderr.trim().split('\n')]).toEqual([
    1,
    '',
    [expect.stringContaining(cause)],
  ]);
});
