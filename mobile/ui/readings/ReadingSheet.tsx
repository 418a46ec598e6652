import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Moment } from '@/core/readings/moment';
import type { Summary } from '@/core/readings/summary';
import { SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { Sheet, SheetTitle } from '../kit/Sheet';
import { Text } from '../kit/Text';

import { Ranking } from './Ranking';
import { ReadingChart } from './ReadingChart';

interface ReadingSheetProps {
  /** The tiles, which the sheet steps through in a ring. */
  summaries: Summary[];
  firstId: string;
  place: { id: string; name: string };
  present: Moment;
  estimated: boolean;
  onClose: () => void;
}

export function ReadingSheet({
  summaries,
  firstId,
  place,
  present,
  estimated,
  onClose,
}: ReadingSheetProps): ReactNode {
  const [index, setIndex] = useState(() =>
    summaries.findIndex(({ reading }) => reading.id === firstId),
  );
  const summary = summaries.at(index % summaries.length);
  if (!summary) return null;
  const { reading, line } = summary;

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
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            label="Next reading"
            glyph={CaretRightIcon}
            haptic
            onPress={() => setIndex(index + 1)}
          />
          <IconButton label="Close" glyph={XIcon} color="muted" onPress={onClose} />
        </SheetTitle>
      }
    >
      <Ranking
        reading={reading}
        ownId={place.id}
        header={
          <View style={styles.story}>
            <ReadingChart reading={reading} present={present} estimated={estimated} />
            <View style={styles.words}>
              {line && <Text variant="figure">{line}</Text>}
              <Text>{reading.explanation}</Text>
            </View>
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ story: { gap: SPACE.lg }, words: { gap: SPACE.xs } });
