import proj4 from 'proj4';
import { describe, expect, it } from 'vitest';

import { NO_DATA } from '@/server/radar/grid/cells';
import { tidyProjection } from '@/server/radar/readers/placement';

import { odimFile } from '../support/hdf5';
import { readWhole } from '../support/reading';

const PROJ = '+proj=stere +lat_0=56 +lon_0=10 +ellps=WGS84';
const KM = 1000;
/** 400 columns and 300 rows of 1 km. */
const EDGES = { xMin: -100 * KM, xMax: 300 * KM, yMin: -200 * KM, yMax: 100 * KM };

/** Corners in km, as a file's attributes. */
function corners(places: Record<string, number[]>) {
  const attributes = Object.entries(places).flatMap(([name, [x, y]]) => {
    const [lon, lat] = proj4(PROJ).inverse([x * KM, y * KM]);
    return [
      [`${name}_lat`, lat],
      [`${name}_lon`, lon],
    ];
  });
  return Object.fromEntries(attributes);
}

const [UL, UR, LL, LR] = [
  [-100, 100],
  [300, 100],
  [-100, -200],
  [300, -200],
];
const ALL = corners({ UL, UR, LL, LR });

async function edgesWith(where: object) {
  const layer = { what: { quantity: 'RATE' }, cells: new Uint8Array(120_000), shape: [300, 400] };
  const usual = { projdef: PROJ, UL_lat: undefined, UL_lon: undefined, xscale: KM, yscale: KM };
  const { grid } = await readWhole(await odimFile([layer], { where: { ...usual, ...where } }));
  return Object.fromEntries(
    Object.entries(grid.corners).map(([side, at]) => [side, Math.round(at)]),
  );
}

describe("a file's corners, cell size and count of cells", () => {
  const centres = corners({
    UL: [-99.5, 99.5],
    UR: [299.5, 99.5],
    LL: [-99.5, -199.5],
    LR: [299.5, -199.5],
  });

  it.each([
    ['all agree', { ...ALL, xsize: 400, ysize: 300 }],
    ['one cell size is far off', { ...ALL, yscale: 1455 }],
    ['both cell sizes are 1% off', { ...ALL, xscale: 1010, yscale: 1010 }],
    ['there is no cell size', { ...ALL, xscale: undefined, yscale: undefined }],
    ['the count is misstated, but the cell size fits', { ...ALL, xsize: 300, ysize: 400 }],
    ['the corners are the centres of cells', centres],
    ['they are, and the cell size is in km', { ...centres, xscale: 1, yscale: 1 }],
    ['the projection is in km', { ...ALL, projdef: `${PROJ} +units=km` }],
    ['one corner is 6 km astray', corners({ UL, UR, LL, LR: [299, -194] })],
    ['there are two corners', { ...corners({ LL, UR }), xscale: 1010, yscale: 990 }],
    ['there is one corner', corners({ LL })],
  ])('place its grid when %s', async (_, where) => {
    expect(await edgesWith(where)).toEqual(EDGES);
  });

  it.each([
    ['swapped', corners({ UL: LL, UR: LR, LL: UL, LR: UR })],
    ['swapped', corners({ LL: UR, UR: LL })],
    ['no rectangle', corners({ UL, UR, LL, LR: [300, -150] })],
    ['no rectangle', corners({ UL: UR, UR: UL, LL, LR })],
    ['no rectangle', { ...corners({ UL, UR, LL, LR: [299, -194] }), xscale: 500 }],
    ['no rectangle', { ...ALL, projdef: '+proj=merc +ellps=WGS84' }],
    ['cell size disagree', corners({ LL, UR: [900, 400] })],
    [
      'not the grid that it describes',
      { ...ALL, xsize: 800, ysize: 600, xscale: 500, yscale: 500 },
    ],
    ['too few corners', {}],
    ['does not fit on Earth', { ...ALL, UL_lat: 99 }],
  ])('are refused as %s', async (reason, where) => {
    await expect(edgesWith(where)).rejects.toThrow(reason);
  });
});

it.each([
  [
    '+proj=stere +a=6378.14 +b=6356.75 +x_0=0 y_0=2',
    '+proj=stere +a=6378140 +b=6356750 +x_0=0 +y_0=2000',
  ],
  [
    '+proj=stere+lat_0 = 90  +a=6.378e+6 +units=km +no_defs',
    '+proj=stere +lat_0=90 +a=6.378e+6 +no_defs',
  ],
  ['+proj=latlong +R=6371000', '+proj=longlat +R=6371000'],
])('the projection %s is read in metres', (typed, tidy) => {
  expect(tidyProjection(typed)).toBe(tidy);
});

it('reduces a large grid of 250 m to 1 km, and keeps its water and its place', async () => {
  const [height, width] = [2001, 2002];
  const cells = new Uint8Array(width * height);
  const fill = (left: number, top: number, columns: number, rows: number, value: number) => {
    for (let row = top; row < top + rows; row++) {
      cells.fill(value, row * width + left, row * width + left + columns);
    }
  };
  fill(1200, 1000, 1, 1, 32);
  fill(4, 0, 4, 3, 255);
  fill(8, 0, 4, 4, 3);
  fill(8, 0, 4, 1, 255);
  fill(2000, 2000, 2, 1, 7);
  const layer = { what: { quantity: 'RATE', nodata: 255 }, cells, shape: [height, width] };
  const scan = await readWhole(await odimFile([layer], { where: { xscale: 250, yscale: 250 } }));

  const cellAt = (col: number, row: number) => scan.cells[row * scan.grid.width + col];
  expect(scan.grid).toMatchObject({ width: 501, height: 501 });
  expect(scan.grid.corners.xMax).toBeCloseTo(501_000);
  expect([cellAt(300, 250), cellAt(1, 0), cellAt(2, 0), cellAt(500, 500)]).toEqual([
    200,
    NO_DATA,
    300,
    700,
  ]);
  expect(scan.cells.filter(Boolean)).toHaveLength(4);
});
