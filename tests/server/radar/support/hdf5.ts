import h5wasm from 'h5wasm';

import { NOON } from './backend';
import { stampOf } from './files';

type Attributes = Record<string, string | number | string[] | number[] | undefined>;

interface Values {
  cells: Uint8Array | Uint16Array | Int16Array | Uint32Array | Float32Array | Float64Array;
  /** Rows, then columns. Two by two unless given. */
  shape?: [number, number];
}

/** Groups and grids by their paths. An attribute that is undefined is left out. */
export async function hdf5File(groups: Record<string, Attributes>, grids: Record<string, Values>) {
  const { FS } = await h5wasm.ready;
  const file = new h5wasm.File('/written.h5', 'w');
  const groupAt = (parts: string[]) =>
    parts.reduce(
      (group, name) => (group.keys().includes(name) ? group.get(name) : group.create_group(name)),
      file,
    );
  for (const [path, attributes] of Object.entries(groups)) {
    const group = groupAt(path.split('/'));
    for (const [name, value] of Object.entries(attributes)) {
      const type = typeof [value].flat()[0] === 'number' ? '<d' : undefined;
      if (value !== undefined) group.create_attribute(name, value, null, type);
    }
  }
  for (const [path, { cells: data, shape = [2, 2] }] of Object.entries(grids)) {
    const parts = path.split('/');
    const chunks = [Math.ceil(shape[0] / 7), shape[1]];
    groupAt(parts.slice(0, -1)).create_dataset({
      name: parts.at(-1),
      data,
      shape,
      chunks,
      compression: 1,
    });
  }
  file.close();
  return Buffer.from(FS.readFile('/written.h5'));
}

export interface OdimLayer extends Values {
  what: Attributes;
  how?: Attributes;
}

/** The centres of an ODIM file's four cells. */
export const ODIM_SPOTS = [
  { lat: 54.991, lon: 10.016 },
  { lat: 54.991, lon: 10.047 },
  { lat: 54.973, lon: 10.016 },
  { lat: 54.973, lon: 10.047 },
];

export function odimTime(time: number, prefix = '') {
  const stamp = stampOf(time);
  return { [`${prefix}date`]: stamp.slice(0, 8), [`${prefix}time`]: stamp.slice(8) };
}

/** Older files state a layer's scaling one level up, in its dataset. */
export function odimFile(layers: OdimLayer[], { older = false, where = {}, time = NOON } = {}) {
  const groups: Record<string, Attributes> = {
    what: { object: 'COMP', ...odimTime(time), source: 'ORG:247' },
    where: {
      projdef: '+proj=laea +lat_0=55 +lon_0=10 +ellps=WGS84',
      UL_lat: 55,
      UL_lon: 10,
      xscale: 2000,
      yscale: 2000,
      ...where,
    },
  };
  const grids: Record<string, Values> = {};
  layers.forEach(({ what, how = {}, ...values }, index) => {
    const dataset = `dataset${index + 1}`;
    groups[older ? `${dataset}/what` : `${dataset}/data1/what`] = what;
    groups[`${dataset}/data1/how`] = how;
    grids[`${dataset}/data1/data`] = values;
  });
  return hdf5File(groups, grids);
}

/** The centres of a KNMI file's four cells, by pyproj. */
export const KNMI_SPOTS = [
  { lat: 52.1032, lon: 5.1919 },
  { lat: 52.1025, lon: 5.2058 },
  { lat: 52.0947, lon: 5.1906 },
  { lat: 52.0939, lon: 5.2046 },
];

/** KNMI's live reflectivity, with the slips in its projection, unless `groups` says otherwise. */
export function knmiFile(cells: Values['cells'], groups: Record<string, Attributes> = {}) {
  const usual: Record<string, Attributes> = {
    overview: {
      product_datetime_start: '06-JAN-2027;12:00:00.000',
      product_datetime_end: '06-JAN-2027;12:00:00.000',
    },
    geographic: {
      geo_column_offset: 370,
      geo_row_offset: 4077,
      geo_pixel_size_x: 1,
      geo_pixel_size_y: -1,
    },
    'geographic/map_projection': {
      projection_proj4_params:
        '+proj=stere +lat_0=90 +lon_0=0 +lat_ts=60 +a=6378.14 +b=6356.75 +x_0=0 y_0=0',
    },
    image1: { image_geo_parameter: 'REFLECTIVITY_[DBZ]' },
    'image1/calibration': {
      calibration_formulas: 'GEO = 0.500000 * PV + -32.000000',
      calibration_missing_data: 0,
      calibration_out_of_image: 255,
    },
  };
  const paths = Object.keys({ ...usual, ...groups });
  const merged = paths.map((path) => [path, { ...usual[path], ...groups[path] }]);
  return hdf5File(Object.fromEntries(merged), { 'image1/image_data': { cells } });
}
