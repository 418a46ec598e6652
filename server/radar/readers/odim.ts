/** ODIM HDF5, the European exchange format, as providers really write it. */

import { MINUTE } from '@/core/time';

import type { Geometry } from '../grid/geometry';

import { rateDecoder } from './coding';
import { ANONYMOUS_CREDIT, type Composite, parseNumber } from './composite';
import type { Hdf5, Hdf5Grid } from './hdf5';
import { CORNER_NAMES, placeGrid, type StatedGrid, tidyProjection } from './placement';
import { accumulation, type Product, RATE, reflectivity } from './product';
import { parseStamp } from './time';

/** From the most direct measure of the rain rate to the least. */
const QUANTITIES = ['RATE', 'ACRR', 'DBZH', 'DBZ', 'TH'];
/** A scan's period can end a little after its nominal time. */
const FORECAST_FROM = 10 * MINUTE;

/** Most name themselves by a WMO centre number. The others show in their software or their grid. */
const CREDITS: [mark: RegExp, credit: string][] = [
  [/ORG:247\b/, 'EUMETNET OPERA'],
  [/ORG:78\b/, 'Deutscher Wetterdienst'],
  [/ORG:215\b|MeteoSwiss/, 'MeteoSwiss'],
  [/\bSKCOMP\b/, 'SHMÚ'],
  [/\bDMI\b|lon_0=10\.5666\b/, 'DMI'],
];

/** One grid of values, with attributes named like `what/gain`. */
interface Layer {
  path: string;
  optional: (name: string) => string | undefined;
  text: (name: string) => string;
  number: (name: string) => number | undefined;
}

/** An attribute comes from the nearest level that states it, inside its group or, as DMI's, not. */
function layerAt(file: Hdf5, path: string): Layer {
  const [dataset] = path.split('/');

  function optional(name: string): string | undefined {
    const [group = '', attribute = ''] = name.split('/');
    for (const holder of [`${path}/${group}`, path, `${dataset}/${group}`, group]) {
      const value = file.attribute(holder, attribute);
      if (value !== undefined) return value;
    }
    return undefined;
  }

  return {
    path,
    optional,
    text(name) {
      const value = optional(name);
      if (value === undefined) throw new Error(`it has no ${name}`);
      return value;
    },
    number(name) {
      const value = optional(name);
      return value ? parseNumber(value) : undefined;
    },
  };
}

function quantityOf(layer: Layer): string {
  return (layer.optional('what/quantity') ?? layer.optional('what/product') ?? '').toUpperCase();
}

function findRain(file: Hdf5): Layer {
  const layers = file
    .children('/', /^dataset\d+$/)
    .flatMap((dataset) =>
      file.children(dataset, /^data\d+$/).map((data) => layerAt(file, `${dataset}/${data}`)),
    );
  if (layers.length === 0) throw new Error("its HDF5 is neither ODIM nor KNMI's");
  const [best] = QUANTITIES.flatMap((wanted) =>
    layers.filter((layer) => quantityOf(layer) === wanted),
  );
  if (!best) throw new Error(`it holds none of ${QUANTITIES.join(', ')}`);
  return best;
}

function timeOf(layer: Layer, prefix: '' | 'start' | 'end'): number {
  return parseStamp(layer.text(`what/${prefix}date`) + layer.text(`what/${prefix}time`));
}

function productOf(layer: Layer): Product {
  const quantity = quantityOf(layer);
  if (quantity === 'RATE') return RATE;
  if (quantity === 'ACRR') return accumulation(timeOf(layer, 'end') - timeOf(layer, 'start'));
  const relation = (term: string): number | undefined =>
    layer.number(`how/zr_${term}`) ?? layer.number(`how/zr-${term}`);
  return reflectivity(relation('a'), relation('b'));
}

function geometryOf(layer: Layer, { width, height }: Hdf5Grid): Geometry {
  const where = (name: string): number | undefined => layer.number(`where/${name}`);
  const corners: StatedGrid['corners'] = {};
  for (const name of CORNER_NAMES) {
    const [lat, lon] = [where(`${name}_lat`), where(`${name}_lon`)];
    if (lat !== undefined && lon !== undefined) corners[name] = { lat, lon };
  }
  return placeGrid({
    proj: tidyProjection(layer.text('where/projdef')),
    width,
    height,
    isSizeAsStated: (where('xsize') ?? width) === width && (where('ysize') ?? height) === height,
    corners,
    cellSize: { x: where('xscale') ?? NaN, y: where('yscale') ?? NaN },
  });
}

function creditOf(layer: Layer): string {
  const marks = ['what/source', 'how/system', 'where/projdef'].map(layer.optional).join(' ');
  return CREDITS.find(([mark]) => mark.test(marks))?.[1] ?? ANONYMOUS_CREDIT;
}

export function readOdim(file: Hdf5): Composite {
  const layer = findRain(file);
  if (/^(PVOL|SCAN)$/.test(layer.optional('what/object') ?? '')) {
    throw new Error("it is one radar's polar scan, not a composite");
  }
  const grid = file.grid(`${layer.path}/data`);
  const time = timeOf(layer, '');
  const hasEnd = layer.optional('what/enddate') && layer.optional('what/endtime');
  const end = hasEnd ? timeOf(layer, 'end') : time;
  const product = productOf(layer);
  const coding = {
    type: grid.type,
    gain: layer.number('what/gain'),
    offset: layer.number('what/offset'),
    noData: [layer.number('what/nodata')],
    dry: layer.number('what/undetect'),
  };
  return {
    time,
    geometry: geometryOf(layer, grid),
    product,
    credit: creditOf(layer),
    isForecast: layer.optional('how/simulated') === 'True' || end - time > FORECAST_FROM,
    packedRows: grid.packedRows,
    read: grid.read,
    rateOf: rateDecoder(coding, product),
  };
}
