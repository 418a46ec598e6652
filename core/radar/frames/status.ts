import type { FrameList } from './list';

export interface Status {
  title: string;
  message?: string;
  /** What the user can do about it. */
  remedy?: 'wait' | 'retry';
}

/** Headlines for when there is no sentence. */
export const CHECKING = 'Checking for rain…';
export const NO_OUTLOOK = 'Rain outlook unavailable';

const NO_MODEL_MAP = {
  budget: "The server's allowance of model maps is used up for now.",
  provider: "The weather model didn't answer.",
};

interface Circumstances {
  online: boolean;
  /** The list, a tapped spot's rain or a run of tiles didn't come. */
  failed: boolean;
  loading: boolean;
  list: FrameList | undefined;
  mapless: boolean;
}

/** What keeps the map from showing rain, if anything. */
export function statusOf({ online, failed, loading, list, mapless }: Circumstances): Status | null {
  if (!online || failed) {
    const message = online ? "The server didn't answer." : "You're offline.";
    return { title: 'Radar needs a connection', message, remedy: 'retry' };
  }
  if (list?.unavailable) {
    const message = NO_MODEL_MAP[list.unavailable];
    return { title: 'No rain map right now', message, remedy: 'retry' };
  }
  if (!list?.frames.length) {
    return loading
      ? { title: 'Loading the rain map…', remedy: 'wait' }
      : { title: 'No radar here', message: 'No radar covers this place.' };
  }
  return mapless
    ? {
        title: "The map can't be shown here",
        message: 'The graph below still tells when it rains.',
      }
    : null;
}
