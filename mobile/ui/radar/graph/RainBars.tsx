import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Falls, Step } from '@/core/outlook/steps';
import { type RainSeries, TRACE_MM_PER_HOUR } from '@/core/radar/rain/series';

import { type Axis, percent, type Span } from '../../chart/geometry';
import { useTheme } from '../../kit/theme';
import { Hatching } from '../Hatching';
import { useRainColor } from '../use-rain-color';

import { Bar, type BarKind } from './Bar';
import { drawnRate, rateScale, slotsOf } from './scales';

/** The air on each side of a bar: a share of its slot, up to a percentage of the graph. */
const AIR = { share: 0.12, most: 0.6 };

const LOOKS: Record<Falls, BarKind> = {
  rain: 'rain',
  thunder: 'rain',
  snow: 'snow',
  freezingRain: 'ice',
};

interface StepsProps {
  steps: readonly Step[];
  basis: RainSeries['basis'];
  x: Axis;
}

type Placed = Step & { slot: Span };

function placed({ steps, basis, x }: StepsProps): Placed[] {
  const slots = slotsOf(steps, basis);
  return steps.map((step, index) => {
    const [from = 0, to = 0] = slots[index] ?? [];
    return { ...step, slot: [x(from), x(to)] };
  });
}

const fills = ([from, to]: Span): ViewStyle[] => [
  styles.tall,
  { left: percent(from), width: percent(to - from) },
];

/** Hatches the steps without a rate, which a gap in the scans has too. Neighbours are joined. */
function Unknown({ steps }: { steps: Placed[] }): ReactNode {
  const stretches: Span[] = [];
  steps.forEach(({ mmPerHour, slot: [from, to] }, index) => {
    if (mmPerHour !== null) return;
    const before = steps[index - 1]?.mmPerHour === null ? stretches.pop() : undefined;
    stretches.push([before?.[0] ?? from, to]);
  });
  return stretches.map((stretch) => (
    <View key={stretch[0]} testID="rain-unknown" style={fills(stretch)}>
      <Hatching gap={6} />
    </View>
  ));
}

interface RainBarsProps extends StepsProps {
  /** Adds a grey bar behind each forecast, up to the top of its likely range. */
  ranges?: boolean;
}

/** A bar for each step, and a dash for a dry one. */
export const RainBars = memo(function RainBars({ ranges, ...props }: RainBarsProps): ReactNode {
  const colorOf = useRainColor();
  const { y } = rateScale(props.steps);
  const steps = placed(props);
  return (
    <>
      <Unknown steps={steps} />
      {steps.map((step) => {
        const {
          time,
          mmPerHour: rate,
          high = 0,
          falls,
          slot: [from, to],
        } = step;
        if (rate === null) return null;
        const air = Math.min(AIR.most, AIR.share * (to - from));
        const span: Span = [from + air, to - air];
        const look = rate < TRACE_MM_PER_HOUR ? 'dry' : LOOKS[falls];
        return (
          <Fragment key={time}>
            {ranges && look !== 'snow' && high >= TRACE_MM_PER_HOUR && high > rate && (
              <Bar look="range" span={span} height={y(high)} />
            )}
            <Bar
              testID={look === 'snow' || look === 'ice' ? `${look}-bar` : 'rain-bar'}
              look={look}
              span={span}
              height={y(drawnRate(step))}
              color={colorOf(rate)}
            />
          </Fragment>
        );
      })}
    </>
  );
});

/** The same steps as colours alone, to fill a slider's track. */
export const RainStrip = memo(function RainStrip(props: StepsProps): ReactNode {
  const { colors } = useTheme();
  const colorOf = useRainColor();
  const steps = placed(props);
  return (
    <>
      <Unknown steps={steps} />
      {steps.map(({ time, mmPerHour: rate, falls, slot }) => {
        if (rate === null || rate < TRACE_MM_PER_HOUR) return null;
        const backgroundColor = LOOKS[falls] === 'ice' ? colors.ice : colorOf(rate);
        return <View key={time} testID="rain-stripe" style={[fills(slot), { backgroundColor }]} />;
      })}
    </>
  );
});

const styles = StyleSheet.create({ tall: { position: 'absolute', top: 0, bottom: 0 } });
