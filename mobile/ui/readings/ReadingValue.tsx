import type { ReactNode } from 'react';

import type { Reading } from '@/core/readings/reading';
import type { Verdict } from '@/core/readings/summary';
import { DASH } from '@/core/units';
import { warmthTint } from '@/theme/temperature';
import type { TextVariant } from '@/theme/type';

import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

interface ReadingValueProps {
  reading: Reading;
  verdict: Verdict | null;
  variant: TextVariant;
}

/** A large number, with its unit small on the same baseline. */
export function ReadingValue({ reading, verdict, variant }: ReadingValueProps): ReactNode {
  const { scheme } = useTheme();
  const { value = null, shown } = verdict ?? {};
  if (value === null || !shown) {
    return (
      <Text variant={variant} color="muted">
        {DASH}
      </Text>
    );
  }
  if (reading.chart.paint === 'warmth') {
    return (
      <Text variant={variant} color={warmthTint(value, scheme)}>
        {shown.text}
      </Text>
    );
  }
  return (
    <Text variant={variant}>
      {shown.digits}
      <Text variant="caption" weight="semibold">
        {shown.text.slice(shown.digits.length)}
      </Text>
    </Text>
  );
}
