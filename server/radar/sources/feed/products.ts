/**
 * The scans that a feed has read, kept apart by product and grid. Which of them it serves follows
 * from the scans and the time alone, never from their order of arrival, so backends agree.
 */

import { MINUTE } from '@/core/time';

import type { StoredScan } from '../../frames/image';
import { createGrid, type Grid } from '../../grid/geometry';
import type { FileScan } from '../../radar-read.worker';
import { type Product, productName, rankOf } from '../../readers/product';
import { REACH } from '../source';

import type { ListedFile } from './directory';

/** Clocks differ by this much. A scan dated further ahead waits for its time. */
export const CLOCK_SLACK = MINUTE;
/** A product that falls this far behind another, and two of its own steps, has stopped. */
const SILENCE = 20 * MINUTE;
/** However old, these few tell what a feed held and when it stopped. */
export const LAST_SCANS = 3;

interface HeldScan extends Omit<FileScan, 'geometry'> {
  grid: Grid;
  file: ListedFile;
}

/** The scans of one product on one grid. */
export interface ProductScans {
  key: string;
  product: Product;
  grid: Grid;
  credit: string;
  /** Oldest first, and never empty. */
  scans: StoredScan[];
  newestFile: ListedFile;
}

export interface ProductStore {
  /** Returns the key of the scan's product. */
  add: (read: FileScan, file: ListedFile) => string;
  has: (key: string, time: number) => boolean;
  /** The scans whose time has come, with the best product first. */
  bestFirst: (now: number) => ProductScans[];
  forgetOutOfReach: (now: number) => void;
}

function hasStopped({ scans }: ProductScans, newestOfAll: number): boolean {
  const newest = scans.at(-1)!.time;
  const step = newest - (scans.at(-2)?.time ?? newest);
  return newestOfAll - newest >= Math.max(SILENCE, Math.min(2 * step, 2 * SILENCE));
}

/** Compared in turn, and lower is better. A lone scan may be a stray, and gives no nowcast. */
function drawbacks(held: ProductScans, newestOfAll: number): number[] {
  const { product, scans, grid } = held;
  return [
    Number(hasStopped(held, newestOfAll)),
    rankOf(product),
    Number(scans.length === 1),
    Math.round(10 * Math.max(grid.cellKm.x, grid.cellKm.y)),
    -grid.width * grid.height,
  ];
}

function sortBestFirst(products: ProductScans[]): ProductScans[] {
  const newestOfAll = Math.max(...products.map(({ scans }) => scans.at(-1)!.time));
  return products.sort((a, b) => {
    const theirs = drawbacks(b, newestOfAll);
    const gaps = drawbacks(a, newestOfAll).map((ours, index) => ours - theirs[index]!);
    return gaps.find((gap) => gap !== 0) ?? (a.key < b.key ? -1 : 1);
  });
}

export function createProductStore(): ProductStore {
  const products = new Map<string, Map<number, HeldScan>>();

  function upTo(time: number, held: Map<number, HeldScan>): HeldScan[] {
    return [...held.values()]
      .filter(({ scan }) => scan.time <= time)
      .sort((a, b) => a.scan.time - b.scan.time);
  }

  return {
    add({ geometry, ...read }, file) {
      const grid = createGrid(geometry);
      const key = `${productName(read.product)} ${grid.key}`;
      const held = products.get(key) ?? new Map<number, HeldScan>();
      products.set(key, held);
      // Of two files for one time the later name wins, as a corrected file's usually is.
      const rival = held.get(read.scan.time);
      if (!rival || file.name >= rival.file.name) held.set(read.scan.time, { ...read, grid, file });
      return key;
    },
    has: (key, time) => products.get(key)?.has(time) ?? false,
    bestFirst: (now) =>
      sortBestFirst(
        [...products].flatMap(([key, held]) => {
          const due = upTo(now + CLOCK_SLACK, held);
          const newest = due.at(-1);
          if (!newest) return [];
          const { product, grid, credit, file: newestFile } = newest;
          return { key, product, grid, credit, newestFile, scans: due.map(({ scan }) => scan) };
        }),
      ),
    forgetOutOfReach(now) {
      const isNear = (time: number): boolean => Math.abs(time - now) <= REACH;
      const isLive = [...products.values()].some((held) =>
        upTo(now, held).some(({ scan }) => isNear(scan.time)),
      );
      for (const [key, held] of products) {
        const last = isLive ? [] : upTo(now, held).slice(-LAST_SCANS);
        for (const [time, scan] of held) {
          if (!isNear(time) && !last.includes(scan)) held.delete(time);
        }
        if (held.size === 0) products.delete(key);
      }
    },
  };
}
