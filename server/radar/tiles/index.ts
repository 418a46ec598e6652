import { LRUCache } from 'lru-cache';

import { MEGABYTE } from '../limits';
import { UNKNOWN } from '../store/codes';
import { BLOCK, storedBlock } from '../store/raster';
import type { RainFrame } from '../store/shelf';
import type { Workers } from '../workers';

import { encodeTile, paintUniform, type TileJob } from './paint';
import { planTile, type TileAddress, type TilePlan } from './plan';

const CACHE_BYTES = 64 * MEGABYTE;
/** A cached tile's key and bookkeeping. */
const TILE_OVERHEAD = 512;
const PLANS = 2000;

/** Answers at once where it can, and otherwise when a worker has drawn the tile. */
export type Tiles = (frame: RainFrame, address: TileAddress) => Buffer | Promise<Buffer>;

export function jobFor({ picture }: RainFrame, plan: TilePlan): TileJob {
  const { across, down, columns, rows } = plan.window;
  const raster = picture.levels[plan.level]!;
  const blocks = Array.from({ length: columns * rows }, (_, at) => {
    const block = storedBlock(raster, across + (at % columns), down + Math.floor(at / columns));
    // Sending a view to a worker would copy the whole frame behind it.
    return typeof block === 'number' ? block : block.slice();
  });
  return { plan, blocks };
}

/** The code that fills the whole tile, if the blocks show that without being inflated. */
function uniformCode({ plan: { window, mesh }, blocks }: TileJob): number | undefined {
  const [first = UNKNOWN] = blocks;
  if (typeof first !== 'number' || blocks.some((block) => block !== first)) return undefined;
  const isInside = (position: number, at: number): boolean =>
    position >= 0 && position <= (at % 2 ? window.rows : window.columns) * BLOCK;
  return first === UNKNOWN || mesh.every(isInside) ? first : undefined;
}

export function createTiles(workers: Workers): Tiles {
  const drawn = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (png) => png.length + TILE_OVERHEAD,
  });
  const drawing = new Map<string, Promise<Buffer>>();
  const plans = new LRUCache<string, TilePlan>({ max: PLANS });
  const uniform = new Map<number, Buffer>();

  function planFor({ grid }: RainFrame, address: TileAddress): TilePlan {
    const key = `${grid.key}/${address.z}/${address.x}/${address.y}`;
    const plan = plans.get(key) ?? planTile(grid, address);
    plans.set(key, plan);
    return plan;
  }

  function remember(key: string, png: Buffer): Buffer {
    drawn.set(key, png);
    return png;
  }

  function draw(key: string, job: TileJob): Buffer | Promise<Buffer> {
    const code = uniformCode(job);
    if (code !== undefined) {
      const png = uniform.get(code) ?? Buffer.from(encodeTile(paintUniform(code)));
      uniform.set(code, png);
      return remember(key, png);
    }
    const pending = workers
      .draw(job)
      .then((png) => remember(key, Buffer.from(png.slice().buffer)))
      .finally(() => drawing.delete(key));
    drawing.set(key, pending);
    return pending;
  }

  return (frame, address) => {
    const key = `${frame.id}/${address.z}/${address.x}/${address.y}`;
    return drawn.get(key) ?? drawing.get(key) ?? draw(key, jobFor(frame, planFor(frame, address)));
  };
}
