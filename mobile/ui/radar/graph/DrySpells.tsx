import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DrySpell } from '@/core/radar/answer';
import { drySpellLabel } from '@/core/radar/labels';
import { SPACE } from '@/theme/metrics';
import { DRY_INK } from '@/theme/rain';

import { type Axis, percent } from '../../chart/geometry';
import { useTheme } from '../../kit/theme';

import { GraphText, useGraphTextScale } from './GraphText';

/** Over a short spell a label takes two lines, and this much room for the second. */
const NARROWEST_LABEL = 54;

/** A bracket over each stretch in which one could set out. */
export const DrySpells = memo(function DrySpells({
  spells,
  x,
}: {
  spells: readonly DrySpell[];
  x: Axis;
}): ReactNode {
  const ink = DRY_INK[useTheme().scheme];
  const minWidth = NARROWEST_LABEL * useGraphTextScale();
  return spells.map((spell) => {
    const [from, to] = [x(spell.start), Math.min(100, x(spell.end))];
    return (
      <View
        key={spell.start}
        testID="dry-spell"
        style={[styles.spell, { left: percent(from), width: percent(to - from) }]}
      >
        <View style={[styles.label, { minWidth }]}>
          <GraphText color={ink} weight="bold" align="center" numberOfLines={2}>
            {drySpellLabel(spell)}
          </GraphText>
        </View>
        <View style={[styles.bracket, { borderColor: ink }, spell.open && styles.open]} />
      </View>
    );
  });
});

const styles = StyleSheet.create({
  spell: { position: 'absolute', bottom: '26%', paddingRight: SPACE.xs },
  label: { width: '100%', alignSelf: 'center' },
  bracket: {
    height: 5,
    marginTop: 1,
    borderWidth: 1.5,
    borderBottomWidth: 0,
  },
  open: { borderRightWidth: 0 },
});
