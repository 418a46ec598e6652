import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { chartDays, cursorOn, nameTime } from '@/core/readings/days';
import type { Moment } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { Sheet, SheetTitle } from '../kit/Sheet';
import { Text } from '../kit/Text';

import { DayChips } from './DayChips';
import { Ranking } from './Ranking';
import { ReadingChart } from './ReadingChart';
import { Readout } from './Readout';

interface ReadingSheetProps {
  /** The tiles, which the sheet steps through in a ring. */
  readings: Reading[];
  first: Reading;
  place: { id: string; name: string };
  present: Moment;
  onClose: () => void;
}

/** Everything in it follows one cursor, which stays put between readings. */
export function ReadingSheet({
  readings,
  first,
  place,
  present,
  onClose,
}: ReadingSheetProps): ReactNode {
  const [reading, setReading] = useState(first);
  const [picked, setPicked] = useState<number | null>(null);
  const days = useMemo(() => chartDays(present), [present]);
  const { day, at } = cursorOn(days, present, picked);

  const header = useMemo(() => {
    const stepBy = (step: number) => (): void =>
      setReading(readings.at((readings.indexOf(reading) + step) % readings.length) ?? reading);
    return (
      <SheetTitle title={reading.title} subtitle={place.name}>
        <IconButton label="Previous reading" glyph={CaretLeftIcon} haptic onPress={stepBy(-1)} />
        <IconButton label="Next reading" glyph={CaretRightIcon} haptic onPress={stepBy(1)} />
        <IconButton label="Close" glyph={XIcon} color="muted" onPress={onClose} />
      </SheetTitle>
    );
  }, [readings, reading, place.name, onClose]);

  const shared = { reading, present, days, onPick: setPicked };
  return (
    <Sheet label={`${reading.title} in ${place.name}`} tall onClose={onClose} header={header}>
      <Ranking
        reading={reading}
        present={present}
        time={at.time}
        ownId={place.id}
        header={
          <View style={styles.story}>
            <DayChips {...shared} shown={day} />
            <Readout reading={reading} at={at} when={nameTime(at.time, present)} />

            <ReadingChart {...shared} day={day} at={at} />
            <Text variant="label" weight="regular" color="muted">
              {reading.explanation}
            </Text>
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ story: { gap: SPACE.sm } });
