import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(asset: number): Promise<string> {
  // Android can't read a bundled asset until it has been copied out.
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).text();
}
