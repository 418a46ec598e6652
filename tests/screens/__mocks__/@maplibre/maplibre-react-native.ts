// Plain host components, whose props the tests can read.
export const Map = 'MLMap';
export const Camera = 'MLCamera';
export const RasterSource = 'MLRasterSource';
export const GeoJSONSource = 'MLGeoJSONSource';
export const Layer = 'MLLayer';
