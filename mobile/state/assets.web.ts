import { Asset } from 'expo-asset';

export async function readAsset(asset: number): Promise<string> {
  return (await fetch(Asset.fromModule(asset).uri)).text();
}
