import { describe, expect, test } from 'vitest';

import released from '../fixtures/device-2.json';

import { PLATFORMS } from './host/device';
import type { System } from './host/native/system';
import { PATIENCE } from './host/screen';
import { withDemo } from './support';

const launch = withDemo();

const { installId } = released.alerts.data;
const NO_ALERTS = { alerts: [], unwatched: [], pushed: false };

describe.each(PLATFORMS)('on %s', (platform) => {
  /** Opens the app, and waits until it asks for its alerts. Returns the id that it gave. */
  async function open(system: Partial<System>) {
    let id: string;
    const phone = launch({
      platform,
      system: {
        ...system,
        intercept({ pathname }, init) {
          if (!pathname.startsWith('/alerts/')) return undefined;
          if (pathname !== '/alerts/collect') return Response.json({});
          id = new Headers(init.headers).get('authorization').replace('Bearer ', '');
          return Response.json(NO_ALERTS);
        },
      },
    });
    if (system.appState === 'background') phone.runTask('collect-alerts');
    await expect.poll(() => id, PATIENCE).toBeDefined();
    return { ...phone.system, id };
  }

  test('the install id leaves storage, serves a locked phone, and is not restored to another', async () => {
    const entries = Object.entries(released).map(([key, entry]) => [key, JSON.stringify(entry)]);
    const { storage, secrets, id } = await open({ storage: new Map(entries) });
    expect(id).toBe(installId);
    await expect.poll(() => [...storage.values()].join(), PATIENCE).not.toContain(installId);

    const locked = await open({
      storage: new Map(storage),
      secrets,
      locked: true,
      appState: 'background',
    });
    expect(locked.id).toBe(installId);

    const backedUp = new Map([...secrets].filter(([, { isBackedUp }]) => isBackedUp));
    const another = await open({ storage: new Map(storage), secrets: backedUp });
    expect(another.id).toMatch(/^[\da-f-]{36}$/);
    expect(another.id).not.toBe(installId);
  });
});
