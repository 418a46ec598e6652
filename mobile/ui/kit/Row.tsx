import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Card, Divider } from './Card';
import { type Glyph, Icon, type IconProps } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  caption?: string;
  glyph?: Glyph;
  glyphLook?: Omit<IconProps, 'glyph'>;
  /** The trailing control or value. It drops below the label when the two don't fit. */
  children?: ReactNode;
  onPress?: () => void;
  /** Shows a chevron, for a row that opens another screen. */
  opens?: boolean;
}

export function Row({
  label,
  caption,
  glyph,
  glyphLook,
  children,
  onPress,
  opens,
}: RowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...(onPress && { onPress })}>
      {glyph && <Icon glyph={glyph} {...glyphLook} />}
      <View style={styles.content}>
        <View style={[layout.growsOrWraps, styles.words]}>
          <Text variant="row">{label}</Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        {children}
      </View>
      {opens && <Icon glyph={CaretRightIcon} size={16} weight="bold" />}
    </Container>
  );
}

/** A card of rows, with dividers between them. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  words: { gap: SPACE.xxs },
});
