import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { RADIUS } from '@/theme/metrics';

import { useTheme } from '../kit/theme';

import { percent } from './geometry';

interface CanvasProps {
  width?: number;
  height?: number;
  children: ReactNode;
}

/** Fills its parent with a drawing space, of 100 by 100 unless told. Phones clip at its edges. */
export function Canvas({ width = 100, height = 100, children }: CanvasProps): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
      style={styles.canvas}
    >
      {children}
    </Svg>
  );
}

interface PathProps {
  path: string;
  color: string;
}

export function Stroke({
  path,
  color,
  width = 2.5,
  dashed,
}: PathProps & { width?: number; dashed?: boolean }): ReactNode {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeDasharray={dashed ? '3 5' : undefined}
      vectorEffect="non-scaling-stroke"
    />
  );
}

function useGradientId(): string {
  return `paint${useId().replace(/\W/g, '')}`;
}

interface ShadedStrokeProps {
  path: string;
  /** Evenly spread from the top of the canvas to its foot. */
  colors: string[];
  /** That of the canvas, in points: phones lay such a stroke's gradient out in points. */
  height: number;
}

/** A line whose colour follows its height. */
export function ShadedStroke({ path, colors, height }: ShadedStrokeProps): ReactNode {
  const id = useGradientId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={height}>
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Stroke path={path} color={`url(#${id})`} />
    </>
  );
}

/** An area that fades out downward. */
export function Wash({ path, color }: PathProps): ReactNode {
  const id = useGradientId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.28} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${id})`} />
    </>
  );
}

interface DotProps {
  x: number;
  y?: number;
  color: string;
  size?: number;
  hollow?: boolean;
}

/** A view, since a circle on the stretched canvas would be an ellipse. */
export function Dot({ x, y = 50, color, size = 14, hollow }: DotProps): ReactNode {
  const { card } = useTheme().colors;
  const place = { left: percent(x), top: percent(y), width: size, height: size, margin: -size / 2 };
  const paint = { backgroundColor: hollow ? card : color, borderColor: hollow ? color : card };
  return <View style={[styles.dot, place, paint]} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute' },
  dot: { position: 'absolute', pointerEvents: 'none', borderWidth: 2.5, borderRadius: RADIUS.pill },
});
