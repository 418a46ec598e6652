import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { clamp } from '@/core/numbers';
import { blend } from '@/theme/blend';
import { TONES } from '@/theme/tones';

import { useTheme } from '../kit/theme';

import { areaPath, linePath } from './geometry';
import { ShadedStroke, Stroke, Wash } from './marks';
import { colorAt, type Plot, zonesOf } from './plot';

/** A shaded line has a colour stop for every so many points of height. */
const STOP_EVERY = 16;

/** Opaque, so that a night behind it doesn't change its colour. */
export function Zones({ plot }: { plot: Plot }): ReactNode {
  const { colors, scheme } = useTheme();
  return zonesOf(plot).map(({ name, tone, top, bottom }) => (
    <Rect
      key={name}
      y={top}
      width={100}
      height={bottom - top}
      fill={blend(colors.card, TONES[tone], scheme === 'dark' ? 0.26 : 0.16)}
    />
  ));
}

const SHADE_OPACITY = { caution: 0.13, danger: 0.27 };

/** The hours of the plot's cautions and dangers. Those of one level don't darken where they overlap. */
export function Shades({ plot: { x, height, shaded } }: { plot: Plot }): ReactNode {
  const { colors } = useTheme();
  return Object.entries(SHADE_OPACITY).map(([level, opacity]) => {
    const boxes = shaded
      .filter((episode) => episode.level === level)
      .map(
        ({ start, end }) => `M${clamp(x(start), 0, 100)} 0V${height}H${clamp(x(end), 0, 100)}V0Z`,
      );
    return (
      boxes.length > 0 && (
        <Path
          key={level}
          testID={`shade-${level}`}
          d={boxes.join('')}
          fill={colors.warningShade}
          fillOpacity={opacity}
        />
      )
    );
  });
}

/** A plot's lines, for a canvas of its height. */
export function Curves({ plot }: { plot: Plot }): ReactNode {
  const { colors, scheme } = useTheme();
  const { x, y, height, style, points, companion } = plot;
  const path = linePath(points, x, y);
  const paintAt = (down: number): string => colorAt(style, y.invert(down), scheme);
  const top = Math.max(...points.map(({ value }) => value ?? -Infinity));
  const stops = Math.ceil(height / STOP_EVERY);
  const isShaded = style.paint === 'warmth' || style.paint === 'bands';
  return (
    <>
      {style.paint !== 'warmth' && (
        <Wash path={areaPath(points, x, y, height)} color={colorAt(style, top, scheme)} />
      )}
      {companion && (
        <Stroke path={linePath(companion, x, y)} color={colors.muted} width={1.25} dashed />
      )}
      {isShaded ? (
        <ShadedStroke
          path={path}
          height={height}
          colors={Array.from({ length: stops + 1 }, (_, stop) => paintAt((stop * height) / stops))}
        />
      ) : (
        <Stroke path={path} color={paintAt(0)} />
      )}
    </>
  );
}
