import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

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

function PlaceToggle({ place }: { place: Place }): ReactNode {
  const name = usePlaceName(place);
  const enabled = useAlertChoices((choices) => choices.enabled);
  const unwatched = useInbox((inbox) => inbox.unwatched.includes(place.id));
  return (
    <Card flush style={styles.place}>
      <ToggleRow
        label={place.isCurrent ? 'Current location' : name}
        caption={enabled && place.alertsEnabled && unwatched ? UNWATCHED : undefined}
        value={place.alertsEnabled}
        onChange={(alertsEnabled) => putPlaces({ ...place, alertsEnabled })}
      />
    </Card>
  );
}

export function AlertsScreen(): ReactNode {
  const places = usePlaces();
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
        renderItem={({ item }) => <PlaceToggle place={item} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: SPACE.gap },
  place: { marginTop: SPACE.sm },
});
