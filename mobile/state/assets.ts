import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Android can't read a bundled asset until it has been copied out. */
export async function assetUri(asset: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return localUri ?? uri;
}

export async function readAsset(asset: number): Promise<string> {
  return new File(await assetUri(asset)).text();
}
