import { promisify } from 'node:util';

import { describe, expect, test } from 'vitest';

import { GLYPH_RANGES, toMapAlphabet } from '@/core/map-alphabet';
import { nameOf, whereabouts } from '@/core/towns';

import { loadPackage, readPackageFile } from '../../scripts/files';
import { readTowns } from '../../scripts/geonames';

const towns = readTowns()
  .filter((town) => !town.isDistrict)
  .map((town) => ({ ...town, people: town.population, timezone: town.zone }));

function name(lat, lon, zone?) {
  const nearby = towns.filter((town) => Math.abs(town.lat - lat) < 0.3);
  const found = whereabouts({ lat, lon }, nearby, zone);
  return found && nameOf(found);
}

test.each([
  ['El Paso', 'San Jacinto Plaza, across the river from a larger city', 31.7595, -106.4884],
  ['Windsor', 'Jackson Park, 5 km from Detroit', 42.2945, -83.0225],
  ['Detroit', 'Campus Martius', 42.3316, -83.0467],
  ['Kehl', 'its market, beside Strasbourg', 48.5724, 7.8107],
  ['Strasbourg', 'its cathedral', 48.5818, 7.7509],
  ['Cambridge', 'Harvard Square', 42.3736, -71.119],
  ['Boston', 'Boston Common', 42.355, -71.0656],
  ['Berlin', 'its zoo', 52.5079, 13.3377],
  ['Bunnik', 'its station', 52.0632, 5.1956],
  ['Utrecht', 'Overvecht, on its northern edge', 52.1177, 5.1082],
  ['Oviedo', 'its centre', 28.67, -81.208],
  ['Nokia', 'its station', 61.4815, 23.4985],
  ['Porto', 'São Bento', 41.1456, -8.6105],
])('%s is the name at %s', (expected, _spot, lat, lon) => {
  expect(name(lat, lon)).toBe(expected);
});

test.each([
  ['Windsor', 'America/Toronto', 42.3171, -83.0353],
  ['Ciudad Juárez', 'America/Ciudad_Juarez', 31.7386, -106.487],
  // Just across, before the phone has noticed.
  ['Detroit', 'America/Toronto', 42.3316, -83.0467],
  ['Utrecht', 'Asia/Tokyo', 52.1177, 5.1082],
])("at a border the phone's zone helps: %s on %s", (expected, zone, lat, lon) => {
  expect(name(lat, lon, zone)).toBe(expected);
});

test('open country is near a town for 30 km, and then has no name', () => {
  // Alice Springs lies at 23.7° south, with nothing around it.
  expect(name(-23.5, 133.88)).toBe('Near Alice Springs');
  expect(name(-23.4, 133.88)).toBeNull();
});

test("a town's own centre has its name, however large its neighbours", () => {
  for (const town of towns.filter((_, index) => index % 10_000 === 7))
    expect(name(town.lat, town.lon)).toBe(town.name);
});

describe('the map alphabet', () => {
  test.each([
    ['Düsseldorf', 'Düsseldorf'],
    ['Du\u0308sseldorf', 'Düsseldorf'],
    ['Łódź', 'Łódź'],
    ['Iași', 'Iaşi'],
    ['Đà Nẵng', 'Đà Nang'],
    ['Vĩnh Yên', 'Vinh Yên'],
    ['Galaţi', 'Galati'],
    ['Xi’an', "Xi'an"],
    ['Le\u00a0Mans', 'Le Mans'],
    ['東京', null],
  ])('%s is written %s', (name, written) => expect(toMapAlphabet(name)).toBe(written));

  test('it writes only what the typeface has, within the bundled ranges', async () => {
    const font = readPackageFile('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
    const [{ points }] = await promisify(loadPackage('fontnik').load)(font);
    const bundled = new Set(points.filter((point) => point < 256 * GLYPH_RANGES.length));
    const written = Array.from({ length: 0x3000 }, (_, point) =>
      toMapAlphabet(String.fromCharCode(point)),
    );
    expect([...written.join('')].filter((sign) => !bundled.has(sign.charCodeAt(0)))).toEqual([]);
  });

  test('every town can be written', () => {
    expect(
      towns.filter((town) => !(toMapAlphabet(town.name) ?? toMapAlphabet(town.ascii))),
    ).toEqual([]);
  });
});
