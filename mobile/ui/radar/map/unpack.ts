import { Directory, File, Paths } from 'expo-file-system';

import { assetUri } from '@/state/map/assets';
import { ARCHIVE } from '@/state/map/base-map';

import { type MapFiles, NAMED_FILES } from './files';

/** Copies out the files that the map finds by name, which bundled assets don't keep. */
export async function unpackMapFiles(): Promise<MapFiles> {
  const folder = new Directory(Paths.cache, 'map');
  folder.create({ idempotent: true });
  const unpack = async ([name, asset]: [string, number]): Promise<void> =>
    new File(await assetUri(asset)).copy(new File(folder, name), { overwrite: true });
  const [archive] = await Promise.all([
    assetUri(ARCHIVE),
    ...Object.entries(NAMED_FILES).map(unpack),
  ]);
  // It has to be a file: an `asset://` address inside `pmtiles://` crashes Android.
  return { tiles: { url: `pmtiles://${archive}` }, folder: folder.uri.replace(/\/?$/, '/') };
}
