import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapNote } from './MapNote';
import { ScaleBar } from './ScaleBar';

/** The map's credit and its scale, for the lower edge of the part that is left open. */
export const MapFoot = memo(function MapFoot(): ReactNode {
  return (
    <View style={styles.foot}>
      <MapNote text="© OpenStreetMap contributors" />
      <ScaleBar />
    </View>
  );
});

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'none' },
});
