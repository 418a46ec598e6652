/** Builds the bundled base map from npm packages: its archive of tiles, its glyphs and its sprite. */

import { promisify } from 'node:util';

import { GLYPH_RANGES } from '@/core/map-alphabet';

import { loadPackage, readPackageFile, write } from '../files';
import { readTowns } from '../geonames';

import { packArchive } from './archive';
import { readLines } from './lines';
import { rankTowns } from './ranks';
import { drawSprite } from './sprite';
import { cutTiles } from './tiles';
import { readWater } from './water';

const OUT = 'mobile/assets/generated/map';

const shapes = { ...readWater(), ...readLines() };
write(
  `${OUT}/world.pmtiles`,
  packArchive(cutTiles(shapes, rankTowns(readTowns())), {
    name: 'Base map',
    attribution: '© OpenStreetMap contributors, GeoNames, Natural Earth, US Census Bureau',
    license: 'Open Database License 1.0: https://opendatacommons.org/licenses/odbl/1-0/',
    vector_layers: [...Object.keys(shapes), 'towns'].map((id) => ({ id, fields: {} })),
  }),
);

const font = readPackageFile('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
const drawGlyphs = promisify<object, Buffer>(loadPackage<{ range: never }>('fontnik').range);
for (const range of GLYPH_RANGES) {
  const [start, end] = range.split('-').map(Number);
  write(`${OUT}/glyphs-${range}.pbf`, await drawGlyphs({ font, start, end }));
}

const { sheet, index } = drawSprite();
// A PNG by another name: Android would turn a .png into a resource that can't be copied to a file.
write(`${OUT}/sprite-sheet.bin`, sheet);
write(`${OUT}/sprite-index.bin`, index);
