/** Paints the nodes' rain at the grid's own size, with the scan's fine texture carried along. */

import { clamp } from '@/core/numbers';
import { RAIN_MM_PER_HOUR, TRACE_MM_PER_HOUR } from '@/core/radar/rain/series';

import { type GridShape, NO_DATA, UNITS_PER_MM } from '../grid/cells';

import type { Analysis } from './analysis';
import { blend, enlarge, type Field, rescale, sample, type Size } from './field';
import type { Paths } from './paths';
import { finestCells, fromLog, HIGHEST_MM_PER_HOUR, LOG_OF_CELL, toLog } from './pyramid';
import type { Survey } from './survey';

/** Texture is true at first. A fifth of it stays, so that later rain still looks like rain. */
const TEXTURE = { minutes: 13, lasting: 0.2 };
/** The network blurs out lumps of a few km over time, so a share of them is put back likewise. */
const LUMPS = { minutes: 45, lasting: 0.2 };
/** Where all the nodes around are below this, no texture lifts a cell into rain. */
const BARE_LOG = -0.5;

const STEPS_PER_LOG = 256;
const FIRST_STEP = Math.ceil(toLog(TRACE_MM_PER_HOUR) * STEPS_PER_LOG);
const FIRST_RAIN_STEP = Math.floor(toLog(RAIN_MM_PER_HOUR) * STEPS_PER_LOG);
const LAST_STEP = Math.floor(toLog(HIGHEST_MM_PER_HOUR) * STEPS_PER_LOG);
const CELL_OF_STEP = Uint16Array.from({ length: LAST_STEP + 1 }, (_, step) =>
  Math.round(fromLog((step + 0.5) / STEPS_PER_LOG) * UNITS_PER_MM),
);

/** A scan as the painting needs it. */
interface Canvas extends Size {
  /** How many cells make one of level 1, each way. */
  side: number;
  scan: Uint16Array;
  /** Dry where the radar sees, and without data elsewhere. */
  blank: Uint16Array;
  /** For each cell, the log rain that level 1 misses. */
  texture: Float32Array;
  frame: Uint16Array;
}

function createCanvas(shape: GridShape, cells: Uint16Array, coarse: Field): Canvas {
  const { width, height } = shape;
  const side = 2 * finestCells(shape).factor;
  const [blank, texture] = [new Uint16Array(cells.length), new Float32Array(cells.length)];
  const line = new Float32Array(coarse.width + 1);
  const places = Float32Array.from({ length: width }, (_, column) =>
    clamp(rescale(column, side), 0, coarse.width - 1),
  );
  for (let row = 0, at = 0; row < height; row++) {
    for (let x = 0; x < coarse.width; x++) line[x] = sample(coarse, x, rescale(row, side));
    for (let column = 0; column < width; column++, at++) {
      const cell = cells[at]!;
      const left = places[column]! | 0;
      const level = line[left]! + (line[left + 1]! - line[left]!) * (places[column]! - left);
      if (cell === NO_DATA) blank[at] = NO_DATA;
      else if (level > 0 || cell > 0) texture[at] = LOG_OF_CELL[cell]! - level;
    }
  }
  return { width, height, side, scan: cells, blank, texture, frame: new Uint16Array(cells.length) };
}

function addLumps(rain: Field, nodes: Int32Array, lumps: Field, paths: Paths, share: number): void {
  const { velocity, reach } = paths;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    if (rain.values[node]! < BARE_LOG) continue;
    const x = node % rain.width;
    const y = (node / rain.width) | 0;
    const fromX = x - reach * velocity.east.values[node]!;
    const fromY = y - reach * velocity.south.values[node]!;
    rain.values[node]! += share * sample(lumps, fromX, fromY);
  }
}

/**
 * Paints the squares between the nodes. The outermost reach beyond them, to the grid's edge.
 * As far as rain is steady, it is the scan's own, carried along.
 */
function paint(canvas: Canvas, rain: Field, surveyed: Survey, paths: Paths, share: number): void {
  const { unseen, steadiness } = surveyed;
  const { width, height, side, scan, texture, frame } = canvas;
  const { width: across, height: down, values } = rain;
  const [east, south] = [paths.velocity.east.values, paths.velocity.south.values];
  const [reach, perCell] = [side * paths.reach, 1 / side];

  for (let y = -1; y < down; y++) {
    const top = Math.max(0, y) * across;
    const bottom = Math.min(down - 1, y + 1) * across;
    const firstRow = y * side + (side >> 1);
    const rowFrom = Math.max(0, firstRow);
    const lastRow = Math.min(height, firstRow + side);
    for (let x = -1; x < across; x++) {
      const left = Math.max(0, x);
      const right = Math.min(across - 1, x + 1);
      const a = values[top + left]!;
      const b = values[top + right]!;
      const c = values[bottom + left]!;
      const d = values[bottom + right]!;
      const dry = unseen[top + left] ? NO_DATA : 0;
      // Drizzle from out of sight is no promise that nothing heavier comes.
      const first = dry === 0 ? FIRST_STEP : FIRST_RAIN_STEP;
      const isBare = a < BARE_LOG && b < BARE_LOG && c < BARE_LOG && d < BARE_LOG;
      const steady = steadiness[top + left]!;
      if (isBare && dry === 0 && steady === 0) continue;

      const backX = Math.floor(reach * east[top + left]! + 0.5) | 0;
      const backY = Math.floor(reach * south[top + left]! + 0.5) | 0;
      const firstColumn = x * side + (side >> 1);
      const from = Math.max(0, firstColumn);
      const to = Math.min(width, firstColumn + side);
      const isInside =
        from >= backX && to - backX <= width && rowFrom >= backY && lastRow - backY <= height;
      const back = isInside ? backY * width + backX : 0;
      const grain = isInside && !isBare ? share * STEPS_PER_LOG : 0;
      const held = isInside ? steady : 0;
      const inset = (from - firstColumn + 0.5) * perCell;
      for (let row = rowFrom; row < lastRow; row++) {
        const lower = (row - firstRow + 0.5) * perCell;
        const start = a + (c - a) * lower;
        const rise = (b + (d - b) * lower - start) * STEPS_PER_LOG;
        let level = start * STEPS_PER_LOG + rise * inset;
        for (let at = row * width + from, end = at + to - from; at < end; at++) {
          let drawn = level + grain * texture[at - back]!;
          if (held > 0 && scan[at - back] !== NO_DATA) {
            drawn += held * (LOG_OF_CELL[scan[at - back]!]! * STEPS_PER_LOG - drawn);
          }
          const index = drawn | 0;
          level += rise * perCell;
          if (frame[at] === NO_DATA) continue;
          frame[at] = index < first ? dry : CELL_OF_STEP[Math.min(index, LAST_STEP)]!;
        }
      }
    }
  }
}

/** Each call reuses one frame. */
export function createRenderer(
  shape: GridShape,
  scan: Uint16Array,
  analysis: Analysis,
): (rain: Field, survey: Survey, paths: Paths) => Uint16Array {
  const coarse = analysis.levels[1]!.rain;
  const canvas = createCanvas(shape, scan, coarse);
  const lumps = blend(coarse, 1, enlarge(analysis.rain(2), coarse), -1);

  return (rain, surveyed, paths) => {
    const { lead } = paths;
    const lumpShare = -LUMPS.lasting * Math.expm1(-lead / LUMPS.minutes);
    addLumps(rain, surveyed.nodes, lumps, paths, lumpShare);
    canvas.frame.set(canvas.blank);
    const fresh = Math.exp(-((lead / TEXTURE.minutes) ** 2));
    paint(canvas, rain, surveyed, paths, fresh + (1 - fresh) * TEXTURE.lasting);
    return canvas.frame;
  };
}
