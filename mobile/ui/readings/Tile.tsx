import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import type { Line } from '@/core/readings/lines';
import type { Reading } from '@/core/readings/reading';
import { speakTile, type Summary } from '@/core/readings/summary';
import { RADIUS, SPACE } from '@/theme/metrics';

import { useCardStyle } from '../kit/Card';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';
import { Touchable } from '../kit/Touchable';

import { DRAWING_HEIGHT, TileDrawing } from './drawings/TileDrawing';
import { HazardMark } from './HazardMark';
import { ReadingValue } from './ReadingValue';

/** Keeps `Thu 10:00`, `to −3°` and `200 m` on one line each. */
const bound = (text: string): string =>
  text.replace(
    /\b(to|of|Mon|Tue|Wed|Thu|Fri|Sat|Sun) (?=[−\d])|(\d) (?=(k?m|mi|ft)\b)/g,
    '$1$2\u00A0',
  );

/** The weightier a line is, the more it stands out. */
function TileLine({ line }: { line: Line | null }): ReactNode {
  const styles = useStyles();
  if (line?.weight === 'hazard') {
    return (
      <View testID="hazard" style={[styles.line, styles.hazard]}>
        <HazardMark />
        <Text variant="caption" weight="bold" color="warning" style={styles.words}>
          {bound(line.text)}
        </Text>
      </View>
    );
  }
  const isNotable = line?.weight === 'notable';
  return (
    <View style={styles.line}>
      <Text
        variant="caption"
        weight={isNotable ? 'bold' : undefined}
        color={isNotable ? 'heading' : undefined}
        align="center"
        style={styles.words}
      >
        {line && bound(line.text)}
      </Text>
    </View>
  );
}

export interface TileProps {
  summary: Summary;
  /** False where the grid's heading says so for all tiles. */
  marksEstimate: boolean;
  onOpen: (reading: Reading) => void;
}

export const Tile = memo(function Tile({ summary, marksEstimate, onOpen }: TileProps): ReactNode {
  const styles = useStyles();
  const { reading, shown, word, estimated, line } = summary;
  const spoken = useMemo(() => speakTile(summary), [summary]);
  return (
    <Touchable
      testID={`reading-${reading.id}`}
      spoken={spoken}
      accessibilityHint="Opens its chart"
      haptic
      onPress={() => onOpen(reading)}
      style={[useCardStyle(), styles.tile]}
    >
      <Text variant="overline" align="center">
        {reading.title}
      </Text>
      <ReadingValue reading={reading} verdict={summary} variant="title" />
      <Text variant="label" color={shown ? 'body' : 'muted'} align="center">
        {[word, marksEstimate && estimated && 'estimated'].filter(Boolean).join(' · ')}
      </Text>
      <View aria-hidden style={styles.drawing}>
        <TileDrawing summary={summary} />
      </View>
      <TileLine line={line} />
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingTop: SPACE.gap,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  drawing: {
    width: '92%',
    maxWidth: 260,
    height: DRAWING_HEIGHT,
    justifyContent: 'center',
    marginVertical: SPACE.xxs,
  },
  line: {
    flexGrow: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 1,
    paddingVertical: SPACE.xs + SPACE.xxs,
  },
  hazard: {
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.cell,
    backgroundColor: colors.warningWash,
  },
  words: { flexShrink: 1 },
}));
