import { VectorTile } from '@mapbox/vector-tile';
import fc from 'fast-check';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';
import { describe, expect, test } from 'vitest';

import { distanceKm, wrapLongitude } from '@/core/geo';
import { tilesAround, townsInTile } from '@/core/town-tiles';

import { packArchive } from '../../scripts/basemap/archive';
import { rankTowns } from '../../scripts/basemap/ranks';
import { cutTiles } from '../../scripts/basemap/tiles';

function open(tiles) {
  const { buffer } = new Uint8Array(packArchive(tiles, { name: 'Test' }));
  return new PMTiles({
    getKey: () => 'test',
    getBytes: async (offset, length) => ({ data: buffer.slice(offset, offset + length) }),
  });
}

const town = (name, lat, lon, population, more = {}) => ({
  name,
  ascii: name,
  region: 'Region',
  country: 'Country',
  zone: 'Etc/UTC',
  isDistrict: false,
  lat,
  lon,
  population,
  ...more,
});

async function townsAround(archive, spot) {
  const read = async (tile) =>
    townsInTile((await archive.getZxy(7, tile.x, tile.y))?.data ?? new ArrayBuffer(0), tile);
  return (await Promise.all(tilesAround(spot).map(read))).flat();
}

test("the format's own reader finds every tile: in runs, repeated, and across directories", async () => {
  const content = (x, y) => (x < 20 ? 'sea' : (x + y) % 7 === 0 ? undefined : `${(x * y) % 999}`);
  const all = Array.from({ length: 64 * 64 }, (_, n) => ({ z: 6, x: n % 64, y: n >> 6 }));
  const archive = open(
    all
      .filter(({ x, y }) => content(x, y))
      .map((tile) => ({ ...tile, data: Buffer.from(content(tile.x, tile.y)) })),
  );

  for (const { z, x, y } of all) {
    const tile = await archive.getZxy(z, x, y);
    expect(tile && Buffer.from(tile.data).toString()).toBe(content(x, y));
  }
  expect(await archive.getMetadata()).toEqual({ name: 'Test' });
  expect(await archive.getHeader()).toMatchObject({
    minZoom: 0,
    maxZoom: 7,
    minLon: -180,
    maxLat: 85.05,
    numTileContents: new Set(all.map(({ x, y }) => content(x, y)).filter(Boolean)).size,
  });
});

test('a town is found from anywhere within 30 km, across tiles and 180°, and where it lies', async () => {
  const spots = fc.sample(
    fc.record({
      lat: fc.integer({ min: -7800, max: 7800 }),
      lon: fc.integer({ min: -18e3, max: 18e3 }),
    }),
    150,
  );
  const towns = [
    ...spots.map(({ lat, lon }, n) => town(`Town ${n}`, lat / 100, lon / 100, 1000)),
    town('East', -16.8, 179.9999, 1000),
    town('West', -16.9, -179.98, 1000),
  ];
  const archive = open(cutTiles({}, rankTowns(towns)));

  for (const [n, { name, lat, lon }] of towns.entries()) {
    const [north, east] = [Math.cos(n), Math.sin(n) / Math.cos((lat * Math.PI) / 180)];
    const from = { lat: lat + 0.26 * north, lon: wrapLongitude(lon + 0.26 * east) };
    const found = (await townsAround(archive, from)).find((each) => each.name === name);
    expect(distanceKm(found, { lat, lon })).toBeLessThan(0.06);
  }
});

test('a town keeps its true spelling and its region, and a district names no spot', async () => {
  const hanoi = town('Hà Nội', 21.02, 105.84, 1_431_270);
  const district = town('Cầu Giấy', 21.03, 105.8, 21_000, { isDistrict: true });
  const archive = open(cutTiles({}, rankTowns([hanoi, district])));
  expect(await townsAround(archive, hanoi)).toMatchObject([
    {
      name: 'Hà Nội',
      admin1: 'Region',
      country: 'Country',
      timezone: 'Etc/UTC',
      people: 1_400_000,
    },
  ]);
});

test('layers that were cut one after another make one tile', async () => {
  const square = [0, 1, 2, 3, 0].map((corner) => [corner % 3 ? 40 : 10, corner > 1 ? 40 : 10]);
  const lake = { type: 'Feature', geometry: { type: 'Polygon', coordinates: [square] } };
  const archive = open(cutTiles({ lakes: [lake] }, rankTowns([town('City', 5, 5, 9e6)])));
  const { layers } = new VectorTile(new PbfReader((await archive.getZxy(0, 0, 0)).data));
  expect(Object.keys(layers)).toEqual(['lakes', 'towns']);
});

describe('ranks', () => {
  const ranks = (...towns) =>
    Object.fromEntries(rankTowns(towns).map(({ name, rank }) => [name, rank]));
  const utrecht = town('Utrecht', 52.091, 5.122, 290_000);

  test('a village waits beside a city, but not in a void', () => {
    const { Utrecht, Bunnik, Outpost } = ranks(
      utrecht,
      town('Bunnik', 52.067, 5.199, 6500),
      town('Outpost', -25, 131, 6500),
    );
    expect(Utrecht).toBeLessThan(Outpost);
    expect(Outpost).toBeLessThan(7);
    expect(Bunnik).toBeGreaterThan(7);
  });

  test('districts come close in, however large, and in the end everything does', () => {
    const district = town('District', 40, 40, 900_000, { isDistrict: true });
    expect(ranks(district, utrecht, town('Hamlet', 52.092, 5.123, 0))).toMatchObject({
      District: 9,
      Hamlet: 10,
    });
  });
});
