/** Where the map looks, and how closely. */

import { create } from 'zustand';

import { zoomFor } from '@/core/base-map';
import type { Coordinates } from '@/core/geo';
import { clamp } from '@/core/numbers';

export const CAMERA_MS = 400;
export const WORLD_ZOOM = 0;

/** The map's width on a usual phone. A wider screen shows more, at the same scale. */
const PHONE_POINTS = 358;
const OPENING_KM = 150;
const CLOSEST_KM = 15;

/** The map ends here, short of the poles. */
const FARTHEST_LATITUDE = 85;

export interface MapView extends Coordinates {
  zoom: number;
}

function zoomToSpan(km: number, lat: number): number {
  return zoomFor(km / PHONE_POINTS, clamp(lat, -FARTHEST_LATITUDE, FARTHEST_LATITUDE));
}

export function openingView({ lat, lon }: Coordinates): MapView {
  return { lat, lon, zoom: zoomToSpan(OPENING_KM, lat) };
}

export function closestZoom({ lat }: Coordinates): number {
  return zoomToSpan(CLOSEST_KM, lat);
}

/** Null without a map. It changes throughout a gesture, so only the scale bar subscribes. */
export const useMapView = create<{ view: MapView | null }>(() => ({ view: null }));

export function setMapView(view: MapView | null): void {
  useMapView.setState({ view });
}
