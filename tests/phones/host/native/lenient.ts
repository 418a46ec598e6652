/** Gives a stand-in every method that it doesn't define, so that it lists only those that matter. */
export function lenient<Known extends object>(
  known: Known,
  answer = (_method: string): unknown => undefined,
): Known {
  return new Proxy(known, {
    get(target, name) {
      if (name in target || typeof name === 'symbol' || name === 'then') return target[name];
      return () => answer(name);
    },
  });
}
