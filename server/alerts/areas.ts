/** An alert belongs to an area: the 5 km around the spot that it was raised for. */

import type { WatchedPlace } from '@/core/alerts/api';
import { type Coordinates, radians, sharesWeather } from '@/core/geo';

import type { AlertEvent } from './database/schema';

/** In earth radii: 13 km, which is more than an area is wide. */
const CUBE_SIZE = 0.002;

/** Without a spot, only a saved place is known to be where it was. */
export function isAbout({ spot, placeId }: AlertEvent, place: WatchedPlace): boolean {
  return spot ? sharesWeather(spot, place) : placeId === place.id && !place.isCurrent;
}

/** Its position in space, counted in cubes. These have no seam at the date line or the poles. */
function inCubes({ lat, lon }: Coordinates): [number, number, number] {
  const [north, east] = [radians(lat), radians(lon)];
  const across = Math.cos(north) / CUBE_SIZE;
  return [across * Math.cos(east), across * Math.sin(east), Math.sin(north) / CUBE_SIZE];
}

const cubeOf = (spot: Coordinates): string => inCubes(spot).map(Math.floor).join();

/** The eight cubes that hold everything within half a cube of the spot. */
function cubesAround(spot: Coordinates): string[] {
  const both = (at: number): number[] => [Math.round(at) - 1, Math.round(at)];
  const [x, y, z] = inCubes(spot);
  return both(x).flatMap((i) => both(y).flatMap((j) => both(z).map((k) => `${i},${j},${k}`)));
}

/** Finds a place's events without measuring the way to each, for an install with thousands. */
export class EventsByArea {
  private readonly shelves = new Map<string, AlertEvent[]>();

  constructor(events: AlertEvent[]) {
    for (const event of events) this.add(event);
  }

  add(event: AlertEvent): void {
    const shelf = event.spot ? cubeOf(event.spot) : event.placeId;
    this.shelves.set(shelf, [...(this.shelves.get(shelf) ?? []), event]);
  }

  about(place: WatchedPlace): AlertEvent[] {
    return [place.id, ...cubesAround(place)]
      .flatMap((shelf) => this.shelves.get(shelf) ?? [])
      .filter((event) => isAbout(event, place));
  }
}
