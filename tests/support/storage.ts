import type { Locality } from '@/core/places';

/** The keys and values that earlier use would have left. The places' ids are `p0`, `p1` and so on. */
export function storageOf(places: Locality[], stored: Record<string, object> = {}) {
  const saved = places.map((place, order) => [
    `place:p${order}`,
    { ...place, id: `p${order}`, order, isCurrent: false, alertsEnabled: true, createdAt: '' },
  ]);
  const entries = { session: { onboarded: true }, ...Object.fromEntries(saved), ...stored };
  return Object.entries(entries).map(([key, data]): [string, string] => [
    key,
    JSON.stringify({ version: 1, data }),
  ]);
}
