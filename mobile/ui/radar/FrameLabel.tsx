import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ReelFrame } from '@/core/radar/reel';
import { formatClock } from '@/core/time';

import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

import { MAP_TEXT_SCALE, MapChip } from './MapChip';

/** A shorter wait isn't worth a flicker. */
const NOTICEABLE_MS = 200;

function Buffering(): ReactNode {
  const { colors } = useTheme();
  const [noticeable, setNoticeable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setNoticeable(true), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return noticeable && <ActivityIndicator aria-label="Buffering" color={colors.accent} />;
}

interface FrameLabelProps {
  frame: ReelFrame;
  zone: string;
  buffering: boolean;
}

export function FrameLabel({ frame, zone, buffering }: FrameLabelProps): ReactNode {
  return (
    <MapChip>
      <Text testID="radar-time" variant="row" weight="bold" maxScale={MAP_TEXT_SCALE}>
        {formatClock(frame.time, zone)}
        {frame.forecast && (
          <Text variant="row" weight="bold" color="link" maxScale={MAP_TEXT_SCALE}>
            {' forecast'}
          </Text>
        )}
      </Text>
      {buffering && <Buffering />}
    </MapChip>
  );
}
