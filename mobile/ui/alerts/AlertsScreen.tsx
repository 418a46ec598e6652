import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useAlertChoices } from '@/state/alerts/choices';
import { useInbox } from '@/state/alerts/inbox';
import { putPlaces, usePlaces } from '@/state/places';
import { SPACE } from '@/theme/metrics';

import { Card, Section } from '../kit/Card';
import { Page, usePageContentStyle } from '../kit/Page';
import { ToggleRow } from '../kit/ToggleRow';

import { AlertChoices } from './AlertChoices';

const UNWATCHED = "Not watched: the server can't fetch forecasts for more places.";

export function AlertsScreen(): ReactNode {
  const places = usePlaces();
  const enabled = useAlertChoices((choices) => choices.enabled);
  const unwatched = useInbox((inbox) => inbox.unwatched);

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
        renderItem={({ item: place }) => (
          <Card flush style={styles.place}>
            <ToggleRow
              label={place.isCurrent ? 'Current location' : place.name}
              caption={
                enabled && place.alertsEnabled && unwatched.includes(place.id)
                  ? UNWATCHED
                  : undefined
              }
              value={place.alertsEnabled}
              onChange={(alertsEnabled) => putPlaces({ ...place, alertsEnabled })}
            />
          </Card>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: SPACE.gap },
  place: { marginTop: SPACE.sm },
});
