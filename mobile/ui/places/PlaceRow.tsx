import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { memo, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Place } from '@/core/places';
import { movePlace, usePlaceName } from '@/state/places';
import { removeWithUndo, useRemovals } from '@/state/places/removals';
import { RADIUS, SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { Card } from '../kit/Card';
import { Grip } from '../kit/Grip';
import { Icon } from '../kit/Icon';
import { openHome } from '../kit/navigation';
import { themedStyles } from '../kit/theme';

import { PlaceSummary } from './PlaceSummary';

const DELETE_DISTANCE = 90;
const ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface PlaceRowProps {
  place: Place;
  index: number;
  count: number;
  visible: boolean;
  /** Shows a Delete button, for those who don't swipe. */
  editing: boolean;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  index,
  count,
  visible,
  editing,
}: PlaceRowProps): ReactNode {
  const styles = useStyles();
  const name = usePlaceName(place);
  const justRemoved = useRemovals((removals) => removals.justRemoved);
  // A browser follows a swipe by mouse with a click.
  const swiping = useRef(false);
  const remove = (): void => removeWithUndo(place);

  return (
    <Swipeable
      containerStyle={styles.row}
      rightThreshold={DELETE_DISTANCE}
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={remove}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon glyph={TrashIcon} size={24} color="danger" weight="bold" />
        </View>
      )}
    >
      <Card flush style={styles.card}>
        <PlaceSummary
          place={place}
          visible={visible}
          onPress={() => swiping.current || openHome(place.id)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={remove}
        />
        {editing && (
          <IconButton
            label={`Delete ${name}`}
            glyph={TrashIcon}
            color="danger"
            disabled={justRemoved}
            onPress={remove}
          />
        )}
        <Grip name={name} index={index} count={count} onMove={movePlace} />
      </Card>
    </Swipeable>
  );
});

const useStyles = themedStyles(() => ({
  row: { overflow: 'visible', marginBottom: SPACE.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  behind: {
    width: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    borderRadius: RADIUS.card,
  },
}));
