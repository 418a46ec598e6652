import { encodeTile, paintTile, type TileJob } from './paint';

export function draw(job: TileJob): Uint8Array {
  return encodeTile(paintTile(job));
}
