import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { MapFrame } from '@/core/radar/frame-list';
import { relativeTime } from '@/core/radar/labels';
import { type Clock, formatTime } from '@/core/time';
import { useNow } from '@/state/clock';

import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

import { MAP_TEXT_SCALE, MapChip } from './MapChip';
import { useLasted } from './use-lasted';

/** A shorter wait isn't worth a flicker. */
const NOTICEABLE_MS = 200;

interface FrameLabelProps {
  frame: MapFrame;
  clock: Clock | null;
  /** What the rain is, unless it is a recent radar's. */
  caveat: string | null;
  buffering: boolean;
}

export function FrameLabel({ frame, clock, caveat, buffering }: FrameLabelProps): ReactNode {
  const { colors } = useTheme();
  const now = useNow();
  const waits = useLasted(buffering, NOTICEABLE_MS);
  return (
    <MapChip>
      {caveat && (
        <Text testID="map-caveat" variant="label" color="muted" maxScale={MAP_TEXT_SCALE}>
          {caveat}
        </Text>
      )}
      <Text testID="radar-time" variant="row" weight="bold" maxScale={MAP_TEXT_SCALE}>
        {clock ? formatTime(frame.time, clock) : relativeTime(frame.time, now)}
        {frame.forecast && (
          <Text variant="row" weight="bold" color="link" maxScale={MAP_TEXT_SCALE}>
            {' forecast'}
          </Text>
        )}
      </Text>
      {waits && <ActivityIndicator aria-label="Buffering" color={colors.accent} />}
    </MapChip>
  );
}
