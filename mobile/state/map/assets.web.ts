import { Asset } from 'expo-asset';
import { FetchSource } from 'pmtiles';

import { SECOND } from '@/core/time';

const TIMEOUT = 10 * SECOND;

export async function readAssetRange(
  asset: number,
  offset: number,
  length: number,
): Promise<ArrayBuffer> {
  const source = new FetchSource(Asset.fromModule(asset).uri);
  return (await source.getBytes(offset, length, AbortSignal.timeout(TIMEOUT))).data;
}
