import { useIsFocused } from 'expo-router';
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';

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

/** One element for every place, which React then has no need to render again. */
const FOOTER = (
  <>
    <AdSlot />
    <ProviderCredit />
  </>
);

export const PlacePage = memo(function PlacePage({ place }: { place: Place }): ReactNode {
  const now = useNow();
  const visible = useIsFocused();
  const forecast = useForecast(place, { urgent: visible });
  const air = useAirQuality(place, { urgent: visible });
  const { data: snapshot, name } = forecast;
  // The days are below the fold, so they can follow a frame later.
  const later = useDeferredValue(
    useMemo(() => snapshot && { place, snapshot }, [place, snapshot]),
    null,
  );
  const conditions = snapshot && conditionsAt(snapshot, now);

  return (
    <SkyScroll
      conditions={conditions}
      onRefresh={forecast.refresh}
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
          {later && <DayList place={later.place} snapshot={later.snapshot} />}
          <AirCard air={air} />
          {FOOTER}
        </>
      )}
    </SkyScroll>
  );
});
