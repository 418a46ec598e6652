import { writeFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { NO_RADAR_RGBA, RAIN_BANDS } from '@/core/radar/rain/palette';
import { HOUR } from '@/core/time';
import { CODE_OF, rateOfCode } from '@/server/radar/frames/codes';
import { storeScan } from '@/server/radar/frames/image';
import { unpackCells } from '@/server/radar/frames/raster';
import { coarserGrid, createGrid } from '@/server/radar/grid/geometry';
import { squareAround } from '@/server/radar/sources/region';

import { NOON, startBackend, tempFolder } from './support/backend';
import { area, type Rain } from './support/files';
import { CLEAR, legendColour, tileAt } from './support/tiles';

const HOLLAND = area();

async function show(rain: Rain, where = HOLLAND, env = {}) {
  const folder = tempFolder();
  writeFileSync(path.join(folder, 'scan'), where.file(NOON, rain));
  const backend = await startBackend({ RADAR_REPLAY: folder, ...env });
  const list = await backend.frames();
  return { ...backend, list, frame: list.past[0].path };
}

const range = (length: number) => Array.from({ length }, (_, index) => index);

describe('tiles', () => {
  it("show each cell in the legend's colour for the rate that the point route gives", async () => {
    const rates = RAIN_BANDS.flatMap(({ from }) => [from - 0.1, from]).concat(11.5, 400);
    const rain = (col: number, row: number) => (row === 50 && col % 3 ? 0 : (rates[col / 3] ?? 0));
    const { frame, list, colourAt, point } = await show(rain);
    for (const [index, rate] of rates.entries()) {
      const spot = HOLLAND.spot(3 * index, 50);
      const [{ mmPerHour }] = (await point(spot)).series;
      expect(mmPerHour).toBeCloseTo(rate);
      expect(await colourAt(frame, spot, list.source.maxZoom)).toEqual(legendColour(mmPerHour));
    }
  });

  it('pass through the colours between two cells when zoomed in', async () => {
    const { frame, tile } = await show((col) => (col < 100 ? 0.2 : 20));
    const { top, ...address } = tileAt(HOLLAND.spot(99.5, 100), 12);
    const pixel = await tile(frame, address);
    const colours = new Set(range(256).map((left) => String(pixel(left, top))));
    expect(colours.size).toBe(RAIN_BANDS.filter(({ from }) => from <= 20).length);
  });

  it("draw a slanting edge as a line, not as the grid's stairs", async () => {
    // Radars report in steps, as here, so blending alone would trace every cell.
    const { frame, tile } = await show((col, row) => (col - 100 > (row - 100) / 2 ? 1.4 : 0.7));
    const pixel = await tile(frame, tileAt(HOLLAND.spot(100, 100), 11));
    const edge = range(256)
      .map((top) =>
        range(256).findIndex((left) => String(pixel(left, top)) === String(legendColour(1.4))),
      )
      .filter((left) => left > 0);
    const bends = edge.slice(16).map((left, top) => Math.abs(left - 2 * edge[top + 8] + edge[top]));
    expect(edge.length).toBeGreaterThan(100);
    expect(Math.max(...bends)).toBeLessThanOrEqual(3);
  });

  it('keep one intense cell at every zoom', async () => {
    const { frame, tile } = await show((col, row) => (col === 77 && row === 131 ? 40 : 0));
    for (const zoom of range(10)) {
      const pixel = await tile(frame, tileAt(HOLLAND.spot(77, 131), zoom));
      const colours = new Set(range(256 * 256).map((at) => String(pixel(at % 256, at >> 8))));
      expect(colours, `zoom ${zoom}`).toContain(String(legendColour(40)));
    }
  });

  it('run on across their edges and across 180°', async () => {
    const fiji = area(-16, 179);
    const { frame, tile, list, frames } = await show((_, row) => row / 10, fiji);
    const { z, y } = tileAt(fiji.spot(100, 80), 9);
    const [west, east] = [await tile(frame, { z, x: 511, y }), await tile(frame, { z, x: 0, y })];
    const edge = range(256).map((top) => west(255, top));
    expect(new Set(edge.map(String)).size).toBeGreaterThan(1);
    expect(range(256).map((top) => east(0, top))).toEqual(edge);
    expect(list.source.bounds.map(Math.round)).toEqual([179, -18, 181, -16]);
    expect((await frames({ lat: -16.8, lon: -179.99 })).past).toEqual(list.past);
  });

  it('hatch missing data and the world beyond with the same stripes, and leave dry clear', async () => {
    const { frame, tile } = await show((col) => (col < 100 ? null : 0));
    const stripesAt = async (spot) => {
      const pixel = await tile(frame, tileAt(spot, 11));
      return range(256).map((left) => pixel(left, 9));
    };
    const missing = await stripesAt(HOLLAND.spot(50, 100));
    expect(new Set(missing.map(String))).toEqual(new Set([CLEAR, NO_RADAR_RGBA].map(String)));
    expect(await stripesAt({ lat: -52, lon: -175 })).toEqual(missing);
    expect(await stripesAt(HOLLAND.spot(150, 100))).toEqual(Array(256).fill(CLEAR));
  });

  it('have paths that follow their content, to be cached for good', async () => {
    const PUBLIC_URL = 'https://cdn.example';
    const [first, same, other] = [
      await show(() => 1, HOLLAND, { PUBLIC_URL }),
      await show(() => 1),
      await show(() => 5),
    ];
    expect([first.list.host, same.list.host]).toEqual([PUBLIC_URL, 'http://localhost:80']);
    expect(first.frame).toBe(same.frame);
    expect(first.frame).not.toBe(other.frame);
    const { headers } = await first.get(`${first.frame}/0/0/0.png`);
    expect(headers['content-type']).toBe('image/png');
    expect(headers['cache-control']).toContain('immutable');
  });
});

it('says that a frame is gone in a way that no map takes for an empty tile', async () => {
  const { frame, clock, get, list } = await show(() => 1);
  expect((await get(`${frame}/7/65/42.png`)).statusCode).toBe(200);
  clock.now += 3 * HOUR;
  const { statusCode, headers } = await get(`${frame}/7/65/42.png`);
  expect(statusCode).toBe(410);
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'cache-control': 'no-store',
  });
  expect((await get(`/radar/point?lat=52&lon=5&list=${list.id}`)).statusCode).toBe(410);
});

it('answers bad coordinates with 400 and unknown paths with 404', async () => {
  const { frame, get } = await show(() => 1);
  const cases = [
    ...['2/4/0', '2/0/-1', '23/0/0', '1.5/0/0', 'a/b/c'].map((zxy) => [`${frame}/${zxy}.png`, 400]),
    ...[
      'lat=91&lon=0',
      'lat=0&lon=181',
      'lat=&lon=',
      'lat=1',
      'lat=NaN&lon=0',
      'lat=1&lat=2&lon=0',
    ].flatMap((query) => [
      [`/radar/frames?${query}`, 400],
      [`/radar/point?${query}`, 400],
    ]),
    ['/radar/point', 400],
    ['/radar/point?lat=1&lon=1&list=../x', 400],
    ['/radar/frames?only=rain', 400],
    ['/radar/tiles/unknown/0/0/0.png', 404],
  ];
  for (const [url, status] of cases) {
    const reply = await get(url);
    expect([url, reply.statusCode, reply.json()]).toEqual([
      url,
      status,
      { message: expect.any(String) },
    ]);
  }
});

describe('storage', () => {
  it('gives a scan back exactly, whatever its size', () => {
    const size = fc.integer({ min: 1, max: 300 });
    const runs = fc.array(fc.tuple(fc.nat(65_535), fc.nat(90_000)), { maxLength: 8 });
    fc.assert(
      fc.property(size, size, runs, (width, height, runs) => {
        const cells = new Uint16Array(width * height);
        for (const [value, from] of runs) cells.fill(value, from % cells.length);
        const back = unpackCells(storeScan(0, cells, { width, height }).exact);
        return Buffer.from(back.buffer).equals(Buffer.from(cells.buffer));
      }),
    );
  });

  it('gives back every other cell of a scan, on a grid that lies where the first does', () => {
    const grid = createGrid(squareAround({ lat: 52, lon: 5 }, 201, 201));
    const cells = Uint16Array.from(range(201 * 201));
    const thinned = unpackCells(storeScan(0, cells, grid).exact, 2);
    const coarse = coarserGrid(grid, 2);
    for (const position of [
      { col: 0.5, row: 0.5 },
      { col: 130.5, row: 200.5 },
      { col: 200.5, row: 64.5 },
    ]) {
      const { col, row } = coarse.cellAt(grid.coordinatesAt(position));
      expect(thinned[row * coarse.width + col]).toBe(
        Math.floor(position.row) * 201 + Math.floor(position.col),
      );
    }
  });

  it('keeps every coded rate in its colour, and within 4% or 0.01 mm/h', () => {
    const strays = range(65_535)
      .slice(5)
      .filter((units) => {
        const [rate, coded] = [units / 100, rateOfCode(CODE_OF[units])];
        const isNear = Math.abs(coded - rate) <= Math.max(0.0101, rate * 0.04);
        return !isNear || legendColour(coded) !== legendColour(rate);
      });
    expect(strays).toEqual([]);
  });
});
