import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Place } from '@/core/places';
import type { Snapshot } from '@/core/weather/snapshot';
import { usePlace } from '@/state/places';
import { usePlaceWeather } from '@/state/weather/place-weather';

import { Page } from '../kit/Page';
import { NotFoundScreen } from '../shell/NotFoundScreen';

import { ForecastPending } from './ForecastPending';
import { ProviderCredit } from './ProviderCredit';
import { UpdatedChip } from './UpdatedChip';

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
  const { forecast, snapshot } = usePlaceWeather(place, { active: useIsFocused(), urgent: true });
  return (
    <Page title={title} subtitle={forecast.name}>
      <UpdatedChip forecast={forecast} />
      {snapshot ? children(snapshot) : <ForecastPending forecast={forecast} />}
      <ProviderCredit />
    </Page>
  );
}
