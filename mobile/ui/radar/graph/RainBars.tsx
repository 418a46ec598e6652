import { Fragment, memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { type RainSeries, type Sample, TRACE_MM_PER_HOUR } from '@/core/radar/rain';

import { type Axis, percent, type Span } from '../../chart/geometry';
import { themedStyles } from '../../kit/theme';
import { Hatching } from '../Hatching';
import { useRainColor } from '../use-rain-color';

import { rateHeight, slotsOf } from './scales';

/** The air on each side of a bar: a share of its slot, up to a percentage of the graph. */
const AIR = { share: 0.12, most: 0.6 };

export const RANGE_OPACITY = 0.24;

function standing([from, to]: Span, air = Math.min(AIR.most, AIR.share * (to - from))): ViewStyle {
  return { left: percent(from + air), width: percent(to - from - 2 * air) };
}

/** Neighbouring slots without a rate, joined. */
function unknownStretches(samples: readonly Sample[], slots: Span[]): Span[] {
  const stretches: Span[] = [];
  slots.forEach(([from, to], index) => {
    if (samples[index]?.mmPerHour !== null) return;
    const before = samples[index - 1]?.mmPerHour === null ? stretches.pop() : undefined;
    stretches.push([before?.[0] ?? from, to]);
  });
  return stretches;
}

/** Whether more rain than expected is likely enough to show. */
export function hasRange({ mmPerHour, high = 0 }: Sample): boolean {
  return mmPerHour !== null && high >= TRACE_MM_PER_HOUR && high > mmPerHour;
}

interface RainBarsProps {
  samples: readonly Sample[];
  basis: RainSeries['basis'];
  x: Axis;
  /** Adds a grey bar behind each forecast, up to the top of its likely range. */
  ranges?: boolean;
}

/** A bar for each sample, in the map's colours. A dry one is a dash, and an unknown one hatched. */
export const RainBars = memo(function RainBars({
  samples,
  basis,
  x,
  ranges,
}: RainBarsProps): ReactNode {
  const styles = useStyles();
  const colorOf = useRainColor();
  const slots = slotsOf(
    samples.map(({ time }) => x(time)),
    basis,
  );
  const tall = (mmPerHour = 0): ViewStyle => ({ height: percent(rateHeight(mmPerHour)) });

  return (
    <>
      {unknownStretches(samples, slots).map((stretch) => (
        <View key={stretch[0]} style={[styles.unknown, standing(stretch, 0)]}>
          <Hatching gap={7} />
        </View>
      ))}
      {samples.map((sample, index) => {
        const { time, mmPerHour: rate, high } = sample;
        const slot = slots[index];
        if (rate === null || !slot) return null;
        const look =
          rate < TRACE_MM_PER_HOUR ? styles.dry : { ...tall(rate), backgroundColor: colorOf(rate) };
        return (
          <Fragment key={time}>
            {ranges && hasRange(sample) && (
              <View style={[styles.bar, styles.range, standing(slot), tall(high)]} />
            )}
            <View testID="rain-bar" style={[styles.bar, standing(slot), look]} />
          </Fragment>
        );
      })}
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: { position: 'absolute', bottom: 0, borderTopLeftRadius: 2.5, borderTopRightRadius: 2.5 },
  dry: { height: 2, backgroundColor: colors.disabled },
  range: { backgroundColor: colors.cloud, opacity: RANGE_OPACITY },
  unknown: { position: 'absolute', top: 0, bottom: 0 },
}));
