import type { ReactNode } from 'react';

import type { Moment } from '@/core/readings/moment';
import type { Reading } from '@/core/readings/reading';
import { speakTile, summarize } from '@/core/readings/summary';
import { SPACE } from '@/theme/metrics';

import { useCardStyle } from '../kit/Card';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';
import { Touchable } from '../kit/Touchable';

import { TileDrawing } from './drawings/TileDrawing';
import { Figure, warmthOf } from './Figure';
import { LineText } from './LineText';
import { useOpenReading } from './ReadingOpener';
import { Totals } from './Totals';

interface TileProps {
  reading: Reading;
  present: Moment;
  /** False where the grid's heading says so for all tiles. */
  marksEstimate: boolean;
}

export function Tile({ reading, present, marksEstimate }: TileProps): ReactNode {
  const styles = useStyles();
  const card = useCardStyle();
  const openReading = useOpenReading();
  const summary = summarize(reading, present);
  const { value, shown, word, estimated, line, totals } = summary;
  const isDanger = line?.weight === 'danger';
  return (
    <Touchable
      testID={`reading-${reading.id}`}
      spoken={speakTile(summary)}
      accessibilityHint="Opens its chart"
      haptic
      onPress={() => openReading(reading)}
      style={[card, styles.tile, isDanger && styles.tinted]}
    >
      <Text variant="overline" align="center">
        {reading.title}
      </Text>
      {totals ? (
        <Totals totals={totals} />
      ) : (
        <>
          <Figure
            shown={shown}
            warmth={isDanger ? null : warmthOf(reading, value)}
            variant="title"
          />
          <Text variant="label" weight="medium" color={shown ? 'body' : 'muted'} align="center">
            {[word, marksEstimate && estimated && 'estimated'].filter(Boolean).join(' · ')}
          </Text>
        </>
      )}
      <TileDrawing summary={summary} />
      <LineText line={line} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs + SPACE.xxs,
  },
  tinted: { backgroundColor: colors.warningWash },
}));
