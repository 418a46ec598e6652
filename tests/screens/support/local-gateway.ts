import type { AlertNotice, PushGateway } from '@/core/alerts/api';

export const CHANGES = ['register', 'updatePlaces', 'setPrefs'];

/** Stands in for the backend: it records the calls, and hands out the alerts that a test adds. */
export const local = {
  /** The names of the calls that fail. */
  failing: [] as string[],
  calls: [] as [name: string, payload: unknown][],
  pending: [] as AlertNotice[],
  uncheckedSince: null as number | null,
  last: (name: string) => local.calls.findLast(([called]) => called === name)?.[1],
};

const record = (name: string) => async (_installId: string, payload: unknown) => {
  if (local.failing.includes(name)) throw new Error('Unreachable');
  local.calls.push([name, payload]);
};

export const gateway: PushGateway = {
  register: record('register'),
  updatePlaces: record('updatePlaces'),
  setPrefs: record('setPrefs'),
};

export async function fetchAlerts(installId: string, shown: string[]) {
  await record('collect')(installId, shown);
  local.pending = local.pending.filter(({ id }) => !shown.includes(id));
  return {
    alerts: local.pending,
    unwatched: [],
    pushed: false,
    uncheckedSince: local.uncheckedSince,
  };
}
