import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Place } from '@/core/places';
import type { Snapshot } from '@/core/weather/snapshot';
import { usePlace } from '@/state/places';
import { useForecast } from '@/state/weather';

import { Page } from '../kit/Page';
import { NotFoundScreen } from '../shell/NotFoundScreen';

import { ForecastPending } from './ForecastPending';
import { ProviderCredit } from './ProviderCredit';
import { UpdatedChip } from './UpdatedChip';
import { useRadarHours } from './use-radar-hours';

interface ForecastPageProps {
  title: string;
  children: (snapshot: Snapshot) => ReactNode;
}

/** A page about the forecast of the route's `placeId`, which a link may have got wrong. */
export function ForecastPage(props: ForecastPageProps): ReactNode {
  const place = usePlace(useLocalSearchParams<{ placeId: string }>().placeId);
  if (!place) return <NotFoundScreen message="This place is not one of your saved places." />;
  return <KnownPlace place={place} {...props} />;
}

function KnownPlace({ place, title, children }: ForecastPageProps & { place: Place }): ReactNode {
  const forecast = useForecast(place, { urgent: true });
  return (
    <Page title={title} subtitle={forecast.name}>
      <UpdatedChip forecast={forecast} />
      {forecast.data ? (
        <WithRadar place={place} snapshot={forecast.data}>
          {children}
        </WithRadar>
      ) : (
        <ForecastPending forecast={forecast} />
      )}
      <ProviderCredit />
    </Page>
  );
}

interface WithRadarProps extends Pick<ForecastPageProps, 'children'> {
  place: Place;
  snapshot: Snapshot;
}

function WithRadar({ place, snapshot, children }: WithRadarProps): ReactNode {
  return children(useRadarHours(place, snapshot));
}
