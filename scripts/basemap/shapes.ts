import type { Feature, GeoJsonProperties, Geometry, Position } from 'geojson';

import { radians } from '@/core/geo';
import { lerp } from '@/core/numbers';

const KM_PER_DEGREE = 111.2;

export function featureOf(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

/** In the square of the ring's own units. */
export function areaOf(ring: Position[]): number {
  let twice = 0;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1]!;
    const to = ring[index]!;
    twice += (to[0]! - from[0]!) * (to[1]! + from[1]!);
  }
  return Math.abs(twice / 2);
}

export function areaKm2(ring: Position[]): number {
  return areaOf(ring) * KM_PER_DEGREE ** 2 * Math.cos(radians(ring[0]?.[1] ?? 0));
}

/** Cuts off each corner (Chaikin's method), by `most` or less, so that long edges stay in place. */
export function cutCorners(line: Position[], most: number): [number, number][] {
  const cut: [number, number][] = [];
  const add = (from: Position, to: Position, share: number): void => {
    cut.push([lerp(from[0]!, to[0]!, share), lerp(from[1]!, to[1]!, share)]);
  };
  const [first, last] = [line[0]!, line.at(-1)!];
  const isRing = first[0] === last[0] && first[1] === last[1];

  if (!isRing) add(first, first, 0);
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const share = Math.min(0.25, most / Math.hypot(to[0]! - from[0]!, to[1]! - from[1]!));
    add(from, to, share);
    add(from, to, 1 - share);
  }
  if (isRing) cut.push(cut[0]!);
  else add(last, last, 0);
  return cut;
}
