import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Status } from '@/core/radar/frames/status';
import { SECOND } from '@/core/time';
import { SHADOW, SPACE } from '@/theme/metrics';

import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';
import { useAnnouncement } from '../kit/use-announcement';

import { MAP_TEXT_SCALE } from './MapChip';

/** An attempt that fails at once would look like none at all. */
const SHORTEST_ATTEMPT = SECOND;

interface RadarStatusProps {
  status: Status;
  onRetry: () => Promise<unknown>;
}

export function RadarStatus({ status, onRetry }: RadarStatusProps): ReactNode {
  const { colors } = useTheme();
  const [trying, setTrying] = useState(false);
  useAnnouncement(status.title);

  async function retry(): Promise<void> {
    setTrying(true);
    await Promise.all([onRetry(), new Promise((done) => setTimeout(done, SHORTEST_ATTEMPT))]);
    setTrying(false);
  }

  return (
    <Card aria-live="polite" style={styles.card}>
      <View style={styles.words}>
        <Text variant="row" maxScale={MAP_TEXT_SCALE}>
          {status.title}
        </Text>
        {status.message && (
          <Text variant="caption" maxScale={MAP_TEXT_SCALE}>
            {trying ? 'Trying again…' : status.message}
          </Text>
        )}
      </View>
      {(trying || status.remedy === 'wait') && (
        <ActivityIndicator aria-label="Loading" color={colors.accent} />
      )}
      {status.remedy === 'retry' && (
        <Button label="Retry" disabled={trying} onPress={() => void retry()} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    boxShadow: SHADOW.floating,
  },
  words: { flexGrow: 1, flexBasis: 120 },
});
