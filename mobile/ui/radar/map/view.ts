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

interface CameraState {
  /** Null without a map. It changes throughout a gesture, so only the scale bar subscribes. */
  view: MapView | null;
  /** Where the app last sent the map, unless the user has moved it since. */
  destination: MapView | null;
}

export const useMapView = create<CameraState>(() => ({ view: null, destination: null }));

export function noteView(view: MapView, isByUser: boolean): void {
  useMapView.setState(isByUser ? { view, destination: null } : { view });
}

export function noteDestination(destination: MapView): void {
  useMapView.setState({ destination });
}

export function forgetView(): void {
  useMapView.setState(useMapView.getInitialState());
}

/** Where the map comes to rest. A new map or a new padding goes on there, also during a flight. */
export function restingView(start: Coordinates): MapView {
  return useMapView.getState().destination ?? currentView(start);
}

export function currentView(start: Coordinates): MapView {
  return useMapView.getState().view ?? openingView(start);
}
