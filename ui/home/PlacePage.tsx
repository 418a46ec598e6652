import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';

import type { Place } from '@/core/places';
import { conditionsAt } from '@/core/weather/forecast';
import { useNow } from '@/state/clock';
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

export const PlacePage = memo(function PlacePage({ place }: { place: Place }): ReactNode {
  const now = useNow();
  const visible = useIsFocused();
  const forecast = useForecast(place, { urgent: visible });
  const air = useAirQuality(place, { urgent: visible });
  const { data: snapshot, name } = forecast;
  const conditions = snapshot && conditionsAt(snapshot, now);

  return (
    <SkyScroll
      conditions={conditions}
      onRefresh={() => Promise.all([forecast.refresh(), air.refresh()])}
      header={<Header forecast={forecast} conditions={conditions} />}
      horizon={
        snapshot ? (
          <NextHours place={place} snapshot={snapshot} />
        ) : (
          <ForecastPending forecast={forecast} />
        )
      }
    >
      {snapshot && (
        <>
          <ReadingsGrid placeId={place.id} name={name} snapshot={snapshot} />
          <DayList placeId={place.id} snapshot={snapshot} />
          <AirCard air={air} />
          <AdSlot />
          <ProviderCredit />
        </>
      )}
    </SkyScroll>
  );
});
