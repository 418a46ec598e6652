import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/core/numbers';
import { AHEAD_HOURS, sampleOf } from '@/core/readings/moment';
import { best } from '@/core/readings/series';
import type { Summary } from '@/core/readings/summary';
import { HOUR } from '@/core/time';
import { hoursFrom } from '@/core/weather/forecast';
import { SPACE } from '@/theme/metrics';

import { hourTicks, shortValue } from '../../chart/axes';
import { Curves, Zones } from '../../chart/Curves';
import { percent } from '../../chart/geometry';
import { Canvas, Dot, Stroke } from '../../chart/marks';
import { colorAt, percentDown, type Plot, plotOf, zonesOf } from '../../chart/plot';
import { Text } from '../../kit/Text';
import { useTheme } from '../../kit/theme';

const HEIGHT = 43;
const MARGIN = 6;
const PAST_HOURS = 3;
const LABEL = { width: 48, height: 14 };

/** In percent of the width: a time's label clears "Now" on the left, and the edge on the right. */
const LABELLED = [34, 90] as const;

/** A ring any sooner would lie under the dot. */
const RING_FROM = 2 * HOUR;

/** In percent of the width: where a zone's limit may be written, and the room that it takes. */
const LIMIT = { starts: [0, 80, 20, 40, 60], width: 20 };

/** Writes `0°` inside the freezing zone, where the line leaves it the most room. */
function ZoneLimits({ plot }: { plot: Plot }): ReactNode {
  const { x, y, points, companion = [], measure } = plot;
  return zonesOf(plot).map(({ name, side, limit, top, bottom }) => {
    // A zone that fills the drawing has no edge to name.
    if (bottom - top === HEIGHT) return null;
    const edge = clamp(side === 'below' ? top : bottom - LABEL.height, 0, HEIGHT - LABEL.height);
    const room = (start: number): number => {
      const gaps = [...points, ...companion].flatMap(({ time, value }) =>
        value !== null && x(time) >= start && x(time) <= start + LIMIT.width
          ? Math.abs(y(value) - edge - LABEL.height / 2)
          : [],
      );
      return Math.min(LABEL.height, ...gaps);
    };
    const left = percent(best(LIMIT.starts, room) ?? 0);
    return (
      <Text key={name} variant="micro" maxScale={1} style={[styles.limit, { top: edge, left }]}>
        {shortValue(limit, measure)}
      </Text>
    );
  });
}

/** The coming hours, with a dot on now and a ring on what the tile's line speaks of. */
export function Sparkline({ summary }: { summary: Summary }): ReactNode {
  const { colors, scheme } = useTheme();
  const { reading, present, value, line } = summary;
  const span = [present.time - PAST_HOURS * HOUR, present.time + AHEAD_HOURS * HOUR] as const;
  const hours = hoursFrom(present.snapshot, span[0], PAST_HOURS + AHEAD_HOURS + 2)
    .filter(({ time }) => time !== present.time)
    .map(sampleOf);
  const samples = [...hours, present].sort((a, b) => a.time - b.time);
  const plot = plotOf(reading, present, samples, {
    span,
    height: HEIGHT,
    margins: [MARGIN, MARGIN],
  });
  const { x, style } = plot;
  const ticks = hourTicks(plot, 12).filter(({ at }) => x(at) === clamp(x(at), ...LABELLED));
  const focus = line?.focus;
  const hazard = line?.weight === 'hazard';

  return (
    <>
      <View style={styles.plot}>
        <Canvas height={HEIGHT}>
          <Zones plot={plot} />
          <Stroke
            path={ticks.map(({ at }) => `M${x(at)} 0V${HEIGHT}`).join('')}
            color={colors.divider}
            width={1}
          />
          <Curves plot={plot} />
        </Canvas>
        <ZoneLimits plot={plot} />
        {typeof focus?.value === 'number' && focus.time - present.time >= RING_FROM && (
          <Dot
            x={x(focus.time)}
            y={percentDown(plot, focus.value)}
            color={hazard ? colors.warning : colorAt(style, focus.value, scheme)}
            size={9}
            hollow
          />
        )}
        {value !== null && (
          <Dot
            x={x(present.time)}
            y={percentDown(plot, value)}
            color={colorAt(style, value, scheme)}
          />
        )}
      </View>
      <View style={styles.times}>
        {[{ at: present.time, label: 'Now' }, ...ticks].map(({ at, label }) => (
          <Text
            key={at}
            variant="micro"
            weight="medium"
            align="center"
            maxScale={1.1}
            style={[styles.time, { left: percent(x(at)) }]}
          >
            {label}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  limit: { position: 'absolute', marginLeft: SPACE.xxs },
  times: { height: LABEL.height, marginTop: SPACE.xxs },
  time: { position: 'absolute', width: LABEL.width, marginLeft: -LABEL.width / 2 },
});
