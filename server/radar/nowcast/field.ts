/** A plain grid of numbers, and the few operations that the nowcast needs of it. */

export interface Size {
  width: number;
  height: number;
}

export interface Field extends Size {
  values: Float32Array;
}

export function createField({ width, height }: Size): Field {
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

/** The value of the cell that a position lies in. Beyond the edge, the edge holds. */
export function nearest({ width, height, values }: Field, x: number, y: number): number {
  const column = x < 0 ? 0 : Math.min(width - 1, (x + 0.5) | 0);
  const row = y < 0 ? 0 : Math.min(height - 1, (y + 0.5) | 0);
  return values[row * width + column]!;
}

/** How many cells a position lies outside a field. */
export function beyond({ width, height }: Size, x: number, y: number): number {
  const isInside = x >= 0 && y >= 0 && x <= width - 1 && y <= height - 1;
  return isInside ? 0 : Math.max(-x, -y, x - width + 1, y - height + 1);
}

/** The same position on a grid whose cells are `ratio` times as large. */
export function rescale(position: number, ratio: number): number {
  return (position + 0.5) / ratio - 0.5;
}

/** Half the size, smoothed by the kernel 1 3 3 1. */
export function halve({ width, height, values }: Field): Field {
  const half = createField({ width: (width + 1) >> 1, height: (height + 1) >> 1 });
  const out = half.values;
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
    line[width + 1] = line[width + 2] = line[width]!;
    for (let x = 0, at = row * half.width; x < width; x += 2, at++) {
      out[at] = (line[x]! + 3 * (line[x + 1]! + line[x + 2]!) + line[x + 3]!) / 64;
    }
  }
  return half;
}

/** The field, and `count` ever halved copies. */
export function halvings(field: Field, count: number): Field[] {
  const fields = [field];
  while (fields.length <= count) fields.push(halve(fields.at(-1)!));
  return fields;
}

/** Twice the size, bilinear. */
export function enlarge(coarse: Field, size: Size): Field {
  const field = createField(size);
  const { width, height, values } = field;
  const source = coarse.values;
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
      values[at] = 0.75 * here + 0.25 * before;
      if (at + 1 < end) values[at + 1] = 0.75 * here + 0.25 * next;
      before = here;
      here = next;
    }
  }
  return field;
}

/** Blurs over about one cell, by the kernel 1 4 6 4 1. */
export function smooth(field: Field): Field {
  const { width, height, values } = field;
  const result = createField(field);
  const out = result.values;
  const line = new Float32Array(width + 4);
  const start = (row: number): number => Math.max(0, Math.min(height - 1, row)) * width;
  for (let row = 0; row < height; row++) {
    const a = start(row - 2);
    const b = start(row - 1);
    const c = row * width;
    const d = start(row + 1);
    const e = start(row + 2);
    for (let x = 0; x < width; x++) {
      line[x + 2] =
        values[a + x]! +
        4 * (values[b + x]! + values[d + x]!) +
        6 * values[c + x]! +
        values[e + x]!;
    }
    line[0] = line[1] = line[2]!;
    line[width + 2] = line[width + 3] = line[width + 1]!;
    for (let x = 0; x < width; x++) {
      out[c + x] =
        (line[x]! + 4 * (line[x + 1]! + line[x + 3]!) + 6 * line[x + 2]! + line[x + 4]!) / 256;
    }
  }
  return result;
}

/** Blurs over about `2 ** octaves` cells, at the field's own size. */
export function spread(field: Field, octaves: number): Field {
  return octaves === 0 ? smooth(field) : enlarge(spread(halve(field), octaves - 1), field);
}

/** `a` times `share`, plus `b` times `otherShare`. */
export function blend(a: Field, share: number, b: Field, otherShare: number): Field {
  const result = createField(a);
  const [out, first, second] = [result.values, a.values, b.values];
  for (let at = 0; at < out.length; at++) out[at] = share * first[at]! + otherShare * second[at]!;
  return result;
}

export function multiply(a: Field, b: Field): Field {
  const result = createField(a);
  const [out, first, second] = [result.values, a.values, b.values];
  for (let at = 0; at < out.length; at++) out[at] = first[at]! * second[at]!;
  return result;
}

/** `a` over `b`, which tends to 0 where `b` is less than `least`. */
export function divide(a: Field, b: Field, least: number): Field {
  const result = createField(a);
  const [out, first, second] = [result.values, a.values, b.values];
  for (let at = 0; at < out.length; at++) out[at] = first[at]! / (second[at]! + least);
  return result;
}

export function magnitude(field: Field): Field {
  const result = createField(field);
  const [out, values] = [result.values, field.values];
  for (let at = 0; at < out.length; at++) out[at] = Math.abs(values[at]!);
  return result;
}

/** For small fields: with callbacks in the operations above too, a nowcast is 6% slower or more. */
export function mapField(field: Field, change: (value: number) => number): Field {
  const result = createField(field);
  const [out, values] = [result.values, field.values];
  for (let at = 0; at < out.length; at++) out[at] = change(values[at]!);
  return result;
}

/** How many cells each one lies from the nearest that is marked, by straight and diagonal steps. */
export function distancesTo(field: Field, isMarked: (value: number) => boolean): Field {
  const distances = mapField(field, (value) => (isMarked(value) ? 0 : Infinity));
  const { width, values } = distances;
  // One sweep from the top left, and one more with the field turned round.
  for (let sweep = 0; sweep < 2; sweep++, values.reverse()) {
    for (let at = 0, x = 0; at < values.length; at++, x = x + 1 < width ? x + 1 : 0) {
      let least = values[at]!;
      if (x > 0) least = Math.min(least, values[at - 1]! + 1);
      if (at >= width) {
        least = Math.min(least, values[at - width]! + 1);
        if (x > 0) least = Math.min(least, values[at - width - 1]! + Math.SQRT2);
        if (x < width - 1) least = Math.min(least, values[at - width + 1]! + Math.SQRT2);
      }
      values[at] = least;
    }
  }
  return distances;
}
