import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bracket } from '@/core/outlook';
import { SPACE } from '@/theme/metrics';
import { DRY_INK } from '@/theme/rain';

import { type Axis, percent } from '../../chart/geometry';
import { useTheme } from '../../kit/theme';

import { GraphText, useGraphTextScale } from './GraphText';

/** Over a short spell a label breaks after "Dry", and takes this much room for each letter left. */
const LETTER_WIDTH = 6.6;

/** From this percentage on, a centred label could stick out of the graph. */
const NEAR_EDGE = 90;

/** Without its far leg where the spell lasts beyond the forecast. */
export function BracketLine({ open }: { open?: boolean }): ReactNode {
  const borderColor = DRY_INK[useTheme().scheme];
  return <View style={[styles.bracket, { borderColor }, open && styles.open]} />;
}

interface DrySpellsProps {
  brackets: readonly Bracket[];
  x: Axis;
}

/** A bracket over each stretch in which one could set out. */
export const DrySpells = memo(function DrySpells({ brackets, x }: DrySpellsProps): ReactNode {
  const ink = DRY_INK[useTheme().scheme];
  const letterWidth = LETTER_WIDTH * useGraphTextScale();
  return brackets.map(({ start, end, open, label }) => {
    const [from, to] = [Math.max(0, x(start)), Math.min(100, x(end))];
    const minWidth = letterWidth * (label.length - label.indexOf(' '));
    return (
      <View
        key={start}
        testID="dry-spell"
        style={[styles.spell, { left: percent(from), width: percent(to - from) }]}
      >
        <View style={[styles.label, { minWidth }, to > NEAR_EDGE && styles.atEdge]}>
          <GraphText color={ink} weight="bold" align="center" numberOfLines={2}>
            {label}
          </GraphText>
        </View>
        <BracketLine open={open} />
      </View>
    );
  });
});

const styles = StyleSheet.create({
  spell: { position: 'absolute', bottom: SPACE.sm, paddingRight: SPACE.xxs },
  label: { width: '100%', alignSelf: 'center' },
  atEdge: { alignSelf: 'flex-end' },
  bracket: { width: '100%', height: 5, marginTop: 1, borderWidth: 1.5, borderBottomWidth: 0 },
  open: { borderRightWidth: 0 },
});
