import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DrySpell } from '@/core/radar/answer';
import { drySpellLabel } from '@/core/radar/labels';
import { SPACE } from '@/theme/metrics';
import { DRY_INK } from '@/theme/rain';

import { type Axis, percent } from '../../chart/geometry';
import { useTheme } from '../../kit/theme';

import { GraphText } from './GraphText';

const LABEL_BOX = 120;

/** Under this much of the width, a bracket's words go on two lines, to stay off the bars. */
const NARROW = 26;

/** A bracket over each stretch in which one could set out. */
export const DrySpells = memo(function DrySpells({
  spells,
  x,
}: {
  spells: readonly DrySpell[];
  x: Axis;
}): ReactNode {
  const ink = DRY_INK[useTheme().scheme];
  return spells.map((spell) => {
    const [from, to] = [x(spell.start), Math.min(100, x(spell.end))];
    const words = drySpellLabel(spell);
    return (
      <View
        key={spell.start}
        testID="dry-spell"
        style={[styles.spell, { left: percent(from), width: percent(to - from) }]}
      >
        <GraphText color={ink} weight="bold" align="center" numberOfLines={2} style={styles.label}>
          {to - from < NARROW ? words.replace(' ', '\n') : words}
        </GraphText>
        <View style={[styles.bracket, { borderColor: ink }, spell.open && styles.open]} />
      </View>
    );
  });
});

const styles = StyleSheet.create({
  spell: { position: 'absolute', bottom: '36%', alignItems: 'center', paddingRight: SPACE.xs },
  label: { width: LABEL_BOX },
  bracket: {
    alignSelf: 'stretch',
    height: 5,
    marginTop: 1,
    borderWidth: 1.5,
    borderBottomWidth: 0,
  },
  open: { borderRightWidth: 0 },
});
