import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/core/places';
import { format, speak } from '@/core/units';
import { conditionOf } from '@/core/weather/codes';
import { type Conditions, todayAt } from '@/core/weather/forecast';
import type { Snapshot } from '@/core/weather/snapshot';
import { useNow } from '@/state/app/clock';
import { useIsDemo } from '@/state/network/backend';
import { useIsPositionOld } from '@/state/places/locate';
import { useMeasures } from '@/state/settings';
import type { Weather } from '@/state/weather';
import { SPACE } from '@/theme/metrics';

import { UpdatedChip } from '../forecast/UpdatedChip';
import { Chip } from '../kit/Chip';
import { Text } from '../kit/Text';
import { LastKnownChip } from '../places/LastKnownChip';

interface HeaderProps {
  place: Place;
  forecast: Weather<Snapshot>;
  conditions: Conditions | null;
}

export function Header({ place, forecast, conditions }: HeaderProps): ReactNode {
  const demo = useIsDemo();
  const isLastKnown = useIsPositionOld() && place.isCurrent;
  const { data: snapshot, name } = forecast;

  return (
    <View style={styles.header}>
      <Text variant="subtitle" color="onSky" align="center" role="heading" aria-level={1}>
        {name}
      </Text>
      {snapshot && conditions && <Summary snapshot={snapshot} conditions={conditions} />}
      {(forecast.behind || isLastKnown || demo) && (
        <View style={styles.chips}>
          <UpdatedChip forecast={forecast} />
          {isLastKnown && <LastKnownChip />}
          {demo && <Chip>Demo data</Chip>}
        </View>
      )}
    </View>
  );
}

interface SummaryProps {
  snapshot: Snapshot;
  conditions: Conditions;
}

function Summary({ snapshot, conditions: { tempC, code } }: SummaryProps): ReactNode {
  const { temperature } = useMeasures();
  const { maxC = null, minC = null } = todayAt(snapshot, useNow()) ?? {};
  const { label } = conditionOf(code);
  const spoken = [
    speak(tempC, temperature),
    label,
    `high ${speak(maxC, temperature)}`,
    `low ${speak(minC, temperature)}`,
  ];
  return (
    <View accessible role="group" aria-label={spoken.join(', ')}>
      <Text testID="current-temperature" variant="hero" color="onSky" align="center">
        {format(tempC, temperature)}
      </Text>
      <Text variant="row" color="onSky" align="center">
        {`${label} · H\u00A0${format(maxC, temperature)}\u00A0L\u00A0${format(minC, temperature)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'stretch' },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.sm,
  },
});
