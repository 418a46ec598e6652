import { describe, expect, it } from 'vitest';

import { loadEvent } from '@/scripts/fit/events';
import { checkedHistory } from '@/server/radar/checks';
import { NO_DATA } from '@/server/radar/grid/cells';
import { cellsWithin, withDropout } from '@/tests/support/damage';
import { hasRecordedData, recorded } from '@/tests/support/recorded';

const load = (id: string) => loadEvent(recorded('radar', 'events', id));

describe.skipIf(!hasRecordedData)('the scan checks on recorded events', () => {
  it("take OPERA's clutter away, down to the rain around it", async () => {
    const { grid, scans } = await load('opera-20180824');
    const spots = [
      { lat: 44.143, lon: 2.782 },
      { lat: 51.56, lon: 5.08 },
      { lat: 50.049, lon: 1.566 },
    ].map(grid.cellAt);
    const [at19, at21, at23] = [4, 12, 20].map((index) => {
      const { cells } = checkedHistory(grid, scans.slice(0, index + 1)).at(-1);
      return spots.map(({ col, row }) => cells[row * grid.width + col] / 100);
    });
    expect(Math.max(...at19, ...at21, at23[0], at23[1])).toBeLessThan(0.5);
    // By then light rain has reached the coast.
    expect(at23[2]).toBeGreaterThan(0.5);
    expect(at23[2]).toBeLessThan(2.5);
  });

  it("take a spoke out of KNMI's scan", async () => {
    const { grid, scans } = await load('knmi-20210202');
    const spoke = cellsWithin(grid, { col: 670, row: 483 }, 15);
    const wetIn = ({ cells }) => spoke.filter((at) => cells[at] >= 50).length;
    expect(wetIn(scans[35])).toBeGreaterThan(100);
    expect(wetIn(checkedHistory(grid, scans.slice(30)).at(-1))).toBe(0);
  });

  it.each([NO_DATA, 0])('put the rain back into a hole of 100 km that holds %i', async (value) => {
    const { grid, scans } = await load('knmi-20110910');
    const hole = cellsWithin(grid, { col: 120, row: 170 }, 50);
    const isWet = (cell: number) => cell >= 50 && cell !== NO_DATA;
    const raining = hole.filter((at) => isWet(scans[21].cells[at]));
    const { cells } = checkedHistory(grid, withDropout(scans.slice(0, 22), 2, hole, value)).at(-1);
    expect(raining.length).toBeGreaterThan(1000);
    expect(raining.filter((at) => cells[at] < 50).length / raining.length).toBeLessThan(0.2);
  });
});
