export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** The index of the time that is closest to the wanted one. */
export function nearestIndex(times: readonly number[], wanted: number): number {
  const gaps = times.map((time) => Math.abs(time - wanted));
  return gaps.indexOf(Math.min(...gaps));
}

export function chunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
