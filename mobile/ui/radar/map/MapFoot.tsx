import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapNote } from './MapNote';
import { ScaleBar } from './ScaleBar';

/** The map's credit and its scale. The credit under the timeline has the links. */
export const MapFoot = memo(function MapFoot(): ReactNode {
  return (
    <View style={styles.foot}>
      <MapNote text="© OpenStreetMap" />
      <ScaleBar />
    </View>
  );
});

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'none' },
});
