import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import { queryClient } from '../network/query-client';

/**
 * Android can't read a bundled asset until it has been copied out. Each request for that hashes the
 * whole copy, and two at once race on it, so it is made once, and again if the copy is cleared.
 */
export function assetUri(asset: number): Promise<string> {
  return queryClient.fetchQuery<string>({
    queryKey: ['asset', asset],
    networkMode: 'always',
    gcTime: Infinity,
    staleTime: ({ state }) => (state.data && new File(state.data).exists ? Infinity : 0),
    queryFn: async () => {
      const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
      return localUri ?? uri;
    },
  });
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
