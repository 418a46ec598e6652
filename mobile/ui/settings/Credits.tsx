import type { ReactNode } from 'react';

import { Card } from '../kit/Card';
import { ExternalLink } from '../kit/ExternalLink';
import { Text } from '../kit/Text';
import { OSM_COPYRIGHT } from '../radar/InfoSheet';

const CREDITS = [
  ['Weather data by Open-Meteo.com', 'https://open-meteo.com/'],
  ['Air quality by Copernicus CAMS', 'https://atmosphere.copernicus.eu/'],
  ['Place names by GeoNames', 'https://www.geonames.org/'],
  ['All three under CC BY 4.0', 'https://creativecommons.org/licenses/by/4.0/'],
  ['Coasts and lakes © OpenStreetMap contributors', OSM_COPYRIGHT],
  [
    'The base map is under the Open Database License',
    'https://opendatacommons.org/licenses/odbl/1-0/',
  ],
  ['Rivers and borders from Natural Earth', 'https://www.naturalearthdata.com/'],
] as const;

export function Credits(): ReactNode {
  return (
    <Card>
      {CREDITS.map(([label, href]) => (
        <ExternalLink key={href} href={href}>
          {label}
        </ExternalLink>
      ))}
      <Text variant="caption">
        Values are converted, rounded and interpolated for display. US counties from the Census
        Bureau. Maps by MapLibre, icons by Phosphor, set in Figtree.
      </Text>
    </Card>
  );
}
