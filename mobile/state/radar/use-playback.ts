import { useNetInfo } from '@react-native-community/netinfo';
import { type Dispatch, useEffect, useReducer, useState } from 'react';

import {
  advance,
  awaited,
  FRAME_MS,
  IDLE,
  type Playback,
  type PlaybackEvent,
} from '@/core/radar/playback';
import { MINUTE, SECOND } from '@/core/time';

/** Frames that take longer than this are loaded anew. */
const PATIENCE = 6 * SECOND;

/** Nobody is still studying a frame after this long, and it would pass for the present. */
const LONGEST_PAUSE = 15 * MINUTE;

/**
 * Runs the playback model against the clock. It returns to now when it stops being `active`, and
 * when the `subject` changes: whatever names the place and range that the frames are of.
 */
export function usePlayback(
  { frames, nowIndex }: Pick<Playback, 'frames' | 'nowIndex'>,
  subject: string,
  active: boolean,
): [Playback, Dispatch<PlaybackEvent>] {
  const [playback, send] = useReducer(advance, IDLE);
  const metered = useNetInfo().details?.isConnectionExpensive ?? false;
  // During the render, so that no picture pairs a new list's graph with the old list's map.
  if (
    frames !== playback.frames ||
    nowIndex !== playback.nowIndex ||
    metered !== playback.metered
  ) {
    send({ type: 'frames', frames, nowIndex, metered });
  }
  const [lastSubject, setLastSubject] = useState(subject);
  if (subject !== lastSubject) {
    setLastSubject(subject);
    send({ type: 'reset' });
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
