/** The HDF5 container, which ODIM and KNMI's format share. */

// This build keeps its files in memory, so a link inside one can't reach the real disk.
import h5wasm, { Dataset, type File, Group } from 'h5wasm';

import { checkGridSize, checkPieceSize } from '../limits';

import type { ValueType } from './coding';
import type { Composite, StoredValues } from './composite';

const [INTEGER_CLASS, FLOAT_CLASS] = [0, 1];

export interface Hdf5Grid extends Pick<Composite, 'packedRows' | 'read'> {
  width: number;
  height: number;
  type: ValueType;
}

export interface Hdf5 {
  /** The names in a group that match, in counting order. */
  children: (path: string, pattern: RegExp) => string[];
  /** A scalar and an array of one read alike. A longer array is joined by commas. */
  attribute: (path: string, name: string) => string | undefined;
  grid: (path: string) => Hdf5Grid;
}

let filesOpened = 0;

/** The library's own errors are pages of diagnostics. */
function guarded<Result>(call: () => Result): Result {
  try {
    return call();
  } catch (error) {
    throw new Error('its HDF5 is damaged, incomplete or packed in an unknown way', {
      cause: String(error),
    });
  }
}

function gridOf(data: unknown): Hdf5Grid {
  if (!(data instanceof Dataset)) throw new Error('it has no grid');
  const { shape, size: bytes, type, signed, chunks } = guarded(() => data.metadata);
  if (shape?.length !== 2) throw new Error('it has no grid');
  const [height = 0, width = 0] = shape;
  checkGridSize(width, height);
  if (![INTEGER_CLASS, FLOAT_CLASS].includes(type) || bytes > 8) {
    throw new Error('its cells are not numbers');
  }
  const [packedRows = 1, packedColumns = width] = chunks ?? [];
  checkPieceSize(packedRows * Math.max(packedColumns, width) * bytes);
  return {
    width,
    height,
    packedRows,
    type: { kind: type === FLOAT_CLASS ? 'float' : signed ? 'signed' : 'unsigned', bytes },
    async read({ left, top, right, bottom }) {
      const values = guarded(() =>
        data.slice([
          [top, bottom],
          [left, right],
        ]),
      );
      const isBig = values instanceof BigInt64Array || values instanceof BigUint64Array;
      return isBig
        ? Float64Array.from(values as Iterable<bigint>, Number)
        : (values as StoredValues);
    },
  };
}

function hdf5Of(file: File): Hdf5 {
  const groupAt = (path: string): Group | undefined => {
    const found = file.get(path);
    return found instanceof Group ? found : undefined;
  };
  return {
    children: (path, pattern) =>
      guarded(() => groupAt(path)?.keys() ?? [])
        .filter((name) => pattern.test(name))
        .sort((a, b) => a.length - b.length),
    attribute: (path, name) => guarded(() => groupAt(path)?.attrs[name]?.value?.toString().trim()),
    grid: (path) => gridOf(guarded(() => file.get(path))),
  };
}

/** The file stays open until `work` has finished. */
export async function withHdf5<Result>(
  bytes: Uint8Array,
  work: (file: Hdf5) => Promise<Result>,
): Promise<Result> {
  const { FS, activate_throwing_error_handler: throwErrors } = await h5wasm.ready;
  throwErrors();
  const name = `/${filesOpened++}.h5`;
  FS.writeFile(name, bytes);
  let file: File | undefined;
  try {
    file = guarded(() => new h5wasm.File(name, 'r'));
    return await work(hdf5Of(file));
  } finally {
    FS.unlink(name);
    guarded(() => file?.close());
  }
}
