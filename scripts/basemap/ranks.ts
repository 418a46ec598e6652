/** Decides from which zoom each town is drawn, so that every view has a few, evenly spread. */

import { ALL_TOWNS_ZOOM, TILE_POINTS, tilePosition } from '@/core/base-map';
import { clamp } from '@/core/numbers';

import type { Town } from '../geonames';

const FIRST_DISTRICT_ZOOM = 9;

/** A town of the usual size for a zoom needs this much room. Each zoom's is a quarter of the last. */
const USUAL = { zoom: 6, people: 80_000, shrink: 4, room: 38 };

/** A larger town needs less room and a smaller one more, so a village is named only in a void. */
const ROOM = { least: 24, most: 110, power: 0.22 };

/** Smaller towns than this share of the usual size wait, however empty their surroundings. */
const SMALLEST_SHARE = 1 / 200;

export interface RankedTown extends Town {
  rank: number;
}

interface Position {
  x: number;
  y: number;
}

/** The towns that are drawn at one zoom, in squares as large as the most room that any needs. */
class Crowd {
  private readonly squares = new Map<number, Position[]>();

  private static key({ x, y }: Position, across = 0, down = 0): number {
    return (Math.floor(x / ROOM.most) + across) * 2 ** 14 + Math.floor(y / ROOM.most) + down;
  }

  add(position: Position): void {
    const key = Crowd.key(position);
    this.squares.set(key, [...(this.squares.get(key) ?? []), position]);
  }

  leavesRoom(position: Position, room: number): boolean {
    const isNear = ({ x, y }: Position): boolean =>
      (x - position.x) ** 2 + (y - position.y) ** 2 < room ** 2;
    return [0, -1, 1].every((across) =>
      [0, -1, 1].every(
        (down) => !this.squares.get(Crowd.key(position, across, down))?.some(isNear),
      ),
    );
  }
}

/** Takes the towns largest first, and returns them by rank. A town stays once it has appeared. */
export function rankTowns(towns: Town[]): RankedTown[] {
  const ranked: RankedTown[] = [];
  let waiting = [...towns].sort((a, b) => Number(a.isDistrict) - Number(b.isDistrict));

  for (let zoom = 0; zoom < ALL_TOWNS_ZOOM; zoom++) {
    const usual = USUAL.people * USUAL.shrink ** (USUAL.zoom - zoom);
    const onScreen = (town: Town): Position => tilePosition(town, zoom + Math.log2(TILE_POINTS));
    const crowd = new Crowd();
    for (const town of ranked) crowd.add(onScreen(town));

    waiting = waiting.filter((town) => {
      const share = town.population / usual;
      if (share < SMALLEST_SHARE || (town.isDistrict && zoom < FIRST_DISTRICT_ZOOM)) return true;
      const room = clamp(USUAL.room / share ** ROOM.power, ROOM.least, ROOM.most);
      const position = onScreen(town);
      if (!crowd.leavesRoom(position, room)) return true;
      crowd.add(position);
      ranked.push({ ...town, rank: zoom });
      return false;
    });
  }
  return ranked.concat(waiting.map((town) => ({ ...town, rank: ALL_TOWNS_ZOOM })));
}
