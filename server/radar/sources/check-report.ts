/** What the scan checks did, for whoever runs the backend. */

import type { Coordinates } from '@/core/geo';
import { round } from '@/core/numbers';

import { FAULT_REASONS, type Finding, type Hole, isSound } from '../checks';
import type { Grid } from '../grid/geometry';
import { isoSeconds } from '../readers/time';

type Dropout = Coordinates & { km2: number; lastSeen: string; bridged: boolean };

/** A part with nothing to tell is left out. All but `setAside` are of the newest sound scan. */
export interface CheckReport {
  setAside?: { time: string; fault: string; reason: string }[];
  dropouts?: Dropout[];
  clutterCells?: number;
  spokeCells?: number;
}

function dropoutOf(grid: Grid, { window, km2, lastSeen, isFresh }: Hole): Dropout {
  const middle = { col: (window.left + window.right) / 2, row: (window.top + window.bottom) / 2 };
  const { lat, lon } = grid.coordinatesAt(middle);
  return {
    lat: round(lat, 1),
    lon: round(lon, 1),
    km2: round(km2),
    lastSeen: isoSeconds(lastSeen),
    bridged: isFresh,
  };
}

export function reportOn(grid: Grid, findings: readonly Finding[]): CheckReport {
  const setAside = findings.flatMap(({ traits, fault }) =>
    fault ? { time: isoSeconds(traits.time), fault, reason: FAULT_REASONS[fault] } : [],
  );
  const newest = findings.findLast(isSound);
  return {
    setAside: setAside.length > 0 ? setAside : undefined,
    dropouts: newest?.holes.length ? newest.holes.map((hole) => dropoutOf(grid, hole)) : undefined,
    clutterCells: newest?.repair.clutter.length || undefined,
    spokeCells: newest?.repair.spokes.length || undefined,
  };
}

/** The lines for the log, each under its subject, so that what goes on is said only once. */
export function linesAbout(grid: Grid, findings: readonly Finding[]): Map<string, string> {
  const lines = new Map<string, string>();
  const say = (line: string, subject = line): void =>
    void (lines.has(subject) || lines.set(subject, line));
  for (const finding of findings) {
    const scan = `the scan of ${isoSeconds(finding.traits.time)}`;
    if (!isSound(finding)) {
      say(`set aside ${scan}: ${FAULT_REASONS[finding.fault]}`);
      continue;
    }
    for (const hole of finding.holes) {
      const { km2, lat, lon, lastSeen, bridged } = dropoutOf(grid, hole);
      const outcome = bridged ? 'bridged with the forecast from' : 'unknown now, and last seen in';
      const line = `${scan} lacks ${km2} km² around ${lat},${lon}: ${outcome} the scan of ${lastSeen}`;
      say(line, `${outcome} ${lastSeen} ${lat},${lon}`);
    }
    const { clutter, spokes } = finding.repair;
    if (clutter.length > 0) say(`removing clutter: ${clutter.length} cells in ${scan}`, 'clutter');
    if (spokes.length > 0) say(`removing spokes: ${spokes.length} cells in ${scan}`, 'spokes');
  }
  return lines;
}
