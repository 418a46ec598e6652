/** A plain grid of numbers, and the few operations that the nowcast needs of it. */

export interface Field {
  width: number;
  height: number;
  values: Float32Array;
}

export function createField(width: number, height: number): Field {
  return { width, height, values: new Float32Array(width * height) };
}

/** Bilinear, with cell centres at whole numbers. Beyond the edge, the edge holds. */
export function sample({ width, height, values }: Field, x: number, y: number): number {
  const u = x < 0 ? 0 : x > width - 1 ? width - 1 : x;
  const v = y < 0 ? 0 : y > height - 1 ? height - 1 : y;
  const column = u | 0;
  const row = v | 0;
  const at = row * width + column;
  const right = column < width - 1 ? 1 : 0;
  const down = row < height - 1 ? width : 0;
  const share = u - column;
  const upper = values[at]! + (values[at + right]! - values[at]!) * share;
  const lower = values[at + down]! + (values[at + down + right]! - values[at + down]!) * share;
  return upper + (lower - upper) * (v - row);
}

/** The same position on a grid whose cells are `ratio` times as large. */
export function rescale(position: number, ratio: number): number {
  return (position + 0.5) / ratio - 0.5;
}

/** Half the size, smoothed by the kernel 1 3 3 1. */
export function halve({ width, height, values }: Field): Field {
  const half = createField((width + 1) >> 1, (height + 1) >> 1);
  const line = new Float32Array(width + 3);
  const start = (row: number): number => Math.max(0, Math.min(height - 1, row)) * width;
  for (let row = 0; row < half.height; row++) {
    const a = start(2 * row - 1);
    const b = start(2 * row);
    const c = start(2 * row + 1);
    const d = start(2 * row + 2);
    for (let x = 0; x < width; x++) {
      line[x + 1] = values[a + x]! + 3 * (values[b + x]! + values[c + x]!) + values[d + x]!;
    }
    line[0] = line[1]!;
    line.fill(line[width]!, width + 1);
    const out = half.values;
    for (let x = 0, at = row * half.width; x < width; x += 2, at++) {
      out[at] = (line[x]! + 3 * (line[x + 1]! + line[x + 2]!) + line[x + 3]!) / 64;
    }
  }
  return half;
}

/** Sets `out` to `coarse` at double size, plus `weight` times `detail`. */
export function enlarge(coarse: Field, detail: Field, weight: number, out: Field): Field {
  const { width, height, values } = out;
  const source = coarse.values;
  const fine = detail.values;
  const last = coarse.width - 1;
  for (let row = 0; row < height; row++) {
    const near = (row >> 1) * coarse.width;
    const farRow = Math.max(0, Math.min(coarse.height - 1, (row >> 1) + (row & 1 ? 1 : -1)));
    const far = farRow * coarse.width;
    const end = (row + 1) * width;
    let here = 0.75 * source[near]! + 0.25 * source[far]!;
    let before = here;
    for (let x = 0, at = row * width; x <= last; x++, at += 2) {
      const next = x < last ? 0.75 * source[near + x + 1]! + 0.25 * source[far + x + 1]! : here;
      values[at] = 0.75 * here + 0.25 * before + weight * fine[at]!;
      if (at + 1 < end) values[at + 1] = 0.75 * here + 0.25 * next + weight * fine[at + 1]!;
      before = here;
      here = next;
    }
  }
  return out;
}

/** Spreads each value with tails that fall off by e every `radius` cells, at a cost that doesn't depend on it. */
export function blur({ width, height, values }: Field, radius: number): Field {
  const out = values.slice();
  const keep = Math.exp(-1 / radius);
  const sweep = (first: number, stride: number, count: number): void => {
    let carried = 0;
    for (let step = 0, at = first; step < count; step++, at += stride) {
      out[at] = carried = out[at]! + (carried - out[at]!) * keep;
    }
  };
  for (let row = 0; row < height; row++) {
    sweep(row * width, 1, width);
    sweep((row + 1) * width - 1, -1, width);
  }
  for (let column = 0; column < width; column++) {
    sweep(column, width, height);
    sweep((height - 1) * width + column, -width, height);
  }
  return { width, height, values: out };
}
