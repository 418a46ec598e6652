import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/core/places';
import { format, speak } from '@/core/units';
import { airAt, aqiBand } from '@/core/weather/air';
import { conditionOf } from '@/core/weather/codes';
import { useNow } from '@/state/app/clock';
import { useIsPositionOld } from '@/state/places/locate';
import { useMeasures } from '@/state/settings';
import { useAirQuality } from '@/state/weather';
import { usePlaceWeather } from '@/state/weather/place-weather';
import { SPACE } from '@/theme/metrics';

import { AqiBadge } from '../forecast/AqiBadge';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { openHome } from '../kit/navigation';
import { Text } from '../kit/Text';
import { Touchable, type TouchableProps } from '../kit/Touchable';
import { WeatherGlyph } from '../kit/WeatherGlyph';

interface PlaceSummaryProps extends TouchableProps {
  place: Place;
  /** Only rows on screen are fetched. */
  visible: boolean;
}

export function PlaceSummary({ place, visible, ...props }: PlaceSummaryProps): ReactNode {
  const now = useNow();
  const { temperature } = useMeasures();
  const { forecast, conditions } = usePlaceWeather(place, { active: visible });
  const air = useAirQuality(place, { cachedOnly: !visible }).data;
  const { tempC = null, code = null, isDay, estimated } = conditions ?? {};
  const usAqi = air && airAt(air, now).usAqi;
  const waiting = !forecast.data && !forecast.problem;
  const condition = waiting
    ? 'Loading…'
    : conditionOf(code).label + (estimated ? ', estimated' : '');
  const isLastKnown = useIsPositionOld() && place.isCurrent;
  const spoken = [
    forecast.name,
    place.isCurrent && (isLastKnown ? 'last known location' : 'current location'),
    speak(tempC, temperature),
    condition,
    usAqi !== null && `air quality ${aqiBand(usAqi).label}`,
  ];

  return (
    <Touchable
      testID="place"
      spoken={spoken.filter(Boolean).join(', ')}
      onPress={() => openHome(place.id)}
      style={styles.summary}
      {...props}
    >
      <View style={[layout.growsOrWraps, styles.words]}>
        <View style={styles.line}>
          {place.isCurrent && (
            <Icon glyph={NavigationArrowIcon} size={14} color="link" weight="fill" />
          )}
          <Text variant="figure" style={styles.name}>
            {forecast.name}
          </Text>
        </View>
        {isLastKnown && <Text variant="caption">Last known location</Text>}
        <View style={[styles.line, styles.wraps]}>
          <Text variant="caption">{condition}</Text>
          {usAqi !== null && <AqiBadge usAqi={usAqi} small />}
        </View>
      </View>
      <View style={styles.line}>
        {forecast.data && <WeatherGlyph code={code} isDay={isDay} />}
        <Text variant="value">{format(tempC, temperature)}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: 76,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
  },
  words: { gap: SPACE.xs },
  name: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wraps: { flexWrap: 'wrap' },
});
