import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { sharesWeather } from '@/core/geo';
import type { Place } from '@/core/places';
import { useAlertChoices } from '@/state/alerts/choices';
import { useInbox } from '@/state/alerts/inbox';
import { putPlaces, usePlaceName, usePlaces } from '@/state/places';
import { SPACE } from '@/theme/metrics';

import { Card, Section } from '../kit/Card';
import { Page, usePageContentStyle } from '../kit/Page';
import { ToggleRow } from '../kit/ToggleRow';

import { AlertChoices } from './AlertChoices';

const UNWATCHED = "Not watched: the server can't fetch a forecast for it.";
const STILL_WARNED = 'You are here, so “Current location” still warns of it.';

/** What a place's switch doesn't say by itself. `here` is the current location, if that is shown. */
function useCaveat(place: Place, here: Place | undefined): string | undefined {
  const enabled = useAlertChoices((choices) => choices.enabled);
  const id = useAlertChoices(({ sentLocation }) => (place.isCurrent ? sentLocation?.id : place.id));
  const isUnwatched = useInbox(({ unwatched }) => unwatched.some((each) => each === id));
  if (!enabled) return undefined;
  if (place.alertsEnabled) return isUnwatched ? UNWATCHED : undefined;
  return here?.alertsEnabled && sharesWeather(here, place) ? STILL_WARNED : undefined;
}

function PlaceToggle({ place, here }: { place: Place; here?: Place }): ReactNode {
  const name = usePlaceName(place);
  const caveat = useCaveat(place, here);
  return (
    <Card flush style={styles.place}>
      <ToggleRow
        label={place.isCurrent ? 'Current location' : name}
        caption={caveat}
        value={place.alertsEnabled}
        onChange={(alertsEnabled) => putPlaces({ ...place, alertsEnabled })}
      />
    </Card>
  );
}

export function AlertsScreen(): ReactNode {
  const places = usePlaces();
  const here = places.find(({ isCurrent }) => isCurrent);
  return (
    <Page title="Alerts" scrolls={false}>
      <FlatList
        data={places}
        keyExtractor={(place) => place.id}
        contentContainerStyle={[usePageContentStyle(), styles.list]}
        windowSize={5}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <AlertChoices />
            {places.length > 0 && <Section title="Places" />}
          </>
        }
        renderItem={({ item }) => <PlaceToggle place={item} here={here} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: SPACE.gap },
  place: { marginTop: SPACE.sm },
});
