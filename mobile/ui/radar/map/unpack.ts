import { Directory, File, Paths } from 'expo-file-system';

import { assetUri } from '@/state/assets';

import { FONT_STACK, GLYPHS, type MapFiles, SHAPES } from './files';

/** The map finds glyphs by folder and file name, which bundled assets don't keep. */
export async function unpackMapFiles(): Promise<MapFiles> {
  const root = new Directory(Paths.cache, 'glyphs');
  const folder = new Directory(root, FONT_STACK);
  folder.create({ intermediates: true, idempotent: true });
  for (const [range, asset] of Object.entries(GLYPHS)) {
    await new File(await assetUri(asset)).copy(new File(folder, `${range}.pbf`), {
      overwrite: true,
    });
  }
  return {
    land: await assetUri(SHAPES.land),
    details: await assetUri(SHAPES.details),
    glyphs: `${root.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`,
  };
}
