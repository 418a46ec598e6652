import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { type HourValues, sampleOf } from '@/core/readings/moment';
import { HOUR } from '@/core/time';
import { hoursFrom } from '@/core/weather/forecast';
import { type PrecipitationKind, precipitationOf } from '@/core/weather/precipitation';
import type { ColorName } from '@/theme/colors';

import { useTheme } from '../kit/theme';

import type { Plot } from './plot';

export interface BarLook {
  name: string;
  color: ColorName;
  /** Ice and thunder end in a point, so that colour is not their only sign. */
  isPointed?: boolean;
}

const RAIN: BarLook = { name: 'Rain', color: 'rain' };
const ICE: BarLook = { name: 'Freezing rain', color: 'ice', isPointed: true };

const LOOKS: Record<PrecipitationKind, BarLook | null> = {
  none: null,
  drizzle: RAIN,
  rain: RAIN,
  snow: { name: 'Snow', color: 'snow' },
  freezingDrizzle: ICE,
  freezingRain: ICE,
  thunder: { name: 'Thunder', color: 'sun', isPointed: true },
};

/** The share of its hour that a bar covers. */
const BAR_WIDTH = 0.76;

/** In points. */
const LEAST_HEIGHT = 5;
const CAP = { round: 2, pointed: 5 };

export const barLookOf = ({ values }: HourValues): BarLook | null =>
  LOOKS[precipitationOf(values).kind];

function barPath(left: number, right: number, top: number, foot: number, look: BarLook): string {
  const middle = (left + right) / 2;
  const cap = look.isPointed
    ? `V${top + CAP.pointed}L${middle} ${top}L${right} ${top + CAP.pointed}`
    : `V${top + CAP.round}Q${left} ${top} ${middle} ${top}T${right} ${top + CAP.round}`;
  return `M${left} ${foot}${cap}V${foot}Z`;
}

/** A bar over each hour in which something falls, and a dash over each dry one. */
export function Bars({ plot }: { plot: Plot }): ReactNode {
  const { colors } = useTheme();
  const { x, y, field, present, span } = plot;
  const hours = hoursFrom(present.snapshot, span[0], (span[1] - span[0]) / HOUR + 1);
  const foot = y(0);
  const paths = new Map<ColorName, string>();
  for (const hour of hours) {
    const value = hour[field];
    const inset = (HOUR * (1 - BAR_WIDTH)) / 2;
    const left = Math.max(0, x(hour.time + inset));
    const right = Math.min(100, x(hour.time + HOUR - inset));
    if (value === null || right <= left) continue;
    const look = barLookOf(sampleOf(hour));
    const color = look?.color ?? 'disabled';
    const path = look
      ? barPath(left, right, Math.min(y(value), foot - LEAST_HEIGHT), foot, look)
      : `M${left} ${foot}v-1.5H${right}v1.5Z`;
    paths.set(color, (paths.get(color) ?? '') + path);
  }
  return [...paths].map(([color, path]) => (
    <Path key={color} testID={`bars-${color}`} d={path} fill={colors[color]} />
  ));
}
