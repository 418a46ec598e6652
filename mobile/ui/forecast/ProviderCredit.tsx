import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { ExternalLink } from '../kit/ExternalLink';

export const PROVIDER_SITE = 'https://open-meteo.com/';

/** The data's licence asks for this beside wherever it is shown. */
export function ProviderCredit(): ReactNode {
  return (
    <View style={styles.credit}>
      <ExternalLink href={PROVIDER_SITE}>Weather data by Open-Meteo.com</ExternalLink>
      <ExternalLink href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</ExternalLink>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.lg },
});
