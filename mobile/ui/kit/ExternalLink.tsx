import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE } from '@/theme/metrics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ExternalLinkProps {
  href: `https://${string}`;
  children: string;
}

export function ExternalLink({ href, children }: ExternalLinkProps): ReactNode {
  return (
    <Link href={href} target="_blank" rel="noreferrer" asChild>
      <Touchable role="link" style={styles.link}>
        <Text variant="caption" color="link" style={styles.text}>
          {children}
        </Text>
      </Touchable>
    </Link>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZE.touch, flexShrink: 1, justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
