import { createElement, useImperativeHandle } from 'react';

// Plain host components, whose props the tests can read.
export const Map = 'MLMap';
export const RasterSource = 'MLRasterSource';
export const GeoJSONSource = 'MLGeoJSONSource';
export const Layer = 'MLLayer';

/** The real camera's moves return promises, though their types say otherwise. */
export const camera = { flyTo: jest.fn(async () => {}) };

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  return createElement('MLCamera', props);
}

/** Like the real one, it holds a single handler. Tests call `LogManager.handler` to log a line. */
export const LogManager = {
  handler: (_log) => false,
  onLog(handler) {
    LogManager.handler = handler;
  },
};
