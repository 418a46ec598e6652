import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { RadarView } from '@/state/radar/use-radar-view';
import { SIZE, SPACE } from '@/theme/metrics';

import { IconButton } from '../kit/Button';
import { themedStyles } from '../kit/theme';

import { InfoSheet } from './InfoSheet';
import { useCanPinch } from './use-can-pinch';

interface MapButtonsProps {
  view: RadarView;
  hasMap: boolean;
  /** Two abreast, where a column would reach the panel. */
  inRow: boolean;
  onRecentre: () => void;
  onZoom: (levels: number) => void;
}

export function MapButtons({
  view,
  hasMap,
  inRow,
  onRecentre,
  onZoom,
}: MapButtonsProps): ReactNode {
  const styles = useStyles();
  const canPinch = useCanPinch();
  const [showsInfo, setShowsInfo] = useState(false);
  const look = { floating: true, style: styles.button };
  return (
    <View style={[styles.stack, inRow && styles.rows]}>
      {hasMap && (
        <IconButton label="Recentre" glyph={CrosshairIcon} onPress={onRecentre} {...look} />
      )}
      <IconButton
        label="Legend and credits"
        glyph={InfoIcon}
        onPress={() => setShowsInfo(true)}
        {...look}
      />
      {hasMap && !canPinch && (
        <>
          <IconButton label="Zoom in" glyph={PlusIcon} onPress={() => onZoom(1)} {...look} />
          <IconButton label="Zoom out" glyph={MinusIcon} onPress={() => onZoom(-1)} {...look} />
        </>
      )}
      {showsInfo && <InfoSheet view={view} onClose={() => setShowsInfo(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: { gap: SPACE.sm, pointerEvents: 'box-none' },
  rows: {
    width: 2 * SIZE.touch + SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  button: { backgroundColor: colors.card },
}));
