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
import type { ReelFrame } from '@/core/radar/reel';
import { SECOND } from '@/core/time';

/** A frame that takes longer than this is loaded anew. */
const PATIENCE = 6 * SECOND;

/** Runs the playback model against the clock. It pauses when it is no longer `active`. */
export function usePlayback(
  frames: readonly ReelFrame[],
  active: boolean,
): [Playback, Dispatch<PlaybackEvent>] {
  const [playback, send] = useReducer(advance, IDLE);
  const metered = useNetInfo().details?.isConnectionExpensive ?? false;
  const waitingFor = awaited(playback);
  const running = playback.playing && waitingFor === undefined;

  useEffect(() => send({ type: 'frames', frames, metered }), [frames, metered]);

  useEffect(() => {
    if (!active) send({ type: 'pause' });
  }, [active]);

  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => send({ type: 'tick' }), FRAME_MS);
    return () => clearInterval(timer);
  }, [running]);

  useEffect(() => {
    if (!active || waitingFor === undefined) return;
    const timer = setInterval(() => send({ type: 'failed', tiles: [waitingFor] }), PATIENCE);
    return () => clearInterval(timer);
  }, [active, waitingFor]);

  return [playback, send];
}
