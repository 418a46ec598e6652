import Slider from '@react-native-community/slider';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { type ReactNode, useMemo } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { nearestIndex } from '@/core/lists';
import type { DrySpell } from '@/core/radar/answer';
import { isScanLate, scanTimeOf } from '@/core/radar/frame-list';
import { describeSample, frameAge, sourceLabel } from '@/core/radar/labels';
import type { Playback, PlaybackEvent } from '@/core/radar/playback';
import { formatTime } from '@/core/time';
import { useNow } from '@/state/clock';
import type { RadarView } from '@/state/radar/use-radar-view';
import { useMeasures } from '@/state/settings';
import { SIZE, SPACE } from '@/theme/metrics';

import { percent, timeSpan } from '../chart/geometry';
import { Scrub } from '../chart/Scrub';
import { IconButton } from '../kit/Button';
import { Card } from '../kit/Card';
import { tick } from '../kit/haptics';
import { themedStyles, useTheme } from '../kit/theme';

import { useGraphTextScale } from './graph/GraphText';
import { hasRange } from './graph/RainBars';
import { HEADROOM, RainGraph, RateLabels } from './graph/RainGraph';
import { timeAxis } from './graph/scales';
import { TimeAxis } from './graph/TimeAxis';
import { GraphKey } from './GraphKey';
import { Readout } from './Readout';

const THUMB = 20;

/** How far the thumb's travel stays from the slider's ends. The graph keeps the same distance. */
const TRACK_INSET = Platform.OS === 'android' ? 16 : THUMB / 2;

/** The column of the scale's words and the Play button. */
const GUTTER = 50;
const GRAPH_HEIGHT = { usual: 78, low: 54, bare: 8 };

const TALL_SCREEN = 720;

const NO_SPELLS: DrySpell[] = [];

/** Holds the card's usual place while the frames load, so that the map doesn't jump. */
export function TimelinePlaceholder(): ReactNode {
  return <Card style={useStyles().placeholder} />;
}

interface TimelineCardProps {
  view: RadarView;
  playback: Playback;
  send: (event: PlaybackEvent) => void;
  /** In full screen, more is left to the map. */
  expanded: boolean;
}

export function TimelineCard({ view, playback, send, expanded }: TimelineCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { rainRate } = useMeasures();
  const now = useNow();
  const isLow = useWindowDimensions().height < TALL_SCREEN || expanded;
  const gutter = { width: GUTTER * useGraphTextScale() };
  const { frames, index, playing } = playback;
  const scanTime = scanTimeOf(frames);
  const x = useMemo(() => timeAxis(timeSpan(frames), scanTime), [frames, scanTime]);
  const frame = frames[index];
  if (!frame) return null;

  const { clock, scene, pending } = view;
  const { samples, answer, isApart, motion } = scene;
  const source = view.frameList?.source ?? null;
  const basis = source?.kind === 'model' ? 'model' : 'radar';
  const hasGraph = samples.length > 0 || pending;
  const positions = frames.map(({ time }) => x(time));
  const seek = (to: number): void => send({ type: 'seek', index: to });

  const when = [clock && formatTime(frame.time, clock), frameAge(frame.time, source, now)];
  const sample = samples.find(({ time }) => time === frame.time);
  const [shown, spoken] = (['text', 'spoken'] as const).map(
    (voice) => sample && describeSample(sample, frame.forecast, { source, rainRate, voice }),
  );
  const valueText = [...when, frame.forecast && 'forecast', spoken?.rate, spoken?.odds];

  return (
    <Card testID="timeline" style={styles.card}>
      <Readout
        when={when.filter(Boolean).join(' · ')}
        source={source && sourceLabel(source, scanTime, now)}
        isLate={source !== null && isScanLate(source, scanTime, now)}
        rate={shown?.rate ?? (hasGraph ? '…' : null)}
        odds={shown?.odds ?? null}
      />
      <View style={styles.graph}>
        <View
          style={[
            styles.row,
            { height: GRAPH_HEIGHT[hasGraph ? (isLow ? 'low' : 'usual') : 'bare'] },
          ]}
        >
          <View style={[styles.gutter, gutter]}>{hasGraph && <RateLabels />}</View>
          <View style={styles.plot}>
            <RainGraph
              samples={samples}
              basis={basis}
              drySpells={answer && !isApart ? answer.drySpells : NO_SPELLS}
              x={x}
              forecastFrom={frames.at(-1)?.forecast ? scanTime : null}
              zone={clock?.zone}
            />
            <View style={[styles.cursor, { left: percent(x(frame.time)) }]} />
            <Scrub
              label="Radar time"
              times={positions}
              index={index}
              valueText={valueText.filter(Boolean).join(', ')}
              onChange={seek}
            />
          </View>
        </View>
        <View style={styles.row}>
          <View style={[styles.gutter, gutter]}>
            <IconButton
              label={playing ? 'Pause' : 'Play'}
              glyph={playing ? PauseIcon : PlayIcon}
              color="onButton"
              weight="fill"
              haptic
              disabled={frames.length < 2}
              onPress={() => send({ type: playing ? 'pause' : 'play' })}
              style={styles.play}
            />
          </View>
          <View style={styles.track}>
            {/* Keyboards and screen readers step the graph, which can speak the rain as well. */}
            <View aria-hidden>
              <Slider
                testID="radar-slider"
                style={styles.slider}
                maximumValue={100}
                value={x(frame.time)}
                tapToSeek
                thumbSize={THUMB}
                thumbTintColor={colors.button}
                minimumTrackTintColor={colors.accent}
                maximumTrackTintColor={colors.track}
                onSlidingStart={() => send({ type: 'pause' })}
                onValueChange={(value) => {
                  const to = nearestIndex(positions, value);
                  if (to === index) return;
                  tick();
                  seek(to);
                }}
              />
            </View>
            <View style={styles.axis}>
              <TimeAxis x={x} now={now} clock={clock} />
            </View>
          </View>
        </View>
      </View>
      {hasGraph && !expanded && basis === 'radar' && (
        <GraphKey motion={motion} hasRanges={samples.some(hasRange)} />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.xs, padding: SPACE.md },
  placeholder: { height: 223 },
  graph: { marginTop: HEADROOM },
  row: { flexDirection: 'row' },
  gutter: { marginLeft: SPACE.xs, justifyContent: 'center' },
  plot: { flex: 1, marginHorizontal: TRACK_INSET },
  track: { flex: 1 },
  play: { backgroundColor: colors.button, marginTop: SPACE.xs },
  cursor: {
    position: 'absolute',
    top: -HEADROOM,
    bottom: -SPACE.lg,
    width: 1.5,
    marginLeft: -0.75,
    backgroundColor: colors.button,
  },
  slider: { height: SIZE.touch, marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
  axis: { marginHorizontal: TRACK_INSET, pointerEvents: 'none' },
}));
