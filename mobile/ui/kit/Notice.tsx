import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Card } from './Card';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  glyph: Glyph;
  title: string;
  message?: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

/** The card for an empty or failed screen. */
export function Notice({ glyph, title, message, children }: NoticeProps): ReactNode {
  useAnnouncement(title);
  return (
    <Card style={styles.notice} aria-live="polite">
      <Icon glyph={glyph} size={40} color="accent" weight="duotone" />
      <Text variant="figure" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: SPACE.md, padding: SPACE.xl },
});
