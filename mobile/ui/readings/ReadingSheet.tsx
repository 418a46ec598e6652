import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Moment } from '@/core/readings/moment';
import { type Cursor, type Period, periodsOf, underCursor } from '@/core/readings/periods';
import type { Reading } from '@/core/readings/reading';
import { storyOf } from '@/core/readings/story';
import { allInOrder, shownInOrder } from '@/core/readings/tile-order';
import { useTileOrder } from '@/state/settings/tile-order';
import { type Rivals, useRivals } from '@/state/weather/ranking';
import { SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { Sheet, SheetTitle } from '../kit/Sheet';

import { PeriodChips } from './PeriodChips';
import { Ranking } from './Ranking';
import { ReadingChart } from './ReadingChart';
import { Readout } from './Readout';
import { StoryText } from './StoryText';

interface ReadingSheetProps {
  first: Reading;
  place: { id: string; name: string };
  present: Moment;
  onClose: () => void;
}

/** Watching hundreds of cached forecasts takes time, so it is done where the cursor doesn't reach. */
export function ReadingSheet(props: ReadingSheetProps): ReactNode {
  return <SheetWithCursor {...props} rivals={useRivals()} />;
}

/** Everything in it follows one cursor, which stays put between readings. */
function SheetWithCursor({
  first,
  place,
  present,
  rivals,
  onClose,
}: ReadingSheetProps & { rivals: Rivals }): ReactNode {
  const tileOrder = useTileOrder();
  const [reading, setReading] = useState(first);
  const [cursor, setCursor] = useState<Cursor>({ date: null, time: null });
  const periods = useMemo(() => periodsOf(present), [present]);
  const { period, at } = underCursor(periods, present, cursor);

  // The sheet steps through the tiles in a ring. The banner can open one that is hidden.
  const stepBy = (step: number): void => {
    const shown = shownInOrder(tileOrder);
    const ring = allInOrder(tileOrder).filter((each) => each === first || shown.includes(each));
    setReading(ring.at((ring.indexOf(reading) + step) % ring.length) ?? reading);
  };
  const pickPeriod = (picked: Period): void => {
    const time = picked.samples.includes(present) ? null : storyOf(reading, present, picked).focus;
    setCursor({ date: picked.date, time });
  };

  return (
    <Sheet
      label={`${reading.title} in ${place.name}`}
      tall
      onClose={onClose}
      header={
        <SheetTitle title={reading.title} subtitle={place.name}>
          <IconButton
            label="Previous reading"
            glyph={CaretLeftIcon}
            haptic
            onPress={() => stepBy(-1)}
          />
          <IconButton
            label="Next reading"
            glyph={CaretRightIcon}
            haptic
            onPress={() => stepBy(1)}
          />
          <IconButton label="Close" glyph={XIcon} color="muted" onPress={onClose} />
        </SheetTitle>
      }
    >
      <Ranking
        rivals={rivals}
        reading={reading}
        present={present}
        period={period}
        time={at.time}
        ownId={place.id}
        header={
          <View style={styles.story}>
            <PeriodChips
              reading={reading}
              present={present}
              periods={periods}
              shown={period}
              onPick={pickPeriod}
            />
            <Readout reading={reading} present={present} at={at} />
            <ReadingChart
              reading={reading}
              present={present}
              periods={periods}
              period={period}
              at={at}
              onPick={(time) => setCursor({ date: period.date, time })}
            />
            <StoryText reading={reading} present={present} period={period} />
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ story: { gap: SPACE.sm } });
