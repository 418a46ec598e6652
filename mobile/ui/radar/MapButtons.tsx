import { ArrowsInIcon } from 'phosphor-react-native/src/icons/ArrowsIn';
import { ArrowsOutIcon } from 'phosphor-react-native/src/icons/ArrowsOut';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';

import { useCanPinch } from './use-can-pinch';

interface MapButtonsProps {
  expanded: boolean;
  onExpand: (expanded: boolean) => void;
  onRecentre: () => void;
  onZoom: (levels: number) => void;
}

export const MapButtons = memo(function MapButtons({
  expanded,
  onExpand,
  onRecentre,
  onZoom,
}: MapButtonsProps): ReactNode {
  const canPinch = useCanPinch();
  return (
    <View style={styles.stack}>
      <IconButton
        label={expanded ? 'Leave full screen' : 'Full screen'}
        glyph={expanded ? ArrowsInIcon : ArrowsOutIcon}
        floating
        onPress={() => onExpand(!expanded)}
      />
      <IconButton label="Recentre" glyph={CrosshairIcon} floating onPress={onRecentre} />
      {!canPinch && (
        <>
          <IconButton label="Zoom in" glyph={PlusIcon} floating onPress={() => onZoom(1)} />
          <IconButton label="Zoom out" glyph={MinusIcon} floating onPress={() => onZoom(-1)} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ stack: { gap: SPACE.sm, pointerEvents: 'box-none' } });
