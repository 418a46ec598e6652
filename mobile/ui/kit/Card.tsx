import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/theme/metrics';

import { Text } from './Text';
import { themedStyles } from './theme';

interface CardProps extends ViewProps {
  /** Without padding, for rows that bring their own. */
  flush?: boolean;
}

export function Card({ flush, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, flush && styles.flush, style]} {...props} />;
}

/** A card's look, for a card that is a button. */
export function useCardStyle(): ViewStyle {
  return useStyles().card;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

interface SectionProps {
  title: string;
  /** Stands at the far end of the title's line. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** A heading in capitals, over its cards. */
export function Section({ title, accessory, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: SPACE.lg,
    boxShadow: SHADOW.card,
  },
  flush: { padding: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
  section: { gap: SPACE.sm },
  heading: {
    minHeight: SPACE.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
}));
