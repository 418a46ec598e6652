import { homedir } from 'node:os';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { readSettings } from '@/server/settings';

it.each([
  ['ALERT_CALLS_PER_DAY', '25.000', 25_000],
  ['ALERT_CALLS_PER_DAY', '1e6', 1_000_000],
  ['PORT', ' "8081"\r', 8081],
  ['PORT', '', 8080],
  ['DATA_DIR', '~/x', `${homedir()}/x`],
  ['DATA_DIR', '~', homedir()],
  ['DATA_DIR', "'/srv/my weather'", '/srv/my weather'],
  ['RADAR_REPLAY', '~/storm', `${homedir()}/storm`],
  ['OPEN_METEO_URL', 'http://localhost:9/meteo/', 'http://localhost:9/meteo'],
  ['OPEN_METEO_URL', 'http://localhost:9/v1/forecast', 'http://localhost:9'],
  ['GEOCODING_URL', 'http://me:p%2Fw@localhost:9/v1', 'http://me:p%2Fw@localhost:9'],
  ['RADAR_FEEDS', '/a, "/my b",', ['/a', '/my b']],
  ['RADAR_FEEDS', '/a;/b;\n/c', ['/a', '/b', '/c']],
  ['RADAR_FEEDS', 'http://me:a;b@x/ http://y/', ['http://me:a;b@x/', 'http://y/']],
  ['RADAR_MODEL_POINTS', '440', 440],
])('reads %s=%j as it was meant', (name, text, meant) => {
  expect(readSettings({ [name]: text })[name]).toEqual(meant);
});

it('reads a number however a country groups its digits', () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE');
  fc.assert(
    fc.property(fc.nat(1e9), locale, (calls, country) => {
      const env = { PROXY_CALLS_PER_DAY: calls.toLocaleString(country) };
      expect(readSettings(env).PROXY_CALLS_PER_DAY).toBe(calls);
    }),
  );
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['ALERT_CALLS_PER_DAY', '2.5'],
  ['ALERT_CALLS_PER_DAY', '25k'],
  ['ALERT_CALLS_PER_DAY', '1,000.000'],
  ['DATA_DIR', '$HOME/x'],
  ['DATA_DIR', '~other/x'],
  ['RADAR_MODEL_POINTS', '441'],
  ['RADAR_MODEL_CALLS_PER_DAY', '99'],
  ['RADAR_REPLAY', 'http://me:secret@localhost/radar'],
  ['RADAR_REPLAY', 'me:secret@localhost/radar'],
  ['DATABASE_URL', 'mysql://me:secret@localhost/weather'],
  ['PUBLIC_URL', 'http://me:secret@localhost'],
  ['FCM_URL', 'http://me:secret@localhost'],
  ['OPEN_METEO_URL', 'me:secret@localhost'],
  ['OPEN_METEO_URL', 'http://me:12/secret@localhost'],
  ['OPEN_METEO_URL', 'http://me:12#secret@localhost'],
  ['OPEN_METEO_URL', 'http://localhost/?apikey=secret'],
])('refuses %s=%s in one line that names it, and keeps its secrets', (name, text) => {
  const oneDiscreetLine = new RegExp(`^(?!.*secret).*${name}.*\\.$`);
  expect(() => readSettings({ [name]: text })).toThrow(oneDiscreetLine);
});

it('lets a map have any size while the model is off', () => {
  const env = { RADAR_MODEL_POINTS: '900', RADAR_MODEL_CALLS_PER_DAY: '0' };
  expect(readSettings(env).RADAR_MODEL_POINTS).toBe(900);
});
