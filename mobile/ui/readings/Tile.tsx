import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Summary } from '@/core/readings/summary';
import { SPACE } from '@/theme/metrics';

import { useCardStyle } from '../kit/Card';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';

import { ReadingValue } from './ReadingValue';
import { DRAWING_HEIGHT, TileDrawing } from './TileDrawing';

interface TileProps {
  summary: Summary;
  onOpen: (id: string) => void;
}

export const Tile = memo(function Tile({ summary, onOpen }: TileProps): ReactNode {
  const { reading, shown, word, line, spoken } = summary;
  // On a change of place the words come first, and the picture can follow a frame later.
  const drawing = useDeferredValue(summary.drawing);
  return (
    <Touchable
      testID={`reading-${reading.id}`}
      spoken={spoken}
      accessibilityHint="Opens its chart"
      haptic
      onPress={() => onOpen(reading.id)}
      style={[useCardStyle(), styles.tile]}
    >
      <Text variant="overline" align="center">
        {reading.title}
      </Text>
      <ReadingValue reading={reading} shown={shown} variant="title" />
      <Text variant="label" color={shown ? 'body' : 'muted'} align="center">
        {word}
      </Text>
      <View aria-hidden style={styles.drawing}>
        {drawing && <TileDrawing drawing={drawing} />}
      </View>
      <Text variant="caption" align="center">
        {line}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingVertical: SPACE.gap,
    paddingHorizontal: SPACE.sm,
  },
  drawing: {
    width: '90%',
    maxWidth: 220,
    height: DRAWING_HEIGHT,
    justifyContent: 'center',
    marginVertical: SPACE.xxs,
  },
});
