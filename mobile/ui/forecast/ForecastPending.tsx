import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Problem, Weather } from '@/state/weather';
import { SPACE } from '@/theme/metrics';

import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

const EXPLANATIONS: Record<Problem, string> = {
  offline: "You're offline. The forecast will load when you reconnect.",
  unreachable: "The weather service can't be reached. Check your connection.",
  timeout: 'The weather service took too long to answer.',
  limited: 'The weather service has had too many requests. Try again in a minute.',
  refused: 'The weather service refused the request.',
  down: 'The weather service is having trouble.',
  malformed: "The weather service's answer was unreadable.",
};

/** Stands in for a forecast that isn't there: a spinner, or the reason with Retry. */
export function ForecastPending({ forecast }: { forecast: Weather<unknown> }): ReactNode {
  const { colors } = useTheme();
  if (forecast.problem && !forecast.loading) {
    return (
      <Notice
        glyph={CloudSlashIcon}
        title="Couldn't load the weather"
        message={EXPLANATIONS[forecast.problem]}
      >
        <Button label="Retry" onPress={forecast.refresh} />
      </Notice>
    );
  }
  return (
    <Card style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="muted" align="center">
        Loading the forecast…
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ loading: { gap: SPACE.md, padding: SPACE.xxl } });
