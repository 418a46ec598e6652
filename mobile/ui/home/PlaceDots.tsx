import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clamp } from '@/core/numbers';
import { distinctName, type Place } from '@/core/places';
import { selectPlace } from '@/state/places';
import { RADIUS, SIZE, SPACE } from '@/theme/metrics';

import { themedStyles } from '../kit/theme';
import { Touchable } from '../kit/Touchable';

interface PlaceDotsProps {
  places: Place[];
  selected: Place;
  /** How many dots there is room for. */
  most: number;
}

/** A window of dots around the selected place. A small dot at an end means that more follow. */
export function PlaceDots({ places, selected, most }: PlaceDotsProps): ReactNode {
  const styles = useStyles();
  const centred = places.indexOf(selected) - Math.floor(most / 2);
  const first = clamp(centred, 0, Math.max(0, places.length - most));
  const last = first + most - 1;

  return (
    <View style={styles.dots}>
      {places.slice(first, last + 1).map((place, offset) => {
        const index = first + offset;
        const hidesMore = (index === first || index === last) && index % (places.length - 1) !== 0;
        return (
          <Touchable
            key={place.id}
            aria-label={`Show ${distinctName(place, places)}, place ${index + 1} of ${places.length}`}
            haptic
            onPress={() => selectPlace(place.id)}
            style={styles.target}
          >
            <View style={[styles.dot, hidesMore && styles.more, place === selected && styles.on]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dots: { flexDirection: 'row', paddingRight: SPACE.sm },
  target: { width: 24, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.cloud },
  more: { width: 4, height: 4 },
  on: { width: 9, height: 9, backgroundColor: colors.heading },
}));
