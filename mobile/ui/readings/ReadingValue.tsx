import type { ReactNode } from 'react';

import type { Reading } from '@/core/readings/reading';
import { type Amount, DASH } from '@/core/units';
import { warmthTint } from '@/theme/temperature';
import type { TextVariant } from '@/theme/type';

import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

interface ReadingValueProps {
  reading: Reading;
  shown: Amount | null;
  variant: TextVariant;
}

/** A large number, with its unit small on the same baseline. */
export function ReadingValue({ reading, shown, variant }: ReadingValueProps): ReactNode {
  const { scheme } = useTheme();
  if (!shown) {
    return (
      <Text variant={variant} color="muted">
        {DASH}
      </Text>
    );
  }
  if (reading.tinted) {
    return (
      <Text variant={variant} color={warmthTint(shown.metric, scheme)}>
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
