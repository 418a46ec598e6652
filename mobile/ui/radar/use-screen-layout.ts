/**
 * The screen's sizes follow from the window and the text size alone. Measured ones would move
 * the map under the finger whenever a sentence took another line.
 */

import { useMemo, useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme/metrics';

import { useTabBarRoom } from '../kit/layout';
import { useTheme } from '../kit/theme';

import { CARD_TEXT_SCALE } from './AnswerCard';
import { type PanelSize, panelSize } from './panel/size';

/** With one line each for the place, the headline and the detail. */
const CARD_HEIGHT = 92;

/** With less of the map in sight than this, the panel starts folded. */
const LEAST_MAP = 170;

/** With less than this, the map's buttons stand side by side. */
const ROOMY_MAP = 300;

export interface ScreenLayout {
  /** Keeps the card and the panel clear of the system's bars and the tabs. */
  margins: ViewStyle;
  /** How much of the map they cover. */
  padding: { top: number; bottom: number };
  panel: PanelSize;
  isCramped: boolean;
  setFolded: (folded: boolean) => void;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useWindowDimensions();
  const { fontScale } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACE.sm;
  const paddingBottom = useTabBarRoom() - SPACE.xs;
  const [choice, setFolded] = useState<boolean | null>(null);

  return useMemo(() => {
    const top = paddingTop + Math.round(CARD_HEIGHT * Math.min(fontScale, CARD_TEXT_SCALE));
    const mapInSight = height - top - paddingBottom - panelSize(width, fontScale, false).height;
    const panel = panelSize(width, fontScale, choice ?? mapInSight < LEAST_MAP);
    return {
      margins: { paddingTop, paddingBottom },
      padding: { top, bottom: paddingBottom + panel.height },
      panel,
      isCramped: mapInSight < ROOMY_MAP,
      setFolded,
    };
  }, [width, height, fontScale, paddingTop, paddingBottom, choice]);
}
