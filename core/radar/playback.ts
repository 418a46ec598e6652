/**
 * Radar playback as a pure model. It decides which frames a map holds and which one it shows,
 * and a frame is shown only once all of it has loaded. Both map views just follow it.
 */

import { nearestIndex } from '../lists';

import { latestScanIndex, type ReelFrame } from './reel';

export const FRAME_MS = 500;

/** Each mounted frame holds its tiles as textures, so only a window of them is kept. */
const AHEAD = 9;
const BEHIND = 2;
const AHEAD_WHEN_THRIFTY = 2;
const LOADING_AT_ONCE = 3;

/** After this many failed loads, the loop passes over a frame until its next round. */
const SKIP_AFTER = 2;

export interface Mount {
  tiles: string;
  /** Rises with each retry, which makes the map load the frame anew. */
  attempt: number;
  ready: boolean;
}

export interface Playback {
  frames: readonly ReelFrame[];
  /** The frame that the user, or the loop, is at. */
  index: number;
  /** The frame on the map: the last whole one, while the one at `index` loads. */
  shown: ReelFrame | null;
  mounts: readonly Mount[];
  playing: boolean;
  /** Until the user plays or scrubs, the position follows the latest scan. */
  touched: boolean;
  /** On mobile data, little is loaded before Play. */
  metered: boolean;
  /** Without a map there is nothing to wait for. */
  mapless: boolean;
}

export type PlaybackEvent =
  | { type: 'frames'; frames: readonly ReelFrame[]; metered: boolean }
  | { type: 'play' | 'pause' | 'tick' | 'viewMoved' | 'mapFailed' | 'mapReady' }
  | { type: 'seek'; index: number }
  | { type: 'loaded' | 'failed'; tiles: readonly string[] };

export const IDLE: Playback = {
  frames: [],
  index: 0,
  shown: null,
  mounts: [],
  playing: false,
  touched: false,
  metered: false,
  mapless: false,
};

/** The address of the frame that is being waited for, if any. */
export function awaited({ frames, index, mounts }: Playback): string | undefined {
  return mounts.find(({ tiles, ready }) => !ready && tiles === frames[index]?.tiles)?.tiles;
}

function following({ frames, index }: Playback): number {
  return (index + 1) % Math.max(1, frames.length);
}

function changeMounts(
  state: Playback,
  tiles: readonly string[],
  change: (mount: Mount) => Mount,
): Playback {
  return {
    ...state,
    mounts: state.mounts.map((mount) => (tiles.includes(mount.tiles) ? change(mount) : mount)),
  };
}

function apply(state: Playback, event: PlaybackEvent): Playback {
  switch (event.type) {
    case 'frames': {
      const { frames, metered } = event;
      const at = state.touched ? state.frames[state.index] : undefined;
      const index = at
        ? nearestIndex(
            frames.map(({ time }) => time),
            at.time,
          )
        : latestScanIndex(frames);
      const playing = state.playing && frames.length > 1;
      return { ...state, frames, metered, playing, index: Math.max(0, index) };
    }
    case 'play':
      return { ...state, playing: state.frames.length > 1, touched: true };
    case 'pause':
      return { ...state, playing: false };
    case 'seek':
      return { ...state, index: event.index, playing: false, touched: true };
    case 'tick':
      return state.playing && !awaited(state) ? { ...state, index: following(state) } : state;
    case 'loaded':
      return changeMounts(state, event.tiles, (mount) => ({ ...mount, ready: true }));
    case 'failed':
      return changeMounts(state, event.tiles, ({ tiles, attempt }) => ({
        tiles,
        attempt: attempt + 1,
        ready: false,
      }));
    case 'viewMoved': {
      // Other tiles are needed now, and those of the visible frame come first.
      const visible = state.mounts.filter(({ tiles }) => tiles === state.shown?.tiles);
      return { ...state, mounts: visible.map((mount) => ({ ...mount, ready: false })) };
    }
    case 'mapFailed':
    case 'mapReady':
      return { ...state, mapless: event.type === 'mapFailed' };
  }
}

function skipIfHopeless(state: Playback): Playback {
  const stuck = state.mounts.find(({ tiles }) => tiles === awaited(state));
  const hopeless = state.playing && stuck !== undefined && stuck.attempt >= SKIP_AFTER;
  return hopeless ? { ...state, index: following(state) } : state;
}

/** Shows the wanted frame if it is ready, and slides the window of mounted frames to it. */
function settle(state: Playback): Playback {
  const { frames, index, metered, touched } = state;
  const wanted = frames[index];
  if (!wanted || state.mapless) return { ...state, shown: wanted ?? null, mounts: [] };

  const held = new Map(state.mounts.map((mount) => [mount.tiles, mount]));
  const isReady = held.get(wanted.tiles)?.ready ?? false;
  const shown = isReady ? wanted : state.shown;

  const ahead = metered && !touched ? AHEAD_WHEN_THRIFTY : AHEAD;
  const steps = (count: number, way: number): number[] =>
    Array.from({ length: count }, (_, n) => way * (n + 1));
  const window = [0, ...steps(ahead, 1), ...steps(metered ? 0 : BEHIND, -1)].flatMap(
    (step) => frames.at((index + step) % frames.length)?.tiles ?? [],
  );

  let vacancies = isReady || state.playing ? LOADING_AT_ONCE : 1;
  const mounts = [...new Set([...window, ...(shown ? [shown.tiles] : [])])].flatMap((tiles) => {
    const mount = held.get(tiles);
    if (!mount) return vacancies-- > 0 ? { tiles, attempt: 0, ready: false } : [];
    // A frame that keeps failing must not hold up the others.
    if (!mount.ready && (mount.attempt === 0 || !state.playing)) vacancies--;
    return mount;
  });
  return { ...state, shown, mounts };
}

export function advance(state: Playback, event: PlaybackEvent): Playback {
  return settle(skipIfHopeless(apply(state, event)));
}
