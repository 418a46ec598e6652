import Slider from '@react-native-community/slider';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { type ReactNode, useMemo } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { nearestIndex } from '@/core/lists';
import type { RadarSource } from '@/core/radar/api';
import { relativeTime, sourceLabel } from '@/core/radar/labels';
import type { Playback, PlaybackEvent } from '@/core/radar/playback';
import { describeRate, type Sample, sampleAt } from '@/core/radar/rain';
import { isScanLate, latestScanIndex } from '@/core/radar/reel';
import { formatClock } from '@/core/time';
import { useNow } from '@/state/clock';
import { useMeasures } from '@/state/settings';
import { SIZE, SPACE } from '@/theme/metrics';

import { across, percent, timeSpan } from '../chart/geometry';
import { Dot } from '../chart/marks';
import { Scrub } from '../chart/Scrub';
import { IconButton } from '../kit/Button';
import { Card } from '../kit/Card';
import { tick } from '../kit/haptics';
import { Text } from '../kit/Text';
import { themedStyles, useTheme } from '../kit/theme';

import { RainGraph, rateAxis } from './RainGraph';
import { TimeAxis } from './TimeAxis';

const THUMB = 20;
const ONE_LINE_FROM = 350;

/** How far the thumb's travel stays from the slider's ends. The graph keeps the same distance. */
const TRACK_INSET = Platform.OS === 'android' ? 16 : THUMB / 2;

interface TimelineCardProps {
  playback: Playback;
  send: (event: PlaybackEvent) => void;
  /** Null when the backend gave frames but no series. */
  samples: Sample[] | null;
  source: RadarSource | null;
  zone: string;
}

export function TimelineCard({
  playback,
  send,
  samples,
  source,
  zone,
}: TimelineCardProps): ReactNode {
  const styles = useStyles();
  const { colors, fontScale } = useTheme();
  // Decided once, since a header that wrapped by its content would shake the map during playback.
  const stacked = useWindowDimensions().width / fontScale < ONE_LINE_FROM;
  const { rainRate } = useMeasures();
  const now = useNow();
  const { frames, index, playing } = playback;
  const x = useMemo(() => across(timeSpan(frames)), [frames]);
  const frame = frames[index];
  if (!frame) return null;

  const times = frames.map(({ time }) => time);
  const scanTime = times[latestScanIndex(frames)] ?? frame.time;
  const forecastFrom = frames.some(({ forecast }) => forecast) ? scanTime : null;
  const rate = samples && (sampleAt(samples, frame.time)?.mmPerHour ?? null);
  const when = [formatClock(frame.time, zone), relativeTime(frame.time, now)];
  const spoken = [
    ...when,
    frame.forecast && 'forecast',
    samples && describeRate(rate, rainRate, 'spoken'),
  ];
  const seek = (to: number): void => send({ type: 'seek', index: to });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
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
        <View style={styles.words}>
          <Text variant="row" maxScale={1.4}>
            {when.join(' · ')}
          </Text>
          {source && (
            <Text
              variant="caption"
              maxScale={1.4}
              color={isScanLate(source, scanTime, now) ? 'danger' : 'muted'}
            >
              {sourceLabel(source, scanTime, now)}
            </Text>
          )}
        </View>
        {samples && (
          <Text
            testID="radar-rate"
            style={stacked && styles.ownLine}
            variant={rate === null ? 'caption' : 'figure'}
            color={rate ? 'link' : 'muted'}
            maxScale={1.4}
          >
            {describeRate(rate, rainRate, 'text')}
          </Text>
        )}
      </View>

      <View style={styles.graph}>
        <RainGraph samples={samples ?? NO_SAMPLES} x={x} forecastFrom={forecastFrom} now={now} />
        <View style={[styles.cursor, { left: percent(x(frame.time)) }]} />
        {samples && rate !== null && (
          <Dot x={x(frame.time)} y={rateAxis(samples)(rate)} color={colors.accent} hollow />
        )}
        <Scrub
          label="Radar time"
          times={times}
          index={index}
          valueText={spoken.filter(Boolean).join(', ')}
          onChange={seek}
        />
      </View>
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
            const to = nearestIndex(times, x.invert(value));
            if (to === index) return;
            tick();
            seek(to);
          }}
        />
      </View>
      <View style={styles.axis}>
        <TimeAxis x={x} now={now} zone={zone} />
      </View>
    </Card>
  );
}

const NO_SAMPLES: Sample[] = [];

const useStyles = themedStyles((colors) => ({
  card: { paddingVertical: SPACE.md, paddingHorizontal: SPACE.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingRight: SPACE.sm,
  },
  ownLine: { width: '100%', paddingLeft: SIZE.touch + SPACE.md },
  play: { backgroundColor: colors.button },
  words: { flexGrow: 1, flexBasis: 0 },
  graph: { height: 68, marginTop: SPACE.sm, marginHorizontal: TRACK_INSET },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: -SPACE.lg,
    width: 1.5,
    marginLeft: -0.75,
    backgroundColor: colors.button,
  },
  slider: { height: SIZE.touch, marginBottom: -SPACE.sm },
  axis: { marginHorizontal: TRACK_INSET, pointerEvents: 'none' },
}));
