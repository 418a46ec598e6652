import { LRUCache } from 'lru-cache';

import { MEGABYTE } from '../../limits';
import { NO_DATA_CODE } from '../codes';
import type { RainFrame } from '../frame';
import { BLOCK_SIDE, storedBlock } from '../raster';

import { encodeTile, paintUniform, type TileJob } from './paint';
import { planTile, type TileAddress, type TilePlan } from './plan';

const CACHE_BYTES = 64 * MEGABYTE;
/** A cached tile's key and bookkeeping. */
const TILE_OVERHEAD = 512;
const PLANS = 2000;

export type DrawTile = (frame: RainFrame, address: TileAddress) => Promise<Buffer>;

export function jobFor({ image }: RainFrame, plan: TilePlan): TileJob {
  const { across, down, columns, rows } = plan.window;
  const raster = image.levels[plan.level]!;
  const blocks = Array.from({ length: columns * rows }, (_, at) => {
    const block = storedBlock(raster, across + (at % columns), down + Math.floor(at / columns));
    // Sending a view to a worker would copy the whole frame behind it.
    return typeof block === 'number' ? block : block.slice();
  });
  return { plan, blocks };
}

/** The code that fills the whole tile, if the blocks show that without being inflated. */
function uniformCode({ plan: { window, mesh }, blocks }: TileJob): number | undefined {
  const [first = NO_DATA_CODE] = blocks;
  if (typeof first !== 'number' || blocks.some((block) => block !== first)) return undefined;
  const isInside = (position: number, at: number): boolean =>
    position >= 0 && position <= (at % 2 ? window.rows : window.columns) * BLOCK_SIDE;
  return first === NO_DATA_CODE || mesh.every(isInside) ? first : undefined;
}

/** Draws each tile once. `paint` turns a job into a PNG, off the main thread. */
export function createTileDrawer(paint: (job: TileJob) => Promise<Uint8Array>): DrawTile {
  const drawn = new LRUCache<string, Buffer, { frame: RainFrame; address: TileAddress }>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (png) => png.length + TILE_OVERHEAD,
    // A tile that is crowded out while it is drawn still goes to those who wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_name, _stale, { context: { frame, address } }) =>
      render(jobFor(frame, planFor(frame, address))),
  });
  const plans = new LRUCache<string, TilePlan>({ max: PLANS });
  const uniform = new Map<number, Buffer>();

  function planFor({ grid }: RainFrame, address: TileAddress): TilePlan {
    const key = `${grid.key}/${address.z}/${address.x}/${address.y}`;
    const plan = plans.get(key) ?? planTile(grid, address);
    plans.set(key, plan);
    return plan;
  }

  async function render(job: TileJob): Promise<Buffer> {
    const code = uniformCode(job);
    // The copy drops the spare room that the encoder leaves behind the bytes.
    if (code === undefined) return Buffer.from((await paint(job)).slice().buffer);
    const png = uniform.get(code) ?? Buffer.from(encodeTile(paintUniform(code)));
    uniform.set(code, png);
    return png;
  }

  return (frame, address) =>
    drawn.forceFetch(`${frame.id}/${address.z}/${address.x}/${address.y}`, {
      context: { frame, address },
    });
}
