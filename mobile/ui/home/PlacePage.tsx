import { useIsFocused } from 'expo-router';
import { memo, type ReactNode, useMemo } from 'react';

import type { Place } from '@/core/places';
import { conditionsByRadar } from '@/core/radar/present';
import { conditionsAt } from '@/core/weather/forecast';
import { useNow } from '@/state/clock';
import { followPosition } from '@/state/location/locate';
import { refreshRadar, useFreshRadar } from '@/state/radar/queries';
import { useAirQuality, useForecast } from '@/state/weather';

import { AdSlot } from '../ads/AdSlot';
import { AirCard } from '../forecast/AirCard';
import { DayList } from '../forecast/DayList';
import { ForecastPending } from '../forecast/ForecastPending';
import { ProviderCredit } from '../forecast/ProviderCredit';
import { ReadingsGrid } from '../readings/ReadingsGrid';

import { Header } from './Header';
import { NextHours } from './NextHours';
import { SkyScroll } from './SkyScroll';

/** One element for every place, which React then has no need to render again. */
const FOOTER = (
  <>
    <AdSlot />
    <ProviderCredit />
  </>
);

const Air = memo(function Air({ place, urgent }: { place: Place; urgent: boolean }): ReactNode {
  return <AirCard air={useAirQuality(place, { urgent })} />;
});

export const PlacePage = memo(function PlacePage({ place }: { place: Place }): ReactNode {
  const now = useNow();
  const visible = useIsFocused();
  const forecast = useForecast(place, { urgent: visible });
  const { data: snapshot, name } = forecast;
  // After a move the page shows the old town until the new forecast is in, and so does its radar.
  const { lat, lon } = forecast.spot;
  const shown = useMemo(() => ({ ...place, lat, lon }), [place, lat, lon]);
  const radar = useFreshRadar(shown, visible);
  const conditions = snapshot && conditionsByRadar(conditionsAt(snapshot, now), radar, now);

  return (
    <SkyScroll
      conditions={conditions}
      onRefresh={() =>
        Promise.all([forecast.refresh(), refreshRadar(), place.isCurrent && followPosition()])
      }
      header={<Header place={place} forecast={forecast} conditions={conditions} />}
      horizon={
        snapshot ? (
          <NextHours place={shown} snapshot={snapshot} />
        ) : (
          <ForecastPending forecast={forecast} />
        )
      }
    >
      {snapshot && (
        <>
          <ReadingsGrid placeId={place.id} name={name} snapshot={snapshot} />
          <DayList place={shown} snapshot={snapshot} />
          <Air place={place} urgent={visible} />
          {FOOTER}
        </>
      )}
    </SkyScroll>
  );
});
