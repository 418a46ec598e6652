import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { awaited, type Playback, type PlaybackEvent } from '@/core/radar/playback';
import type { RadarView } from '@/state/radar/use-radar-view';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/theme/metrics';

import { IconButton } from '../../kit/Button';
import { themedStyles } from '../../kit/theme';
import { Touchable } from '../../kit/Touchable';

import { Readout } from './Readout';
import { PANEL, type PanelSize } from './size';
import { Timeline } from './Timeline';
import { useReadout } from './use-readout';

const HANDLE = { width: 72, reachAbove: 22 };

interface PlaybackPanelProps {
  view: RadarView;
  playback: Playback;
  send: (event: PlaybackEvent) => void;
  size: PanelSize;
  onFold: (folded: boolean) => void;
  /** Stands at the far end of the readout's first line. */
  accessory: ReactNode;
}

/** Play, the readout and the graph. A drag down, or its handle, folds it to a slider. */
export function PlaybackPanel({
  view,
  playback,
  send,
  size,
  onFold,
  accessory,
}: PlaybackPanelProps): ReactNode {
  const styles = useStyles();
  const words = useReadout(view, playback);
  const { playing, frames } = playback;
  const { folded, height, gutter } = size;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SPACE.lg, SPACE.lg])
    .failOffsetX([-SPACE.sm, SPACE.sm])
    .onEnd(({ translationY }, completed) => completed && onFold(translationY > 0));

  return (
    <GestureDetector gesture={drag}>
      <View
        testID="timeline"
        style={[styles.panel, { paddingLeft: SPACE.md + gutter }, !words && { height }]}
      >
        <IconButton
          label={playing ? 'Pause' : 'Play'}
          glyph={playing ? PauseIcon : PlayIcon}
          color="onButton"
          weight="fill"
          haptic
          disabled={frames.length < 2}
          onPress={() => send({ type: playing ? 'pause' : 'play' })}
          style={[styles.play, { top: folded ? (height - SIZE.touch) / 2 : PANEL.top }]}
        />
        {words && (
          <>
            <Readout words={words} buffering={awaited(playback) !== undefined} size={size} />
            <Timeline
              view={view}
              playback={playback}
              send={send}
              size={size}
              spoken={words.spoken}
            />
          </>
        )}
        <View style={styles.accessory}>{accessory}</View>
        <View style={styles.handleRow}>
          <Touchable
            aria-label={folded ? 'Show graph' : 'Hide graph'}
            aria-expanded={!folded}
            onPress={() => onFold(!folded)}
            style={styles.handle}
          >
            <View style={styles.grip} />
          </Touchable>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    paddingTop: PANEL.top,
    paddingRight: SPACE.md,
    paddingBottom: PANEL.bottom,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.floating,
  },
  play: { position: 'absolute', left: SPACE.md, backgroundColor: colors.button },
  accessory: { position: 'absolute', top: SPACE.xxs, right: SPACE.md },
  handleRow: {
    position: 'absolute',
    top: -HANDLE.reachAbove,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  handle: {
    width: HANDLE.width,
    height: SIZE.touch,
    paddingTop: HANDLE.reachAbove + SPACE.xs + 1,
    alignItems: 'center',
  },
  grip: { width: 36, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.disabled },
}));
