import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Playback, PlaybackEvent } from '@/core/radar/playback';
import type { RadarView } from '@/state/radar/use-radar-view';
import { MOTION, SIZE, SPACE } from '@/theme/metrics';

import { percent } from '../../chart/geometry';
import { Scrub } from '../../chart/Scrub';
import { themedStyles } from '../../kit/theme';
import { RainStrip } from '../graph/RainBars';
import { RainGraph, RateLabels } from '../graph/RainGraph';
import { timeScale } from '../graph/scales';
import { TimeAxis } from '../graph/TimeAxis';

import { PANEL, type PanelSize } from './size';
import { TimeSlider } from './TimeSlider';

/** How far touches count beyond the slider's track. */
const REACH = (SIZE.touch - PANEL.track) / 2;

interface FoldingProps {
  height: number;
  folded: boolean;
  children: ReactNode;
}

function Folding({ height, folded, children }: FoldingProps): ReactNode {
  const transitionDuration = useReducedMotion() ? 0 : MOTION.quickMs;
  return (
    <Animated.View
      style={{
        height: folded ? 0 : height,
        pointerEvents: 'none',
        transitionProperty: 'height',
        transitionDuration,
      }}
    >
      {!folded && children}
    </Animated.View>
  );
}

interface TimelineProps {
  view: RadarView;
  playback: Playback;
  send: (event: PlaybackEvent) => void;
  size: PanelSize;
  /** What a screen reader says of the frame. */
  spoken: string;
}

/** The graph over the slider over the clock, all on one even scale. Folded, the slider is left. */
export function Timeline({ view, playback, send, size, spoken }: TimelineProps): ReactNode {
  const styles = useStyles();
  const { steps, basis, range, outlook, clock } = view;
  const { frames, index, nowIndex } = playback;
  const { folded, gutter } = size;
  const { x, slots, positions } = useMemo(() => timeScale(frames, basis), [frames, basis]);
  const seek = (to: number): void => send({ type: 'seek', index: to });

  return (
    <View style={styles.timeline}>
      <View>
        <Folding height={PANEL.graph} folded={folded}>
          <View style={styles.plot}>
            <View style={[styles.scale, { left: -gutter, width: gutter }]}>
              <RateLabels steps={steps} />
            </View>
            <RainGraph
              steps={steps}
              basis={basis}
              brackets={range === '2h' && outlook?.basis === basis ? outlook.brackets : undefined}
              x={x}
              forecastFrom={slots[frames.findIndex(({ forecast }) => forecast)]?.[0]}
            />
            <View style={[styles.cursor, { left: percent(positions[index] ?? 0) }]} />
          </View>
        </Folding>
        <View style={[styles.scrub, folded && styles.scrubFolded]}>
          <Scrub
            label="Radar time"
            times={positions}
            span={[0, 100]}
            index={index}
            valueText={spoken}
            onChange={seek}
          />
        </View>
        <TimeSlider
          positions={positions}
          index={index}
          nowIndex={nowIndex}
          onGrab={() => send({ type: 'pause' })}
          onSeek={seek}
        >
          {folded && <RainStrip steps={steps} basis={basis} x={x} />}
        </TimeSlider>
      </View>
      <Folding height={PANEL.axis} folded={folded}>
        <TimeAxis x={x} now={x.invert(positions[nowIndex] ?? 0)} clock={clock} />
      </Folding>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  timeline: { marginRight: SPACE.sm },
  plot: { flex: 1, marginTop: SPACE.xs },
  scale: { position: 'absolute', top: 0, bottom: 0 },
  scrub: { position: 'absolute', top: 0, bottom: -REACH, left: 0, right: 0 },
  scrubFolded: { top: -REACH },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: -PANEL.track / 2,
    width: 1.5,
    marginLeft: -0.75,
    backgroundColor: colors.button,
  },
}));
