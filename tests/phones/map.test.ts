import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { describe, expect, test } from 'vitest';

import { UTRECHT } from '../support/weather';

import { type Platform, PLATFORMS } from './host/device';
import { PATIENCE } from './host/screen';
import { descendants, isMap, textOf } from './host/view';
import { stored, withDemo } from './support';

const launch = withDemo();

const isTile = (url: URL) => url.pathname.endsWith('.png');

async function openRadar(
  platform: Platform,
  intercept?: (url: URL) => Promise<Response> | Response,
) {
  const phone = launch({ platform, system: { storage: stored([UTRECHT]) } });
  const interceptTiles = (answer: typeof intercept) => {
    phone.system.intercept = (url) => (isTile(url) ? answer?.(url) : undefined);
  };
  interceptTiles(intercept);
  await phone.tap('Radar');
  await phone.byId('rain-map');
  const time = async () => textOf(await phone.byId('radar-time'));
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

  test('a partial render holds playback, and a frame that hangs is loaded anew', async () => {
    let release: () => void;
    const held = new Promise<void>((resolve) => (release = resolve));
    const phone = await openRadar(platform, (url) => held.then(() => fetch(url)));
    const asked = () => phone.system.requests.filter(isTile).map(String);
    await expect.poll(asked, PATIENCE).not.toEqual([]);
    const [first] = asked();
    const start = await phone.time();

    await phone.tap('Play');
    await expect.poll(() => asked().filter((url) => url === first), PATIENCE).toHaveLength(2);
    expect(await phone.time()).toBe(start);

    release();
    await expect.poll(phone.time, PATIENCE).toMatch('forecast');
  });

  test("failed tiles don't play as dry weather, and the rain returns by itself", async () => {
    const phone = await openRadar(platform, () => new Response(null, { status: 502 }));
    const start = await phone.time();
    await phone.tap('Play');
    await phone.text('Radar needs a connection');
    await sleep(1500);
    expect(await phone.time()).toBe(start);

    phone.interceptTiles(undefined);
    await phone.hasRain();
  });
});
