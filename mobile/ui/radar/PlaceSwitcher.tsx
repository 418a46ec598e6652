import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Place } from '@/core/places';
import { CHECKING, NO_OUTLOOK } from '@/core/radar/frames/status';
import { selectPlace, usePlaceName, usePlaces } from '@/state/places';
import { usePlaceWeather } from '@/state/weather/place-weather';
import { SIZE, SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { Divider } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Sheet, SheetTitle } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

interface PlaceChoiceProps {
  place: Place;
  isSelected: boolean;
  onPress: () => void;
}

/** The headline is Home's, from radar or the place's own forecast, and so needs no model map. */
function PlaceChoice({ place, isSelected, onPress }: PlaceChoiceProps): ReactNode {
  const { outlook, pending } = usePlaceWeather(place, { active: true });
  return (
    <Touchable aria-current={isSelected} onPress={onPress}>
      <Row
        label={usePlaceName(place)}
        caption={outlook?.headline ?? (pending ? CHECKING : NO_OUTLOOK)}
        glyph={place.isCurrent ? NavigationArrowIcon : MapPinIcon}
      >
        {isSelected && <Icon glyph={CheckIcon} color="link" weight="bold" />}
      </Row>
    </Touchable>
  );
}

interface PlaceSheetProps {
  selected: Place;
  onClose: () => void;
}

function PlaceSheet({ selected, onClose }: PlaceSheetProps): ReactNode {
  const places = usePlaces();
  const choose = (place: Place): void => {
    selectPlace(place.id);
    onClose();
  };
  return (
    <Sheet
      label="Choose a place"
      onClose={onClose}
      header={
        <SheetTitle title="Your places" subtitle="Or tap anywhere on the map">
          <IconButton label="Close" glyph={XIcon} onPress={onClose} />
        </SheetTitle>
      }
    >
      <FlatList
        data={places}
        // Each row asks for its own weather, so few are kept beyond those in sight.
        windowSize={2}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <PlaceChoice
            place={item}
            isSelected={item.id === selected.id}
            onPress={() => choose(item)}
          />
        )}
      />
    </Sheet>
  );
}

/** The place's name, which opens the list of the others. */
export function PlaceSwitcher({ place }: { place: Place }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint="Switches place"
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text variant="label" color="link" maxScale={1.5} numberOfLines={1} style={styles.name}>
          {usePlaceName(place)}
        </Text>
        <Icon glyph={CaretDownIcon} size={14} color="link" weight="bold" />
      </Touchable>
      {open && <PlaceSheet selected={place} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  name: { flexShrink: 1 },
  list: { paddingBottom: SPACE.lg },
});
