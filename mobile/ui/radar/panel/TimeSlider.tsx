import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { nearestIndex } from '@/core/lists';
import { RADIUS, SIZE } from '@/theme/metrics';

import { percent } from '../../chart/geometry';
import { tick } from '../../kit/haptics';
import { themedStyles } from '../../kit/theme';

import { PANEL } from './size';

const THUMB = 18;

/** How far the system's thumb stays from the slider's ends. It reaches out by as much. */
const TRAVEL_INSET = Platform.OS === 'android' ? 16 : 10;

interface TimeSliderProps {
  /** Where each frame lies, in percent. */
  positions: readonly number[];
  index: number;
  nowIndex: number;
  onGrab: () => void;
  onSeek: (index: number) => void;
  /** Colours for the track, which then gets a ring for a thumb so that they show through. */
  children?: ReactNode;
}

/**
 * The system's slider takes the touches. Track and thumb are drawn here, since it can't colour
 * a track in parts, and its thumb would rest between two frames.
 */
export function TimeSlider({
  positions,
  index,
  nowIndex,
  onGrab,
  onSeek,
  children,
}: TimeSliderProps): ReactNode {
  const styles = useStyles();
  const at = positions[index] ?? 0;
  return (
    // Keyboards and screen readers step the graph's control, which can speak the rain as well.
    <View aria-hidden style={styles.row}>
      <View style={[styles.track, Boolean(children) && styles.thick]}>{children}</View>
      {children && <View style={[styles.now, { left: percent(positions[nowIndex] ?? 0) }]} />}
      <View style={[styles.thumb, children ? styles.ring : styles.disc, { left: percent(at) }]} />
      <Slider
        testID="radar-slider"
        style={styles.slider}
        maximumValue={100}
        value={at}
        tapToSeek
        thumbSize={20}
        thumbTintColor="transparent"
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        onSlidingStart={onGrab}
        onValueChange={(value) => {
          const to = nearestIndex(positions, value);
          if (to === index) return;
          tick();
          onSeek(to);
        }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { height: PANEL.track, justifyContent: 'center', pointerEvents: 'box-none' },
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
    pointerEvents: 'none',
  },
  thick: { height: 8 },
  now: {
    position: 'absolute',
    width: 1.5,
    height: 14,
    marginLeft: -0.75,
    backgroundColor: colors.heading,
  },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: THUMB / 2,
    pointerEvents: 'none',
  },
  disc: { backgroundColor: colors.button },
  ring: { borderWidth: 3, borderColor: colors.heading },
  slider: {
    position: 'absolute',
    left: -TRAVEL_INSET,
    right: -TRAVEL_INSET,
    top: (PANEL.track - SIZE.touch) / 2,
    height: SIZE.touch,
    // Android's slider is lower than this box. A touch beside it goes to the graph's control.
    pointerEvents: 'box-none',
  },
}));
