/** ODIM HDF5 composites of rain rate, accumulation or reflectivity. */

// This build keeps its files in memory, so a link inside one can't reach the real disk.
import h5wasm, { Dataset, type File, Group } from 'h5wasm';

import { HOUR, MINUTE } from '@/core/time';

import { DEGREES, type Geometry, project } from '../grid/geometry';
import { checkGridSize, MAX_CELLS } from '../limits';

import { type Composite, parseStamp, toCells } from './composite';

/** From the most direct measure of the rain rate to the least. */
const QUANTITIES = ['RATE', 'ACRR', 'DBZH', 'TH'];
const MARSHALL_PALMER = { a: 200, b: 1.6 };
/** A scan's period can end a little after its nominal time. */
const FORECAST_FROM = 10 * MINUTE;
const ROWS_AT_ONCE = 512;
const SCRATCH_FILE = '/composite.h5';
/** The library's own errors are pages of diagnostics. */
const OUR_REFUSAL = /^its? /;

const CREDITS: [source: RegExp, credit: string][] = [
  [/ORG:247\b/, 'EUMETNET OPERA'],
  [/ORG:78\b/, 'Deutscher Wetterdienst'],
];

interface Layer {
  path: string;
  optional: (name: string) => string | undefined;
  text: (name: string) => string;
  number: (name: string, fallback?: number) => number;
}

/** An attribute, named like `what/gain`, comes from the nearest level that states it. */
function layerAt(file: File, path: string): Layer {
  const levels = [`${path}/`, `${path.split('/')[0]}/`, ''];

  function optional(name: string): string | undefined {
    const [group, attribute = ''] = name.split('/');
    for (const level of levels) {
      const holder = file.get(`${level}${group}`);
      const found = holder instanceof Group ? holder.attrs[attribute] : undefined;
      if (found) return String(found.value).trim();
    }
    return undefined;
  }

  function text(name: string): string {
    const value = optional(name);
    if (value === undefined) throw new Error(`it has no ${name}`);
    return value;
  }

  function number(name: string, fallback?: number): number {
    const value = Number(fallback === undefined ? text(name) : (optional(name) ?? fallback));
    if (!Number.isFinite(value)) throw new Error(`its ${name} is not a number`);
    return value;
  }

  return { path, optional, text, number };
}

function findRain(file: File): Layer {
  const children = (path: string, pattern: RegExp): string[] => {
    const group = file.get(path);
    return group instanceof Group ? group.keys().filter((name) => pattern.test(name)) : [];
  };
  const layers = children('/', /^dataset\d+$/).flatMap((dataset) =>
    children(dataset, /^data\d+$/).map((data) => layerAt(file, `${dataset}/${data}`)),
  );
  const [best] = QUANTITIES.flatMap((quantity) =>
    layers.filter((layer) => layer.optional('what/quantity') === quantity),
  );
  if (!best) throw new Error(`it holds none of ${QUANTITIES.join(', ')}`);
  return best;
}

function timeOf(layer: Layer, prefix: '' | 'start' | 'end'): number {
  return parseStamp(layer.text(`what/${prefix}date`) + layer.text(`what/${prefix}time`));
}

function rateConverter(layer: Layer): (value: number) => number {
  const quantity = layer.text('what/quantity');
  if (quantity === 'RATE') return (rate) => rate;
  if (quantity === 'ACRR') {
    // Periods are often stamped from one second past their start.
    const period = Math.round((timeOf(layer, 'end') - timeOf(layer, 'start')) / MINUTE) * MINUTE;
    if (period <= 0) throw new Error('its accumulation has no period');
    return (mm) => (mm * HOUR) / period;
  }
  const a = layer.number('how/zr_a', MARSHALL_PALMER.a);
  const b = layer.number('how/zr_b', MARSHALL_PALMER.b);
  return (dbz) => (10 ** (dbz / 10) / a) ** (1 / b);
}

function readGeometry(layer: Layer, width: number, height: number): Geometry {
  const where = (name: string): number => layer.number(`where/${name}`);
  const proj = layer.text('where/projdef').replace(/\+proj=(latlong?|lonlat)/, DEGREES);
  const [xMin, yMax] = project(proj, { lat: where('UL_lat'), lon: where('UL_lon') });
  // Cell sizes are stated in metres, which only fits a projection in metres.
  const [xMax, yMin] =
    proj.includes(DEGREES) || proj.includes('+units=km')
      ? project(proj, { lat: where('LR_lat'), lon: where('LR_lon') })
      : [xMin + width * where('xscale'), yMax - height * where('yscale')];
  return { proj, corners: { xMin, yMin, xMax, yMax }, width, height };
}

function readRates(layer: Layer, data: Dataset, { width, height }: Geometry): Float32Array {
  const { size, type, chunks } = data.metadata;
  const [chunkRows = 1, chunkColumns = width] = chunks ?? [];
  if (type > 1 || size > 8) throw new Error('its cells are not numbers');
  if (chunkRows * chunkColumns > MAX_CELLS) throw new Error('its chunks are too large');

  // The flags are stated as float64, whatever the cells are stored as.
  const asStored = type === 1 && size === 4 ? Math.fround : Number;
  const flag = (name: string): number => asStored(Number(layer.optional(`what/${name}`)));
  const [nodata, undetect] = [flag('nodata'), flag('undetect')];
  const [gain, offset] = [layer.number('what/gain', 1), layer.number('what/offset', 0)];
  const toRate = rateConverter(layer);

  const rates = new Float32Array(width * height);
  const rows = Math.ceil(ROWS_AT_ONCE / chunkRows) * chunkRows;
  for (let top = 0; top < height; top += rows) {
    const stored = data.slice([[top, Math.min(height, top + rows)]]) as ArrayLike<number | bigint>;
    for (let at = 0; at < stored.length; at++) {
      const value = Number(stored[at]);
      if (value === nodata) rates[top * width + at] = NaN;
      else if (value !== undetect) {
        rates[top * width + at] = Math.max(0, toRate(value * gain + offset));
      }
    }
  }
  return rates;
}

function readComposite(file: File): Composite {
  const layer = findRain(file);
  if (/^(PVOL|SCAN)$/.test(layer.optional('what/object') ?? '')) {
    throw new Error("it is one radar's polar scan, not a composite");
  }
  const data = file.get(`${layer.path}/data`);
  if (!(data instanceof Dataset) || data.shape?.length !== 2) throw new Error('it has no grid');
  const [height = 0, width = 0] = data.shape;
  checkGridSize(width, height);

  const time = timeOf(layer, '');
  const source = layer.optional('what/source') ?? '';
  const geometry = readGeometry(layer, width, height);
  const rates = readRates(layer, data, geometry);
  const end = layer.optional('what/endtime') ? timeOf(layer, 'end') : time;
  return {
    time,
    geometry,
    rateAt: ({ col, row }) => rates[row * width + col]!,
    cells: () => toCells(rates),
    credit: CREDITS.find(([pattern]) => pattern.test(source))?.[1] ?? 'Weather radar',
    isForecast: layer.optional('how/simulated') === 'True' || end - time > FORECAST_FROM,
  };
}

export async function readOdim(bytes: Uint8Array): Promise<Composite> {
  const { FS, activate_throwing_error_handler: throwErrors } = await h5wasm.ready;
  throwErrors();
  FS.writeFile(SCRATCH_FILE, bytes);
  try {
    const file = new h5wasm.File(SCRATCH_FILE, 'r');
    try {
      return readComposite(file);
    } finally {
      file.close();
    }
  } catch (error) {
    if (error instanceof Error && OUR_REFUSAL.test(error.message)) throw error;
    throw new Error('its HDF5 is damaged or incomplete', { cause: String(error) });
  } finally {
    FS.unlink(SCRATCH_FILE);
  }
}
