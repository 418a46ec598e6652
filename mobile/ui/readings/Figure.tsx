import type { ReactNode } from 'react';

import type { Reading } from '@/core/readings/reading';
import { type Amount, DASH } from '@/core/units';
import { warmthTint } from '@/theme/temperature';
import type { TextVariant } from '@/theme/type';

import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

interface FigureProps {
  shown?: Amount | null;
  /** What it is an amount of, where that needs saying. */
  of?: string | null;
  /** The °C whose colour it takes. */
  warmth?: number | null;
  variant: TextVariant;
}

/** Only temperatures have a colour of their own. */
export const warmthOf = ({ chart }: Reading, value?: number | null): number | null =>
  chart.paint === 'warmth' ? (value ?? null) : null;

/** A large number, with its unit small on the same baseline. */
export function Figure({ shown, of, warmth, variant }: FigureProps): ReactNode {
  const { scheme } = useTheme();
  if (!shown) {
    return (
      <Text variant={variant} color="muted">
        {DASH}
      </Text>
    );
  }
  const color = typeof warmth === 'number' ? warmthTint(warmth, scheme) : undefined;
  const unit = shown.symbol === '°' ? '' : shown.text.slice(shown.digits.length);
  return (
    <Text variant={variant} color={color} align="center">
      {unit ? shown.digits : shown.text}
      {unit !== '' && (
        <Text variant="caption" weight="semibold">
          {of ? `${unit} of ${of}` : unit}
        </Text>
      )}
    </Text>
  );
}
