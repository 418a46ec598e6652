import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FrameList } from '@/core/radar/api';
import { SPACE } from '@/theme/metrics';

import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Text } from '../kit/Text';

export interface Status {
  title: string;
  message?: string;
  retries?: boolean;
}

const NO_MAP = {
  budget: "The server's allowance of model maps is used up for now.",
  provider: "The weather model didn't answer.",
};

interface Circumstances {
  online: boolean;
  failed: boolean;
  list: FrameList | undefined;
  mapless: boolean;
}

/** What keeps the map from showing rain, if anything. */
export function statusOf({ online, failed, list, mapless }: Circumstances): Status | null {
  if (!online || failed) {
    const message = online ? "The server didn't answer." : undefined;
    return { title: 'Radar needs a connection', message, retries: true };
  }
  if (!list) return { title: 'Loading the radar…' };
  if (list.past.length + list.nowcast.length === 0) {
    const message = list.unavailable ? NO_MAP[list.unavailable] : 'No radar covers this place.';
    return { title: 'No radar here', message, retries: list.unavailable !== undefined };
  }
  return mapless
    ? {
        title: "The map can't be shown here",
        message: 'The graph below still tells when it rains.',
      }
    : null;
}

export function RadarStatus({
  status,
  onRetry,
}: {
  status: Status;
  onRetry: () => void;
}): ReactNode {
  return (
    <Card aria-live="polite" style={styles.card}>
      <View style={styles.words}>
        <Text variant="row">{status.title}</Text>
        {status.message ? <Text variant="caption">{status.message}</Text> : null}
      </View>
      {status.retries && <Button label="Retry" onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: SPACE.lg,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
