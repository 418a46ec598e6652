import { router, useIsFocused } from 'expo-router';
import { MapPinPlusIcon } from 'phosphor-react-native/src/icons/MapPinPlus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { movePlace, usePlaces, usePlaceStore } from '@/state/places';
import { SIZE, SPACE } from '@/theme/metrics';

import { ProviderCredit } from '../forecast/ProviderCredit';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { useTabBarRoom } from '../kit/layout';
import { Notice } from '../kit/Notice';
import { Page, usePageContentStyle } from '../kit/Page';
import { ReorderList } from '../kit/ReorderList';
import { useVisibleRows } from '../kit/use-visible-rows';

import { PlaceRow } from './PlaceRow';
import { PlaceSummary } from './PlaceSummary';
import { UndoBar } from './UndoBar';

const openSearch = (): void => router.push('/search');

export function PlacesScreen(): ReactNode {
  const { saved } = usePlaceStore();
  const [first] = usePlaces();
  const focused = useIsFocused();
  const [editing, setEditing] = useState(false);
  const [visible, visibility] = useVisibleRows();
  const tabBarRoom = useTabBarRoom();
  const contentStyle = usePageContentStyle(true);

  return (
    <Page
      title="Places"
      tab
      scrolls={false}
      action={
        <View style={styles.actions}>
          {saved.length > 0 && (
            <Button
              label={editing ? 'Done' : 'Edit'}
              kind="plain"
              onPress={() => setEditing(!editing)}
            />
          )}
          <Button label="Add" onPress={openSearch} />
        </View>
      }
    >
      <ReorderList
        data={saved}
        onMove={movePlace}
        autoscrollThresholdOffset={{ end: tabBarRoom }}
        contentContainerStyle={[contentStyle, styles.list]}
        initialNumToRender={7}
        windowSize={3}
        {...visibility}
        renderItem={({ item, index }) => (
          <PlaceRow
            place={item}
            index={index}
            count={saved.length}
            visible={focused && visible.has(item.id)}
            editing={editing}
          />
        )}
        ListHeaderComponent={
          first?.isCurrent ? (
            <Card flush style={styles.current}>
              <PlaceSummary place={first} visible={focused} />
            </Card>
          ) : null
        }
        ListEmptyComponent={
          <Notice
            glyph={MapPinPlusIcon}
            title="No saved places"
            message="Keep as many as you like."
          >
            <Button label="Search a city" onPress={openSearch} />
          </Notice>
        }
        ListFooterComponent={first ? ProviderCredit : null}
      />
      <UndoBar />
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.xs },
  // The list measures rows by their margins, and knows nothing of gaps.
  list: { gap: 0 },
  current: { flexDirection: 'row', marginBottom: SPACE.md, paddingRight: SIZE.touch },
});
