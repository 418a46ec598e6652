import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useNow } from '@/state/app/clock';
import type { Weather } from '@/state/weather';
import { SPACE } from '@/theme/metrics';

import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { useTheme } from '../kit/theme';

import { explainProblem } from './explain-problem';

/** Stands in for a forecast that isn't there: a spinner, or the reason with Retry. */
export function ForecastPending({ forecast }: { forecast: Weather<unknown> }): ReactNode {
  const now = useNow();
  const { colors } = useTheme();
  if (forecast.problem && !forecast.loading) {
    return (
      <Notice
        glyph={CloudSlashIcon}
        title="Couldn't load the weather"
        message={explainProblem(forecast.problem, forecast.retryAt, now)}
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
