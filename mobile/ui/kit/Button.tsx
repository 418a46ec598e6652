import type { ReactNode } from 'react';

import { RADIUS, SHADOW, SIZE, SPACE } from '@/theme/metrics';

import { type Glyph, Icon, type IconProps } from './Icon';
import { Text } from './Text';
import { themedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  glyph?: Glyph;
  kind?: 'primary' | 'secondary' | 'plain';
}

export function Button({
  label,
  glyph,
  kind = 'primary',
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = kind === 'primary' ? 'onButton' : 'link';
  return (
    <Touchable style={[styles.button, styles[kind], style]} {...props}>
      {glyph && <Icon glyph={glyph} size={18} color={color} weight="bold" />}
      <Text variant="row" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'>, IconProps {
  /** Spoken in place of the icon. */
  label: string;
  /** On a disc of its own, to stand over a sky or a map. */
  floating?: boolean;
}

export function IconButton({
  label,
  glyph,
  size,
  color = 'heading',
  weight = 'bold',
  floating,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.icon, floating && styles.disc, style]} {...props}>
      <Icon glyph={glyph} size={size} color={color} weight={weight} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.button },
  secondary: { backgroundColor: colors.wash },
  plain: { paddingHorizontal: SPACE.md },
  icon: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disc: { backgroundColor: colors.bar, boxShadow: SHADOW.floating },
}));
