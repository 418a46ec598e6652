import details from '@/assets/generated/map/details.geojson';
import extended from '@/assets/generated/map/extended.pbf';
import land from '@/assets/generated/map/land.geojson';
import latin from '@/assets/generated/map/latin.pbf';

export const SHAPES = { land, details };

/** Each range of characters, as the map asks for it. */
export const GLYPHS = { '0-255': latin, '256-511': extended };

export const FONT_STACK = 'Figtree';

/** Where a map view finds the bundled files. */
export type MapFiles = Record<keyof typeof SHAPES | 'glyphs', string>;
