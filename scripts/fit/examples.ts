/** Examples to fit to: the network's inputs at a node, and the rain that then fell there. */

import { MINUTE } from '@/core/time';
import { NO_DATA, type Scan, UNITS_PER_MM } from '@/server/radar/grid/cells';
import { analyse, type Analysis, type Layer } from '@/server/radar/nowcast/analysis';
import { rescale, sample } from '@/server/radar/nowcast/field';
import {
  createPaths,
  LEAD_INPUTS,
  LONGEST_LEAD_MINUTES,
  PATH_INPUTS,
  type Paths,
} from '@/server/radar/nowcast/paths';
import { finestCells } from '@/server/radar/nowcast/pyramid';

import { historyOf, type LoadedEvent } from './events';
import { pickIndex, type Random } from './random';
import { createVariation } from './variation';

const STARTS = 40;
const LEADS_PER_START = 8;
const NODES_PER_LEAD = 250;
/** Three leads in four are at most this long: that is where there is most to learn. */
const USUAL_LEAD_MINUTES = 70;
const LEAST_AHEAD_MINUTES = 30;

export type Group = 'source' | 'place' | 'path' | 'lead';

export interface Examples {
  inputs: [group: Group, name: string][];
  /** For each example its inputs, then the rate that fell in mm/h. */
  rows: Float32Array;
}

function inputsOf({ source, place }: Analysis): Examples['inputs'] {
  const named = (group: Group, names: readonly string[]): Examples['inputs'] =>
    names.map((name) => [group, name]);
  const nameOf = ({ name }: Layer): string => name;
  return [
    ...named('source', source.map(nameOf)),
    ...named('place', place.map(nameOf)),
    ...named('path', PATH_INPUTS),
    ...named('lead', LEAD_INPUTS),
  ];
}

function readLayers(layers: Layer[], x: number, y: number): number[] {
  return layers.map(({ field, level }) => {
    const ratio = 2 ** (level - 1);
    return sample(field, rescale(x, ratio), rescale(y, ratio));
  });
}

/** The inputs at a node, or null where the network wouldn't be asked. */
export function inputsAt(analysis: Analysis, paths: Paths, x: number, y: number): number[] | null {
  const { east, south } = paths.velocity;
  const fromX = x - paths.reach * east.values[y * east.width + x]!;
  const fromY = y - paths.reach * south.values[y * east.width + x]!;
  if (!paths.mayRain(x, y, fromX, fromY)) return null;
  const along = new Float32Array(PATH_INPUTS.length);
  paths.read(x, y, fromX, fromY, along);
  return readLayers(analysis.source, fromX, fromY).concat(
    readLayers(analysis.place, x, y),
    Array.from(along),
    paths.leadInputs,
  );
}

/** A feed may have just begun, so one history in four is cut short. */
function historyAt(scans: Scan[], start: number, random: Random): Scan[] {
  const first = random() < 0.25 ? start - 1 - pickIndex(random, 4) : 0;
  return historyOf(scans.slice(Math.max(0, first), start + 1));
}

/** Every event gives about as many, from starts spread over its length. */
export function drawExamples({ grid, scans, stepMinutes }: LoadedEvent, random: Random): Examples {
  const lastStart = scans.length - 1 - Math.ceil(LEAST_AHEAD_MINUTES / stepMinutes);
  if (lastStart < 1) throw new Error(`An event must last over ${LEAST_AHEAD_MINUTES} minutes`);
  const rows: number[] = [];
  let inputs: Examples['inputs'] = [];

  for (let order = 0; order < STARTS; order++) {
    const start = 1 + Math.floor(((order + random()) / STARTS) * lastStart);
    const { shape, rateScale, timeScale, vary } = createVariation(grid, random);
    const history = historyAt(scans, start, random).map(vary);
    const side = 2 * finestCells(shape).factor;
    const analysis = analyse(shape, history);
    const pathsAt = createPaths(analysis);
    const leadOf = ({ time }: Scan): number => (timeScale * (time - scans[start]!.time)) / MINUTE;
    inputs = inputsOf(analysis);

    for (let draw = 0; draw < LEADS_PER_START; draw++) {
      const longest = draw % 4 === 0 ? LONGEST_LEAD_MINUTES : USUAL_LEAD_MINUTES;
      const later = scans.slice(start + 1).filter((scan) => leadOf(scan) <= longest);
      const outcome = later[pickIndex(random, later.length)];
      if (!outcome) continue;
      const paths = pathsAt(leadOf(outcome));
      for (
        let tries = 0, found = 0;
        found < NODES_PER_LEAD && tries < 50 * NODES_PER_LEAD;
        tries++
      ) {
        const [column, row] = [pickIndex(random, grid.width), pickIndex(random, grid.height)];
        const at = row * grid.width + column;
        if (outcome.cells[at] === NO_DATA || history.at(-1)!.cells[at] === NO_DATA) continue;
        const values = inputsAt(analysis, paths, Math.floor(column / side), Math.floor(row / side));
        if (!values) continue;
        rows.push(...values, (outcome.cells[at]! * rateScale) / UNITS_PER_MM);
        found++;
      }
    }
  }
  return { inputs, rows: Float32Array.from(rows) };
}
