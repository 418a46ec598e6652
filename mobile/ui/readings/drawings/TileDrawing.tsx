import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Summary } from '@/core/readings/summary';
import { SPACE } from '@/theme/metrics';

import { Compass } from './Compass';
import { HourBars } from './HourBars';
import { Sparkline } from './Sparkline';
import { ToneScale } from './ToneScale';

const HEIGHT = 34;

/** Keeps its room when there is nothing to draw, so that the lines of a row stay level. */
export function TileDrawing({ summary }: { summary: Summary }): ReactNode {
  const { drawing } = summary;
  return (
    <View aria-hidden style={[styles.drawing, drawing?.kind === 'compass' && styles.growing]}>
      {drawing?.kind === 'curve' && <Sparkline summary={summary} height={HEIGHT} />}
      {drawing?.kind === 'bars' && <HourBars summary={summary} height={HEIGHT} />}
      {drawing?.kind === 'compass' && <Compass {...drawing} size={HEIGHT} />}
      {drawing?.kind === 'scale' && <ToneScale {...drawing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    alignSelf: 'stretch',
    height: HEIGHT,
    justifyContent: 'center',
    marginVertical: SPACE.xs,
    marginHorizontal: SPACE.sm + SPACE.xxs,
  },
  // Its notes are text, which grows and may wrap.
  growing: { height: 'auto', minHeight: HEIGHT, marginHorizontal: 0 },
});
