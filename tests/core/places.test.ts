import { expect, test } from 'vitest';

import { distanceKm, wrapLongitude } from '@/core/geo';
import { distinctName, findDuplicate, regionOf, sharedCoordinates } from '@/core/places';

import { PORTO } from '../support/weather';

const northOfPorto = (km: number) => ({ ...PORTO, lat: PORTO.lat + km / 111.195 });

test('distance is measured across 180°', () => {
  expect(distanceKm({ lat: -16.8, lon: 179.99 }, { lat: -16.8, lon: -179.99 })).toBeCloseTo(2.1, 1);
  expect([181, -181, 540].map(wrapLongitude)).toEqual([-179, 179, -180]);
});

test('a duplicate is the nearest place within 1 km', () => {
  expect(findDuplicate([PORTO], northOfPorto(0.99))).toBe(PORTO);
  expect(findDuplicate([PORTO], northOfPorto(1.01))).toBeUndefined();
  const nearer = northOfPorto(1.2);
  expect(findDuplicate([PORTO, nearer], northOfPorto(0.9))).toBe(nearer);
});

test('a region leaves out its missing parts', () => {
  expect(regionOf({ ...PORTO, admin1: null })).toBe('Portugal');
  expect(regionOf({ ...PORTO, admin1: null, country: '' })).toBe('');
});

test("only the device's own position is coarsened", () => {
  const spot = { lat: 41.14961, lon: -8.61099 };
  expect(sharedCoordinates({ ...spot, isCurrent: true })).toEqual({ lat: 41.15, lon: -8.61 });
  expect(sharedCoordinates({ ...spot, isCurrent: false })).toEqual(spot);
});

test.each([
  ['alone', [], 'Portland'],
  ['beside itself as the current location', [{ admin1: null, country: '', lon: 0.01 }], 'Portland'],
  ['with a namesake at home', [{ admin1: 'Oregon', lon: 9 }], 'Portland, Maine'],
  ['beside another town', [{ name: 'Bangor', lon: 9 }], 'Portland'],
  ['with one in its region', [{ admin1: 'Oregon', lon: 8 }, { lon: 9 }], 'Portland, Cumberland'],
  [
    'with two, one at home',
    [
      { country: 'Australia', lon: 8 },
      { admin1: 'Oregon', lon: 9 },
    ],
    'Portland, Maine',
  ],
  ['with one abroad', [{ country: 'Australia', lon: 9 }], 'Portland, United States'],
  ['with one whose country is unknown', [{ country: '', lon: 9 }], 'Portland, Maine'],
])('a town %s', (_, others, expected) => {
  const town = {
    name: 'Portland',
    admin1: 'Maine',
    admin2: 'Cumberland',
    country: 'United States',
    lat: 0,
    lon: 0,
  };
  const places = [town, ...others.map((other) => ({ ...town, ...other }))];
  expect(distinctName(town, places)).toBe(expected);
});
