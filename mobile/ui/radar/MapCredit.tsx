import { Link } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RadarSource } from '@/core/radar/api';

import { PROVIDER_SITE } from '../forecast/ProviderCredit';
import { Text } from '../kit/Text';

export const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';

export const MapCredit = memo(function MapCredit({
  source,
}: {
  source: RadarSource | null;
}): ReactNode {
  return (
    <Text variant="micro" weight="medium" align="center" maxScale={1.3}>
      {source?.kind === 'model' ? (
        <Link href={PROVIDER_SITE} target="_blank" rel="noreferrer" style={styles.link}>
          {source.credit}
        </Link>
      ) : (
        source?.credit
      )}
      {source?.credit && ' · '}
      <Link href={OSM_COPYRIGHT} target="_blank" rel="noreferrer" style={styles.link}>
        © OpenStreetMap contributors
      </Link>
      {' · '}GeoNames
    </Text>
  );
});

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
