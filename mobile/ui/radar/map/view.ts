/** Where the map looks, and how closely. */

import { create } from 'zustand';

import { ALL_TOWNS_ZOOM, zoomFor } from '@/core/base-map';
import type { Coordinates } from '@/core/geo';

export const CAMERA_MS = 400;
export const WORLD_ZOOM = 0;

/** The map's width on a usual phone. A wider screen shows more, at the same scale. */
const PHONE_POINTS = 358;
const OPENING_KM = 150;
const CLOSEST_KM = 15;

export interface MapView extends Coordinates {
  zoom: number;
}

export function openingView({ lat, lon }: Coordinates): MapView {
  return { lat, lon, zoom: zoomFor(OPENING_KM / PHONE_POINTS, lat) };
}

export function closestZoom({ lat }: Coordinates): number {
  return Math.max(ALL_TOWNS_ZOOM, zoomFor(CLOSEST_KM / PHONE_POINTS, lat));
}

/** Null without a map. It changes throughout a gesture, so only the scale bar subscribes. */
export const useMapView = create<{ view: MapView | null }>(() => ({ view: null }));

export function setMapView(view: MapView | null): void {
  useMapView.setState({ view });
}

/** A map that replaces another, as for a new theme, goes on where that one looked. */
export function currentView(start: Coordinates): MapView {
  return useMapView.getState().view ?? openingView(start);
}
