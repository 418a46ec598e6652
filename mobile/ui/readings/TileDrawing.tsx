import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Drawing } from '@/core/readings/reading';
import { RADIUS } from '@/theme/metrics';
import { TONES } from '@/theme/tones';

import {
  across,
  areaPath,
  linePath,
  percent,
  timeSpan,
  upward,
  valueSpan,
} from '../chart/geometry';
import { Canvas, Dot, Stroke, Wash } from '../chart/marks';
import { themedStyles, useTheme } from '../kit/theme';

export const DRAWING_HEIGHT = 38;

type Props<Kind extends Drawing['kind']> = Extract<Drawing, { kind: Kind }>;

function Curve({ points, now, leastSpan, tone }: Props<'curve'>): ReactNode {
  const x = across(timeSpan(points));
  const y = upward(valueSpan(points, leastSpan)).range([84, 16]);
  return (
    <>
      <Canvas>
        <Wash path={areaPath(points, x, y)} color={TONES[tone]} />
        <Stroke path={linePath(points, x, y)} color={TONES[tone]} width={2.25} />
      </Canvas>
      <Dot x={x(now.time)} y={y(Number(now.value))} color={TONES[tone]} />
    </>
  );
}

/** The ring is the air, and the dot what it feels like. */
function Gap({ from, to }: Props<'gap'>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = to > from ? TONES.orange : TONES.blue;
  const reach = {
    left: percent(100 * Math.min(from, to)),
    width: percent(100 * Math.abs(to - from)),
  };
  return (
    <>
      <View style={styles.track}>
        <View style={[styles.bar, reach, { backgroundColor: color, opacity: 0.55 }]} />
      </View>
      <Dot x={100 * from} color={colors.muted} size={12} hollow />
      <Dot x={100 * to} color={color} size={16} />
    </>
  );
}

function Compass({ towards }: Props<'compass'>): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={DRAWING_HEIGHT} viewBox="-20 -20 40 40">
      <Circle
        r={17.5}
        fill="none"
        stroke={colors.disabled}
        strokeWidth={3}
        strokeDasharray="1 5.872"
        strokeDashoffset={0.5}
      />
      <Path d="M0-14.5-3-20H3Z" fill={colors.muted} />
      {towards === null ? (
        <Circle r={4} fill="none" stroke={TONES.blue} strokeWidth={2} />
      ) : (
        <Path
          testID="wind-arrow"
          d="M0-12 7.5 9 0 4.5-7.5 9Z"
          fill={TONES.blue}
          transform={`rotate(${towards})`}
        />
      )}
    </Svg>
  );
}

function Bands({ tones, position }: Props<'bands'>): ReactNode {
  const styles = useStyles();
  const own = tones[Math.floor(position * tones.length)] ?? 'neutral';
  return (
    <>
      <View style={styles.bands}>
        {tones.map((tone) => (
          <View key={tone} style={[styles.band, { backgroundColor: TONES[tone] }]} />
        ))}
      </View>
      <Dot x={100 * position} color={TONES[own]} size={20} />
    </>
  );
}

function Fill({ share }: Props<'fill'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: percent(100 * share), backgroundColor: TONES.blue }]} />
    </View>
  );
}

function Steps({ count, lit }: Props<'steps'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      {Array.from({ length: count }, (_, step) => (
        <View
          key={step}
          style={[styles.step, step < lit && styles.lit, { height: 7 + 4 * step }]}
        />
      ))}
    </View>
  );
}

export const TileDrawing = memo(function TileDrawing({ drawing }: { drawing: Drawing }): ReactNode {
  switch (drawing.kind) {
    case 'curve':
      return <Curve {...drawing} />;
    case 'gap':
      return <Gap {...drawing} />;
    case 'compass':
      return <Compass {...drawing} />;
    case 'bands':
      return <Bands {...drawing} />;
    case 'fill':
      return <Fill {...drawing} />;
    case 'steps':
      return <Steps {...drawing} />;
  }
});

const THICKNESS = 7;

const useStyles = themedStyles((colors) => ({
  track: { height: THICKNESS, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  bar: { height: THICKNESS, borderRadius: RADIUS.pill },
  bands: { flexDirection: 'row', gap: 2 },
  band: { flex: 1, height: THICKNESS, borderRadius: RADIUS.pill },
  steps: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 4 },
  step: { width: 11, borderRadius: 3.5, backgroundColor: colors.track },
  lit: { backgroundColor: TONES.blue },
}));
