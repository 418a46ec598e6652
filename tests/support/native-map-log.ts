/**
 * The errors that MapLibre Native logs, as its source words them: `onTileError` and `onGlyphsError`
 * in src/mbgl/renderer/render_orchestrator.cpp, and `onSourceError` in src/mbgl/style/style_impl.cpp.
 * Its issue 4462 quotes one from a device: "Failed to load tile 0/0/0=>0 for source municipios: …".
 */
export const NATIVE_LOG = {
  tile: (tile: string, source: string, cause: string) =>
    `Failed to load tile ${tile} for source ${source}: ${cause}`,
  source: (source: string, cause: string) => `Failed to load source ${source}: ${cause}`,
  glyphs: (range: string, font: string, cause: string) =>
    `Failed to load glyph range ${range} for font stack ${font}: ${cause}`,
};
