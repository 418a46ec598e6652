/**
 * Radar playback as a pure model. It decides which frames a map holds and which one it shows,
 * and a frame is shown only once all of it has loaded. Both map views just follow it.
 */

import { nearestIndex } from '../../lists';
import type { MapFrame } from '../frames/list';

export const FRAME_MS = 500;

/** Each mounted frame holds its tiles as textures, so only a window of them is kept. */
const AHEAD = 9;
const BEHIND = 2;
const AHEAD_WHEN_THRIFTY = 2;
const LOADING_AT_ONCE = 3;

/** After this many failed loads in a row, a frame is not worth waiting for in silence. */
const HOPELESS_AFTER = 2;

export interface Mount {
  tiles: string;
  /** Rises with each retry, which makes the map load the frame anew. */
  attempt: number;
  /** Failed loads since it was last whole. */
  failures: number;
  ready: boolean;
}

export interface Playback {
  frames: readonly MapFrame[];
  /** The frame for the present, on which the screen rests. */
  nowIndex: number;
  /** The frame that the timeline is at. The loop moves it only to a frame that is whole. */
  index: number;
  /** The frame on the map: the last whole one, while the one that the user chose loads. */
  shown: MapFrame | null;
  /** The frame shown before. It stays mounted, as iOS can remove a layer before it shows the next. */
  replaced: MapFrame | null;
  mounts: readonly Mount[];
  playing: boolean;
  /** The loop's next step is due, and waits for its frame. */
  overdue: boolean;
  /** Until the user plays or scrubs, the position follows the present. */
  touched: boolean;
  /** On mobile data, little is loaded before Play. */
  metered: boolean;
  /** Without a map there is nothing to wait for. */
  mapless: boolean;
}

export type PlaybackEvent =
  | { type: 'frames'; frames: readonly MapFrame[]; nowIndex: number; metered: boolean }
  | { type: 'play' | 'pause' | 'tick' | 'reset' }
  | { type: 'seek'; index: number }
  | { type: 'viewMoved' | 'mapFailed' | 'mapReady' }
  | { type: 'loaded' | 'failed'; tiles: readonly string[] }
  /** Fails every frame that is still loading. */
  | { type: 'timedOut' };

export const IDLE: Playback = {
  frames: [],
  nowIndex: 0,
  index: 0,
  shown: null,
  replaced: null,
  mounts: [],
  playing: false,
  overdue: false,
  touched: false,
  metered: false,
  mapless: false,
};

const PAUSED = { playing: false, overdue: false };

/** The mount of the frame that lies so many steps after the position, unless it is whole. */
function loading({ frames, index, mounts }: Playback, steps: number): Mount | undefined {
  const frame = frames[(index + steps) % frames.length];
  return mounts.find(({ tiles, ready }) => !ready && tiles === frame?.tiles);
}

function isHopeless(mount: Mount | undefined): boolean {
  return (mount?.failures ?? 0) >= HOPELESS_AFTER;
}

/** The frame that is being waited for, if any. */
export function awaited(state: Playback): Mount | undefined {
  return loading(state, 0) ?? (state.overdue ? loading(state, 1) : undefined);
}

/** The frame that is waited for keeps failing. */
export function isStalled(state: Playback): boolean {
  return isHopeless(awaited(state));
}

/** The map holds all the rain of the timeline's moment, so what is blank there is dry. */
export function isMapWhole(state: Playback): boolean {
  return Boolean(state.frames[state.index]?.tiles) && !loading(state, 0);
}

function changeMounts(
  state: Playback,
  applies: (mount: Mount) => boolean,
  change: (mount: Mount) => Mount,
): Playback {
  return {
    ...state,
    mounts: state.mounts.map((mount) => (applies(mount) ? change(mount) : mount)),
  };
}

function retried({ tiles, attempt, failures }: Mount): Mount {
  return { tiles, attempt: attempt + 1, failures: failures + 1, ready: false };
}

function reset(state: Playback): Playback {
  return { ...state, ...PAUSED, touched: false, index: state.nowIndex };
}

/** The position keeps its time. A pause on a time that the list has left behind is forgotten. */
function withFrames(state: Playback, frames: readonly MapFrame[]): Playback {
  const at = state.frames[state.index];
  const times = frames.map(({ time }) => time);
  const keepsPosition =
    at && state.touched && times.length > 1 && (state.playing || at.time >= Math.min(...times));
  return keepsPosition
    ? { ...state, frames, index: nearestIndex(times, at.time) }
    : reset({ ...state, frames });
}

function apply(state: Playback, event: PlaybackEvent): Playback {
  switch (event.type) {
    case 'frames':
      return withFrames(
        { ...state, nowIndex: event.nowIndex, metered: event.metered },
        event.frames,
      );
    case 'play':
      return { ...state, playing: state.frames.length > 1, touched: true };
    case 'pause':
      return { ...state, ...PAUSED };
    case 'reset':
      return reset(state);
    case 'seek':
      return { ...state, ...PAUSED, index: event.index, touched: true };
    case 'tick':
      return { ...state, overdue: state.playing };
    case 'loaded':
      return changeMounts(
        state,
        ({ tiles }) => event.tiles.includes(tiles),
        (mount) => ({ ...mount, failures: 0, ready: true }),
      );
    case 'failed':
      return changeMounts(state, ({ tiles }) => event.tiles.includes(tiles), retried);
    case 'timedOut':
      return changeMounts(state, ({ ready }) => !ready, retried);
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

/** Takes the loop's step if a whole frame follows, passing over hopeless ones on the way. */
function stepIfDue(state: Playback): Playback {
  const { frames, index, mounts, playing, overdue, mapless } = state;
  const present = loading(state, 0);
  if (!playing || !(present ? isHopeless(present) : overdue)) return state;

  for (let steps = 1; steps < frames.length; steps++) {
    const next = (index + steps) % frames.length;
    const wanted = frames[next]?.tiles;
    const mount = mounts.find(({ tiles }) => tiles === wanted);
    if (mapless || !wanted || mount?.ready) return { ...state, index: next, overdue: false };
    if (!isHopeless(mount)) break;
  }
  return state;
}

/** Shows the wanted frame if it is ready, and slides the window of mounted frames to it. */
function settle(state: Playback): Playback {
  const { frames, index, metered, touched } = state;
  const wanted = frames[index];
  if (!wanted || state.mapless) return { ...state, shown: wanted ?? null, mounts: [] };

  const held = new Map(state.mounts.map((mount) => [mount.tiles, mount]));
  const isReady = !wanted.tiles || (held.get(wanted.tiles)?.ready ?? false);
  const shown = isReady ? wanted : state.shown;
  const replaced = shown?.tiles === state.shown?.tiles ? state.replaced : state.shown;
  const kept = [shown, replaced]
    .flatMap((frame) => frame?.tiles ?? [])
    .filter((tiles) => held.has(tiles));

  const ahead = metered && !touched ? AHEAD_WHEN_THRIFTY : AHEAD;
  const steps = (count: number, way: number): number[] =>
    Array.from({ length: count }, (_, n) => way * (n + 1));
  const window = [0, ...steps(ahead, 1), ...steps(metered ? 0 : BEHIND, -1)].flatMap(
    (step) => frames.at((index + step) % frames.length)?.tiles ?? [],
  );

  let vacancies = isReady || state.playing ? LOADING_AT_ONCE : 1;
  const mounts = [...new Set([...window, ...kept])].flatMap((tiles) => {
    const mount = held.get(tiles);
    if (!mount) return vacancies-- > 0 ? { tiles, attempt: 0, failures: 0, ready: false } : [];
    if (!mount.ready) vacancies--;
    return mount;
  });
  return { ...state, shown, replaced, mounts };
}

export function advance(state: Playback, event: PlaybackEvent): Playback {
  return settle(stepIfDue(apply(state, event)));
}
