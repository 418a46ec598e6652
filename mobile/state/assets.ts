import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

/** Android can't read a bundled asset until it has been copied out. */
export async function assetUri(asset: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return localUri ?? uri;
}

export async function readAssetRange(
  asset: number,
  offset: number,
  length: number,
): Promise<ArrayBuffer> {
  // The default mode also asks to write, which an app may not do in its own bundle.
  const handle = new File(await assetUri(asset)).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length).buffer;
  } finally {
    handle.close();
  }
}
