import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { clamp } from '@/core/numbers';
import { SPACE } from '@/theme/metrics';
import { TONES } from '@/theme/tones';

import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

import { hourTicks, nightsOf, valueTicks } from './axes';
import { Bars } from './Bars';
import { Curves, Shades, Zones } from './Curves';
import { percent } from './geometry';
import { Canvas, Stroke } from './marks';
import { type Plot, zonesOf } from './plot';

/** Beside the plot, for the band strip and the values. */
export const GUTTER = 46;

const LABEL_HEIGHT = 16;
const STRIP_WIDTH = 5;

const HOUR_LABEL_WIDTH = 64;

/** In percent of the width: the room that an hour's label needs beside the edge, and beside "Now". */
const HOUR_ROOM = { edge: 5, now: 18 };

/** The scale's colours stand beside the plot, where neither nights nor lines run through them. */
function BandStrip({ plot: { style, y, height } }: { plot: Plot }): ReactNode {
  const bands = style.bands ?? [];
  const edge = (index: number): number => {
    const band = bands[index];
    return index === 0 ? height : band ? clamp(y(band.from), 0, height) : 0;
  };
  return bands.map(({ from, tone }, index) => {
    if (bands[index - 1]?.tone === tone) return null;
    const next = bands.findIndex((band) => band.from > from && band.tone !== tone);
    const top = edge(next);
    const size = edge(index) - top - 1.5;
    const paint = { top, height: size, backgroundColor: TONES[tone] };
    return size > 0 && <View key={from} style={[styles.band, paint]} />;
  });
}

interface BackdropProps {
  plot: Plot;
  tickHours: number;
}

/** Everything that stands still while the cursor moves. */
export function Backdrop({ plot, tickHours }: BackdropProps): ReactNode {
  const { colors } = useTheme();
  const { x, y, height, present, samples, style } = plot;
  const now = samples.includes(present) ? x(present.time) : null;
  const [values, hours] = [valueTicks(plot), hourTicks(plot, tickHours)];
  const rules = values.map(({ at }) => `M0 ${y(at)}H100`);
  const notches = hours.map(({ at }) => `M${x(at)} ${height}v-5`);
  const middleOf = (time: number): number => Math.max(x(time), HOUR_ROOM.edge);
  const labels = hours.filter(
    ({ at }) => now === null || Math.abs(middleOf(at) - now) >= HOUR_ROOM.now,
  );
  if (now !== null) labels.push({ at: present.time, label: 'Now' });
  const nights = nightsOf(plot).map(([from, to]) => `M${x(from)} 0H${x(to)}V${height}H${x(from)}Z`);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Canvas height={height}>
        <Path d={nights.join('')} fill={colors.night} />
        <Zones plot={plot} />
        <Shades plot={plot} />
        <Stroke path={[...rules, ...notches].join('')} color={colors.divider} width={1} />
        {now !== null && (
          <Stroke path={`M${now} 0V${height}`} color={colors.accent} width={1} dashed />
        )}
        {style.bars ? <Bars plot={plot} /> : <Curves plot={plot} />}
      </Canvas>
      <BandStrip plot={plot} />
      {zonesOf(plot).map(({ name, side }) => (
        <Text key={name} variant="micro" maxScale={1.1} style={[styles.zone, styles[side]]}>
          {name}
        </Text>
      ))}
      {values.map(({ at, label }) => (
        <Text key={at} variant="micro" maxScale={1.1} style={[styles.value, { top: y(at) }]}>
          {label}
        </Text>
      ))}
      {labels.map(({ at, label }) => (
        <Text
          key={at}
          variant="micro"
          color={at === present.time ? 'heading' : undefined}
          align="center"
          maxScale={1.2}
          style={[styles.hour, { left: percent(middleOf(at)) }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    right: -STRIP_WIDTH - 3,
    width: STRIP_WIDTH,
    borderRadius: STRIP_WIDTH / 2,
  },
  zone: { position: 'absolute' },
  // Out of the line's way: afternoons are warm, and nights cool.
  below: { bottom: SPACE.xxs, left: '46%' },
  above: { top: SPACE.xxs, left: SPACE.xs },
  value: {
    position: 'absolute',
    right: -GUTTER - SPACE.sm,
    width: GUTTER - SPACE.xs,
    marginTop: -LABEL_HEIGHT / 2,
  },
  hour: {
    position: 'absolute',
    top: '100%',
    width: HOUR_LABEL_WIDTH,
    marginTop: SPACE.xs,
    marginLeft: -HOUR_LABEL_WIDTH / 2,
  },
});
