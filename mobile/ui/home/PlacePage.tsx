import { useIsFocused } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import type { Place } from '@/core/places';
import { momentAt } from '@/core/readings/moment';
import { useNow } from '@/state/app/clock';
import { followPosition } from '@/state/places/locate';
import { refreshRadar } from '@/state/radar/queries';
import { useMeasures } from '@/state/settings';
import { useAirQuality } from '@/state/weather';
import { usePlaceWeather } from '@/state/weather/place-weather';

import { AdSlot } from '../ads/AdSlot';
import { AirCard } from '../forecast/AirCard';
import { ComingHours } from '../forecast/ComingHours';
import { DayList } from '../forecast/DayList';
import { ForecastPending } from '../forecast/ForecastPending';
import { ProviderCredit } from '../forecast/ProviderCredit';
import { ReadingOpener } from '../readings/ReadingOpener';
import { ReadingsGrid } from '../readings/ReadingsGrid';

import { DangerBanner } from './DangerBanner';
import { Header } from './Header';
import { RainCard } from './RainCard';
import { SkyScroll } from './SkyScroll';

function Air({ place, urgent }: { place: Place; urgent: boolean }): ReactNode {
  return <AirCard air={useAirQuality(place, { urgent })} />;
}

interface PlacePageProps {
  place: Place;
  /** False for the neighbours that show during a swipe. */
  isSelected: boolean;
}

export function PlacePage({ place, isSelected }: PlacePageProps): ReactNode {
  const now = useNow();
  const measures = useMeasures();
  const visible = useIsFocused();
  const weather = usePlaceWeather(place, { active: visible, urgent: visible });
  const { forecast, snapshot, conditions } = weather;
  const present = useMemo(
    () => snapshot && momentAt(snapshot, now, measures),
    [snapshot, now, measures],
  );

  return (
    <ReadingOpener place={{ id: place.id, name: forecast.name }} present={present}>
      <SkyScroll
        conditions={conditions}
        onRefresh={() =>
          Promise.all([forecast.refresh(), refreshRadar(), place.isCurrent && followPosition()])
        }
        header={<Header place={place} forecast={forecast} conditions={conditions} />}
        banner={present && <DangerBanner present={present} isShown={visible && isSelected} />}
      >
        {present && conditions ? (
          <>
            <RainCard weather={weather} />
            <ComingHours placeId={place.id} snapshot={present.snapshot} conditions={conditions} />
            <ReadingsGrid present={present} />
            <DayList placeId={place.id} snapshot={present.snapshot} />
            <Air place={place} urgent={visible} />
            <AdSlot />
            <ProviderCredit />
          </>
        ) : (
          <ForecastPending forecast={forecast} />
        )}
      </SkyScroll>
    </ReadingOpener>
  );
}
