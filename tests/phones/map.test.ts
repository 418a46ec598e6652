import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';
import { Compression, PMTiles } from 'pmtiles';
import { describe, expect, test } from 'vitest';

import { UTRECHT } from '../support/weather';

import { type Platform, PLATFORMS } from './host/device';
import { archiveOf } from './host/native/map';
import { PATIENCE } from './host/screen';
import { descendants, isMap, textOf } from './host/view';
import { stored, withDemo } from './support';

const launch = withDemo();

const isTile = (url: URL) => url.pathname.endsWith('.png');

async function openRadar(
  platform: Platform,
  intercept?: (url: URL) => Promise<Response> | Response,
  system = {},
) {
  const phone = launch({ platform, system: { storage: stored([UTRECHT]), ...system } });
  const interceptTiles = (answer: typeof intercept) => {
    phone.system.intercept = (url) => (isTile(url) ? answer?.(url) : undefined);
  };
  interceptTiles(intercept);
  await phone.tap('Radar');
  await phone.byId('rain-map');
  const time = async () => /\d\d:\d\d/.exec(textOf(await phone.byId('radar-time')))[0];
  const hasRain = () => expect.poll(() => phone.map.shown().picture, PATIENCE).toBeDefined();
  return { ...phone, interceptTiles, time, hasRain };
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test('the map is given a valid style, with files that it can open', async () => {
    const phone = await openRadar(platform);
    await phone.hasRain();
    const map = phone.views().find(isMap);
    const style = JSON.parse(map.props.mapStyle);
    expect(validateStyleMin(style)).toEqual([]);
    // Android keeps a drag from the page only when this is passed.
    expect(map.props.dragPan).toBe(true);

    // An address in the app's own assets crashes MapLibre on Android.
    const [, archive] = /^pmtiles:\/\/(file:\/\/\/.+\.pmtiles)$/.exec(style.sources.base.url);
    const fonts = style.layers.flatMap(({ layout }) => layout?.['text-font'] ?? []);
    const files = [
      archive,
      ...fonts.map((font) => style.glyphs.replace('{fontstack}', font).replace('{range}', '0-255')),
      ...['.json', '.png', '@2x.json', '@2x.png'].map((ending) => style.sprite + ending),
    ];
    expect(files.filter((file) => !existsSync(new URL(file)))).toEqual([]);

    const anchors = descendants([map]).flatMap(({ props }) => props.beforeId ?? []);
    expect(anchors).not.toEqual([]);
    expect(style.layers.map(({ id }) => id)).toEqual(expect.arrayContaining(anchors));
  });

  test('the archive is copied out once, and its towns need no sort key', async () => {
    const phone = await openRadar(platform);
    await phone.hasRain();
    const map = phone.views().find(isMap);
    expect(phone.system.assetRequests.filter((type) => type === 'pmtiles')).toHaveLength(1);
    expect(map.props.mapStyle).not.toContain('symbol-sort-key');

    const { buffer } = new Uint8Array(readFileSync(archiveOf(map)));
    const archive = new PMTiles({
      getKey: () => platform,
      getBytes: async (offset, length) => ({ data: buffer.slice(offset, offset + length) }),
    });
    expect(buffer.byteLength).toBeLessThanOrEqual(20e6);
    expect((await archive.getHeader()).internalCompression).toBe(Compression.None);
    for (const zoom of [3, 5, 7]) {
      const { data } = await archive.getZxy(zoom, 65 >> (7 - zoom), 42 >> (7 - zoom));
      const { towns } = new VectorTile(new PbfReader(data)).layers;
      const sizes = Array.from(
        { length: towns.length },
        (_, at) => towns.feature(at).properties.people,
      );
      expect(new Set(sizes).size).toBeGreaterThan(1);
      expect(sizes).toEqual(sizes.toSorted((a, b) => b - a));
    }
  });

  test('a base map that fails is said to, is logged, and comes back by itself', async () => {
    const phone = await openRadar(platform);
    await phone.hasRain();
    const file = archiveOf(phone.views().find(isMap));
    const header = readFileSync(file).subarray(0, 127);
    writeFileSync(file, header.fill(Compression.Gzip, 97, 98));
    phone.map.reload();
    await phone.text("The map can't be shown here");
    expect(phone.warnings.filter((line) => line.includes('base map'))).toEqual([
      expect.stringContaining('incorrect header check'),
    ]);

    // The system clears the cache, so the next try copies the archive out again.
    rmSync(file);
    await phone.hasRain();
    expect(phone.views().map(textOf).join()).not.toContain("can't be shown");
  });

  test('on mobile data, a frame stays until the next one is drawn', async () => {
    const phone = await openRadar(platform, undefined, { isOnMobileData: true });
    await phone.hasRain();
    await phone.tap('Play');
    const seen = new Set();
    await expect.poll(() => seen.add(phone.map.shown().address).size, PATIENCE).toBeGreaterThan(3);
    expect(phone.map.blinks()).toBe(0);
  });

  test('a partial render holds playback, and a frame that hangs is loaded anew', async () => {
    let release: () => void;
    const held = new Promise<void>((resolve) => (release = resolve));
    const phone = await openRadar(platform, (url) => held.then(() => fetch(url)));
    const asked = () => phone.system.requests.filter(isTile).map(String);
    await expect.poll(asked, PATIENCE).not.toEqual([]);
    const [first] = asked();

    await phone.tap('Play');
    const start = await phone.time();
    await expect.poll(() => asked().filter((url) => url === first), PATIENCE).toHaveLength(2);
    expect(await phone.time()).toBe(start);

    release();
    await expect.poll(phone.time, PATIENCE).not.toBe(start);
  });

  test("failed tiles don't play as dry weather, and the rain returns by itself", async () => {
    const phone = await openRadar(platform, () => new Response(null, { status: 502 }));
    await phone.byId('radar-time');
    await phone.tap('Play');
    const start = await phone.time();
    await phone.text('Radar needs a connection');
    const asked = () => phone.system.requests.filter(isTile).length;
    const before = asked();
    await expect.poll(asked, PATIENCE).toBeGreaterThan(before);
    expect(await phone.time()).toBe(start);

    phone.interceptTiles(undefined);
    await phone.hasRain();
  });
});
