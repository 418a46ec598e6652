import latin from '@/assets/generated/map/glyphs-0-255.pbf';
import extended from '@/assets/generated/map/glyphs-256-511.pbf';
import spriteIndex from '@/assets/generated/map/sprite-index.bin';
import spriteSheet from '@/assets/generated/map/sprite-sheet.bin';

export const FONT = 'Figtree';

/** The bundled files that a map asks for by name. One sprite serves screens of every density. */
export const NAMED_FILES: Record<string, number> = {
  [`${FONT}-0-255.pbf`]: latin,
  [`${FONT}-256-511.pbf`]: extended,
  'sprite.json': spriteIndex,
  'sprite.png': spriteSheet,
  'sprite@2x.json': spriteIndex,
  'sprite@2x.png': spriteSheet,
};

/** Where a map finds the base map. */
export interface MapFiles {
  /** The address of the archive, or those of its tiles. */
  tiles: { url: string } | { tiles: string[]; maxzoom: number };
  /** The address of the folder with the named files, with its last slash. */
  folder: string;
}
