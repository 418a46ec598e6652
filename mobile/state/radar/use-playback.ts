import { useNetInfo } from '@react-native-community/netinfo';
import { type Dispatch, useEffect, useReducer } from 'react';

import {
  advance,
  awaited,
  FRAME_MS,
  IDLE,
  type Playback,
  type PlaybackEvent,
} from '@/core/radar/playback';
import type { MapFrame } from '@/core/radar/frame-list';
import { MINUTE, SECOND } from '@/core/time';

/** Frames that take longer than this are loaded anew. */
const PATIENCE = 6 * SECOND;

/** Nobody is still studying a frame after this long, and it would pass for the present. */
const LONGEST_PAUSE = 15 * MINUTE;

/** Runs the playback model against the clock. Once not `active`, it rests on the latest scan. */
export function usePlayback(
  frames: readonly MapFrame[],
  active: boolean,
): [Playback, Dispatch<PlaybackEvent>] {
  const [playback, send] = useReducer(advance, IDLE);
  const metered = useNetInfo().details?.isConnectionExpensive ?? false;
  // During the render, so that no picture pairs a new list's graph with the old list's map.
  if (frames !== playback.frames || metered !== playback.metered) {
    send({ type: 'frames', frames, metered });
  }

  const { playing, touched, mounts, index } = playback;
  const running = playing && !awaited(playback);
  const mostUrgent = mounts.find(({ ready }) => !ready)?.tiles;
  const pausedAt = touched && !playing ? playback.frames[index]?.time : undefined;

  useEffect(() => {
    if (!active) send({ type: 'reset' });
  }, [active]);

  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => send({ type: 'tick' }), FRAME_MS);
    return () => clearInterval(timer);
  }, [running]);

  useEffect(() => {
    if (!active || mostUrgent === undefined) return;
    const timer = setInterval(() => send({ type: 'timedOut' }), PATIENCE);
    return () => clearInterval(timer);
  }, [active, mostUrgent]);

  useEffect(() => {
    if (pausedAt === undefined) return;
    const timer = setTimeout(() => send({ type: 'reset' }), LONGEST_PAUSE);
    return () => clearTimeout(timer);
  }, [pausedAt]);

  return [playback, send];
}
