import { z } from 'zod';

import { createPersistedStore } from '../storage/persisted-store';

/** Where the user left off. Unlike settings, none of it is chosen on a screen. */
export const useSession = createPersistedStore(
  'session',
  z.object({
    onboarded: z.boolean().catch(false),
    selectedId: z.string().nullable().catch(null),
    /** Remembered, so that a revoked location doesn't show while the system is being asked. */
    locationDenied: z.boolean().catch(false),
  }),
);
