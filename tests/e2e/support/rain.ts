import { rmSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Page } from '@playwright/test';
import { decode, encode } from 'fast-png';

import { RAIN_BANDS } from '@/core/radar/rain/palette';
import { MINUTE } from '@/core/time';
import { NO_DATA, UNITS_PER_MM } from '@/server/radar/grid/cells';
import { writeEvent } from '@/server/radar/readers/event-folder';

import { scratchFolder, spawnBackend } from '../../support/process';
import { radarReplies, type RadarScript, scanOfList } from '../../support/radar-replies';
import { PORTO } from '../../support/weather';

// The app's workspace is CommonJS, whose named exports Playwright can't import.
const load = createRequire(import.meta.url);
const { MAP_COLORS } = load('../../../mobile/theme/map');
const { rainColor } = load('../../../mobile/theme/rain');

export const SLOW = { timeout: 60_000 };

/** Far from any coast or name, so that the map shows only water and rain. */
export const AT_SEA = { ...PORTO, name: 'Buoy', lat: 0, lon: -140 };

export const DRY = -1;

const channels = (hex: string) => hex.match(/\w\w/g).map((part) => parseInt(part, 16));
const { water } = MAP_COLORS.light;
const COLORS = [water, ...RAIN_BANDS.map(({ rgba }) => rainColor(rgba, water))].map(channels);

/** The band of rain that a pixel over water shows. Undefined for a blend, or for anything else. */
export function bandOfColor(color: ArrayLike<number>) {
  const at = COLORS.findIndex((band) => band.every((part, at) => Math.abs(part - color[at]) < 4));
  return at < 0 ? undefined : at - 1;
}

/** The band of a readout such as "Dry" or "3.1 mm/h". */
export const bandOfText = (text: string) =>
  RAIN_BANDS.findLastIndex(({ from }) => parseFloat(text) >= from);

/** The map as it is drawn now. Gives the colour at a point of the page. */
export async function pictureOf(page: Page) {
  const { data, width, channels } = decode(await page.screenshot());
  return (x: number, y: number) =>
    data.subarray(channels * (Math.floor(y) * width + Math.floor(x)));
}

/** Waits until the map holds the frame that the timeline is at, and more besides. */
export async function mapSettled(page: Page) {
  await page.getByTestId('radar-time').waitFor(SLOW);
  let before: Buffer;
  for (let same = 0; same < 2;) {
    await page.waitForTimeout(400);
    const picture = await page.getByTestId('map-card').screenshot();
    const isBuffering = await page.getByLabel('Buffering').isVisible();
    same = !isBuffering && before?.equals(picture) ? same + 1 : 0;
    before = picture;
  }
}

const flatTile = (band: number) =>
  Buffer.from(encode({ width: 1, height: 1, data: Uint8Array.from(RAIN_BANDS[band].rgba) }));

/** Stands in for the backend's radar. The frame `step` scans after the latest is all of one band. */
export async function serveRadar(page: Page, script: RadarScript = {}) {
  const radar = {
    script,
    /** What a tapped spot has, if not the same. */
    spot: undefined as RadarScript,
    /** Runs before each reply, to delay it or to `'fail'` it. */
    hold: (_url: string): unknown => undefined,
  };
  const serve = (pattern: string, reply: (url: string) => object) =>
    page.route(pattern, async (route) => {
      const url = route.request().url();
      await ((await radar.hold(url)) === 'fail' ? route.abort() : route.fulfill(reply(url)));
    });
  await serve('**/radar/frames?*', () => ({ json: radarReplies(radar.script).list }));
  await serve('**/radar/point?*', (url) => ({
    json: radarReplies({ ...radar.script, ...radar.spot, scan: scanOfList(url) }).point,
  }));
  await serve('**/frame/**', (url) => ({ body: flatTile((stepOf(url) + 27) % RAIN_BANDS.length) }));
  return radar;
}

export const stepOf = (url: string) => Number(/frame\/(-?\d+)/.exec(url)?.[1]);

/** Runs `work` against a replay around the buoy: a rate, or null, by km east, km north and minute. */
export async function withReplay(
  rate: (east: number, north: number, minutes: number) => number | null,
  work: (url: string) => Promise<void>,
) {
  const [width, height, cellKm] = [300, 200, 2];
  const scans = [-15, -10, -5, 0].map((minutes) => ({
    time: Date.UTC(2020, 0) + minutes * MINUTE,
    cells: Uint16Array.from({ length: width * height }, (_, at) => {
      const [col, row] = [at % width, Math.floor(at / width)];
      const mmPerHour = rate(cellKm * (col - width / 2), cellKm * (height / 2 - row), minutes);
      return mmPerHour === null ? NO_DATA : Math.round(mmPerHour * UNITS_PER_MM);
    }),
  }));
  const folder = scratchFolder();
  const corners = { xMin: -3e5, xMax: 3e5, yMin: -2e5, yMax: 2e5 };
  const proj = `+proj=aeqd +lat_0=${AT_SEA.lat} +lon_0=${AT_SEA.lon} +units=m`;
  await writeEvent(folder, { width, height, corners, proj, stepMinutes: 5 }, scans);
  const replay = await spawnBackend('demo', { RADAR_REPLAY: folder });
  try {
    await work(replay.url);
  } finally {
    await replay.stop();
    rmSync(folder, { recursive: true });
  }
}

/** Learns from two taps where the map lies. Gives the point of the page for any coordinates. */
export async function calibrate(page: Page) {
  const read = async (x: number, y: number) => {
    const asked = page.waitForRequest('**/radar/point?*');
    await page.mouse.click(x, y);
    const { searchParams } = new URL((await asked).url());
    return { x, y, lat: Number(searchParams.get('lat')), lon: Number(searchParams.get('lon')) };
  };
  const [a, b] = [await read(30, 260), await read(300, 500)];
  return ({ lat, lon }) => [
    a.x + ((b.x - a.x) * (lon - a.lon)) / (b.lon - a.lon),
    a.y + ((b.y - a.y) * (lat - a.lat)) / (b.lat - a.lat),
  ];
}
