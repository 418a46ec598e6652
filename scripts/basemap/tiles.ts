/** Cuts shapes and towns into vector tiles. */

import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt, type Feature as TileFeature } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';

import {
  type BaseLayer,
  type BorderKind,
  DEEPEST_TILES,
  tilePosition,
  type TownProperties,
} from '@/core/base-map';
import { toMapAlphabet } from '@/core/map-alphabet';

import type { Tile, TileAddress } from './archive';
import type { RankedTown } from './ranks';
import { areaOf, cutCorners } from './shapes';

/** A tile's width in its own whole units. At the deepest zoom one is 76 m at most. */
const EXTENT = 4096;

/** How far shapes run on beyond a tile's edge, so that the cut stays out of sight. */
const BUFFER = 32;

/** In those units. Eight make a point on the screen, and fewer once a tile is enlarged. */
const TOLERANCE = 3;

/** Shapes that cover less than such a square are specks, until the deepest tiles. */
const SPECK = { lake: 30, other: 14 };

const FIRST_ZOOM: Record<BorderKind | 'rivers', number> = {
  country: 0,
  state: 2,
  rivers: 3,
  county: 6,
};

export type Shapes = Partial<Record<Exclude<BaseLayer, 'towns'>, Feature[]>>;

/** Rounded, since a tile stores each different value once. */
function peopleOf({ population }: RankedTown): number {
  return Number(population.toPrecision(2));
}

function describe(town: RankedTown, zoom: number): TownProperties {
  const label = toMapAlphabet(town.name) ?? toMapAlphabet(town.ascii) ?? '';
  const drawn: TownProperties = {
    label,
    rank: town.rank,
    people: peopleOf(town),
    ...(town.isDistrict && { district: true }),
  };
  if (zoom < DEEPEST_TILES || town.isDistrict) return drawn;
  const { name, region, country, zone } = town;
  return { ...drawn, ...(name !== label && { name }), region, country, zone };
}

/** The towns of each tile, by `z/x/y`. The map gives them room in this order: the largest first. */
function townsByTile(towns: RankedTown[]): Map<string, TileFeature[]> {
  const tiles = new Map<string, TileFeature[]>();
  for (const town of [...towns].sort((a, b) => peopleOf(b) - peopleOf(a))) {
    for (let zoom = Math.min(town.rank, DEEPEST_TILES); zoom <= DEEPEST_TILES; zoom++) {
      const position = tilePosition(town, zoom);
      const x = Math.round(position.x * EXTENT) % (EXTENT * 2 ** zoom);
      const y = Math.round(position.y * EXTENT);
      const key = `${zoom}/${Math.floor(x / EXTENT)}/${Math.floor(y / EXTENT)}`;
      const features = tiles.get(key) ?? [];
      features.push({ type: 1, geometry: [[x % EXTENT, y % EXTENT]], tags: describe(town, zoom) });
      tiles.set(key, features);
    }
  }
  return tiles;
}

function isDrawn(feature: TileFeature, layer: string, zoom: number): boolean {
  const speck = layer === 'lakes' ? SPECK.lake : SPECK.other;
  const isSpeck = feature.type === 3 && areaOf(feature.geometry[0] ?? []) < speck ** 2;
  const kind: keyof typeof FIRST_ZOOM = feature.tags?.kind ?? layer;
  return zoom >= (FIRST_ZOOM[kind] ?? 0) && (zoom === DEEPEST_TILES || !isSpeck);
}

/** Lakes come with a corner every kilometre or two, which shows in the two deepest zooms. */
function roundLake(lake: TileFeature, zoom: number): TileFeature {
  const passes = zoom - DEEPEST_TILES + 2;
  if (lake.type !== 3 || passes <= 0) return lake;
  const geometry = lake.geometry.map((ring) => {
    for (let pass = 0; pass < passes; pass++) ring = cutCorners(ring, BUFFER / 4);
    return ring
      .map(([x, y]): [number, number] => [Math.round(x), Math.round(y)])
      .filter(([x, y], index, all) => x !== all[index - 1]?.[0] || y !== all[index - 1]?.[1]);
  });
  return { ...lake, geometry };
}

/** A layer's features in any tile. */
function cutter(layer: string, features: Feature[]): (tile: TileAddress) => TileFeature[] {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    {
      extent: EXTENT,
      buffer: BUFFER,
      tolerance: TOLERANCE,
      maxZoom: DEEPEST_TILES,
      // Every tile is wanted, so all are cut in one go.
      indexMaxZoom: DEEPEST_TILES,
      indexMaxPoints: 0,
      wrap: false,
    },
  );
  return ({ z, x, y }) => {
    const drawn = (index.getTile(z, x, y)?.features ?? []).filter((each) =>
      isDrawn(each, layer, z),
    );
    return layer === 'lakes' ? drawn.map((lake) => roundLake(lake, z)) : drawn;
  };
}

function* everyAddress(): Generator<TileAddress> {
  for (let z = 0; z <= DEEPEST_TILES; z++) {
    for (let x = 0; x < 2 ** z; x++) for (let y = 0; y < 2 ** z; y++) yield { z, x, y };
  }
}

export function cutTiles(shapes: Shapes, towns: RankedTown[]): Tile[] {
  const tiles = Array.from(everyAddress(), (address) => ({ ...address, data: Buffer.alloc(0) }));
  // A tile is its layers, one after another. So only one layer has to be in memory at a time.
  const addLayer = (layer: string, featuresIn: (tile: TileAddress) => TileFeature[]): void => {
    for (const tile of tiles) {
      const features = featuresIn(tile);
      if (features.length === 0) continue;
      const bytes = fromGeojsonVt({ [layer]: { features } }, { version: 2, extent: EXTENT });
      tile.data = Buffer.concat([tile.data, bytes]);
    }
  };

  for (const [layer, features] of Object.entries(shapes)) addLayer(layer, cutter(layer, features));
  const townsIn = townsByTile(towns);
  addLayer('towns', ({ z, x, y }) => townsIn.get(`${z}/${x}/${y}`) ?? []);
  return tiles.filter(({ data }) => data.length > 0);
}
