import { LogManager } from '@maplibre/maplibre-react-native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { Failures, type Watched } from './failures';
import { BASE_SOURCE } from './ground-layers';
import type { RainLayer } from './plan';

/**
 * The library has no event for a single source, only for a render with nothing missing. One that
 * stands for this long can't be from before the newest layers were added.
 */
const QUIET_MS = 120;

/** The only sign of a failed source or tile. An id has no spaces, and the cause follows it. */
const FAILED_SOURCE = /Failed to load (?:tile \S+ for )?source (\S+):(?: |$)/;
const FAILED_FILE = /Failed to load (?:glyph range|sprite)/;

interface LoadReports {
  onPartialRender: () => void;
  onFullRender: () => void;
  /** The map needs other tiles now, or all of them again. */
  onNewView: () => void;
}

/** Tells playback which frames the phone's map has loaded, from its renders and its log. */
export function useLoadReports(
  { layers, onEvent }: Watched,
  onBaseMapFailure: (cause: string) => void,
): LoadReports {
  const [failures] = useState(() => new Failures());
  const whole = useRef(false);
  const quiet = useRef<ReturnType<typeof setTimeout>>(undefined);

  const onLog = useEffectEvent(({ message }: { message: string }): boolean => {
    const id = FAILED_SOURCE.exec(message)?.[1];
    if (id === BASE_SOURCE || FAILED_FILE.test(message)) {
      onBaseMapFailure(message);
      return true;
    }
    if (id) failures.note(id, { layers, onEvent });
    return id !== undefined && failures.has(id);
  });

  useEffect(() => failures.keep(layers), [failures, layers]);

  useEffect(() => {
    LogManager.onLog((log) => onLog(log));
    return () => {
      LogManager.onLog(() => false);
      clearTimeout(quiet.current);
      failures.keep([]);
    };
  }, [failures]);

  const noteRender = (isWhole: boolean, judged: RainLayer[]): void => {
    whole.current = isWhole;
    clearTimeout(quiet.current);
    if (!isWhole || judged.length === 0) return;
    quiet.current = setTimeout(() => {
      const tiles = judged.filter(({ id }) => !failures.has(id)).map((layer) => layer.tiles);
      if (tiles.length > 0) onEvent({ type: 'loaded', tiles });
    }, QUIET_MS);
  };

  const unready = layers.filter(({ ready }) => !ready);
  const shown = layers.filter(({ visible }) => visible);
  return {
    onPartialRender: () => noteRender(false, []),
    onFullRender: () => noteRender(true, unready),
    onNewView: () => {
      onEvent({ type: 'viewMoved' });
      // A move within the loaded tiles brings no further render.
      noteRender(whole.current, shown);
    },
  };
}
