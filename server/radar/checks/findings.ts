/** Judges scans in the order of their times, by their traits alone. */

import { LATE_AFTER } from '@/core/radar/rain/series';

import type { GridShape } from '../grid/cells';
import { pickHistory } from '../nowcast';

import { clutterIn, type ClutterMap, updateClutterMap, WATCH, watchSpecks } from './clutter';
import { findHoles, findSilences, type Hole, type Silence, silentSquares } from './dropouts';
import { faultOf, type ScanFault } from './faults';
import { findSpokes, type Spokes } from './spokes';
import { squareOf, type Squares } from './squares';
import type { Traits } from './traits';

/** What is false in one scan. */
export interface Cleaning {
  time: number;
  clutter: Uint32Array;
  spokes: Uint32Array;
  /** Squares whose dry cells are unknown. */
  silent: number[];
}

/** A hole, and the scans from which its rain is forecast. */
export interface Bridge extends Hole {
  history: Cleaning[];
}

/** All that is done to a sound scan. Equal repairs give equal cells. */
export interface Repair extends Cleaning {
  bridges: Bridge[];
}

interface SetAside {
  traits: Traits;
  fault: ScanFault;
}

export interface Sound {
  traits: Traits;
  fault?: undefined;
  repair: Repair;
  holes: Hole[];
  /** False while later scans can still change it: the first hour's clutter is told by the whole hour. */
  isFinal: boolean;
  /** What the next scan is judged by. */
  memory: { clutter: ClutterMap; spokes: Spokes; silences: Silence[]; seen: Squares['seen'] };
}

export type Finding = SetAside | Sound;

export const isSound = (finding: Finding): finding is Sound => finding.fault === undefined;

/** A hole is looked for in the fresh scans, and then followed for as long as it lasts. */
function holesIn(
  shape: GridShape,
  squares: Squares,
  time: number,
  earlier: readonly Sound[],
): Hole[] {
  const steps = earlier.map(
    ({ traits }, index) => (earlier[index + 1]?.traits.time ?? time) - traits.time,
  );
  const freshFor = Math.min(LATE_AFTER, ...steps) + LATE_AFTER;
  const followed = earlier.at(-1)?.holes.map(({ lastSeen }) => lastSeen) ?? [];
  const sightings = earlier
    .map(({ traits, memory }) => ({
      time: traits.time,
      seen: memory.seen,
      isFresh: time - traits.time <= freshFor,
    }))
    .filter((sighting) => sighting.isFresh || followed.includes(sighting.time));
  return findHoles(shape, squares, sightings);
}

/** Its history has no bridges of its own, so that no forecast is ever made from another. */
function bridgeOver(hole: Hole, earlier: readonly Sound[]): Bridge {
  const cleanings = earlier
    .map(({ repair: { bridges: _, ...cleaning } }) => cleaning)
    .filter(({ time }) => time <= hole.lastSeen);
  const used = pickHistory(cleanings.map(({ time }) => time));
  return { ...hole, history: cleanings.filter(({ time }) => used.includes(time)) };
}

/** A scan with what is told from the scans before it alone. */
type Screened =
  SetAside | (Pick<Sound, 'traits' | 'fault'> & { spokes: Spokes; silences: Silence[] });

function screenScans(
  shape: GridShape,
  scans: readonly Traits[],
  judged: readonly Finding[],
): Screened[] {
  const sound = judged.filter(isSound).map(({ traits }) => traits);
  let last: Pick<Sound['memory'], 'spokes' | 'silences'> | undefined =
    judged.findLast(isSound)?.memory;
  let previous: Screened | Finding | undefined = judged.at(-1);
  return scans.map((traits) => {
    const spokeSquares = new Set(
      last?.spokes.cells.map((at) => squareOf(shape, traits.squares, at)),
    );
    const background = { sound, spokeSquares };
    const fault = faultOf(traits, background, previous);
    if (fault) return (previous = { traits, fault });
    last = {
      spokes: findSpokes(shape, traits, sound.at(-1), last?.spokes.flashes ?? []),
      silences: findSilences(traits, background, last?.silences ?? []),
    };
    sound.push(traits);
    return (previous = { traits, ...last });
  });
}

/** `all` are the traits of every sound scan, later ones too. */
function examine(
  shape: GridShape,
  { traits, spokes, silences }: Exclude<Screened, SetAside>,
  earlier: readonly Sound[],
  all: readonly Traits[],
): Sound {
  const { time, squares } = traits;
  const watchEnd = Math.max(time, all[0]!.time + WATCH);
  const watched = all.filter((other) => other.time <= watchEnd && other.time >= watchEnd - WATCH);
  const watch = watchSpecks(shape, watched);
  const known = earlier.at(-1)?.memory.clutter ?? new Map();
  const clutterMap = updateClutterMap(known, watch.isSure ? watch.cells : [], traits);
  const clutter = clutterIn(traits, new Set([...clutterMap.keys(), ...watch.cells]));

  const silent = silentSquares(traits, silences);
  const seen = silent.length > 0 ? squares.seen.slice() : squares.seen;
  for (const at of silent) seen[at] = 0;
  const holes = holesIn(shape, { ...squares, seen }, time, earlier);
  const bridges = holes.filter(({ isFresh }) => isFresh).map((hole) => bridgeOver(hole, earlier));

  return {
    traits,
    repair: { time, clutter, spokes: spokes.cells, silent, bridges },
    holes,
    isFinal: all.at(-1)!.time >= watchEnd,
    memory: { clutter: clutterMap, spokes, silences, seen },
  };
}

/** Gives a finding for each of the scans, which follow those that are `judged` already. */
export function* judgeScans(
  shape: GridShape,
  scans: readonly Traits[],
  judged: readonly Finding[] = [],
): Generator<Finding> {
  const screened = screenScans(shape, scans, judged);
  const all = [...judged, ...screened].flatMap(({ traits, fault }) => (fault ? [] : traits));
  const sound = judged.filter(isSound);
  for (const scan of screened) {
    if (!scan.fault) sound.push(examine(shape, scan, sound, all));
    yield scan.fault ? scan : sound.at(-1)!;
  }
}
