import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { dangersAhead } from '@/core/readings/dangers';
import { aloud, type Moment } from '@/core/readings/moment';
import { SPACE } from '@/theme/metrics';

import { useCardStyle } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Text } from '../kit/Text';
import { themedStyles } from '../kit/theme';
import { Touchable } from '../kit/Touchable';
import { useAnnouncement } from '../kit/use-announcement';
import { useHasLargeText } from '../readings/columns';
import { HazardMark } from '../readings/HazardMark';
import { unbroken } from '../readings/LineText';
import { useOpenReading } from '../readings/ReadingOpener';

/** On a narrower screen, as with large text, the words get the room of the icons. */
const ROOMY_FROM = 360;

interface DangerBannerProps {
  present: Moment;
  /** False on a page that is out of sight, which must not speak up. */
  isShown: boolean;
}

/** Every danger of the next 24 hours, the worst first. A calm day has no banner. */
export function DangerBanner({ present, isShown }: DangerBannerProps): ReactNode {
  const styles = useStyles();
  const card = useCardStyle();
  const openReading = useOpenReading();
  const { width } = useWindowDimensions();
  const isTight = useHasLargeText() || width < ROOMY_FROM;
  const [dangers, heard] = useMemo(
    () => [dangersAhead(present), dangersAhead(aloud(present))],
    [present],
  );
  // VoiceOver reads a page from the top down, whatever the order of its views.
  useAnnouncement(isShown && heard ? `Warning: ${heard.headline}` : null);
  if (!dangers || !heard) return null;

  const { headline, detail, reading } = dangers;
  return (
    <Touchable
      testID="hazards"
      spoken={`Warning: ${heard.headline}.${heard.detail ? ` ${heard.detail}.` : ''}`}
      accessibilityHint="Opens its chart"
      haptic
      onPress={() => reading && openReading(reading)}
      style={[card, styles.banner]}
    >
      <HazardMark size={isTight ? 18 : 26} color="onWarning" />
      <View style={layout.fill}>
        <Text variant="figure" color="onWarning" maxScale={1.6}>
          {unbroken(headline)}
        </Text>
        {detail !== null && (
          <Text variant="label" weight="medium" color="onWarning" maxScale={1.6}>
            {unbroken(detail)}
          </Text>
        )}
      </View>
      {!isTight && <Icon glyph={CaretRightIcon} size={16} color="onWarning" weight="bold" />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginBottom: SPACE.md,
    paddingVertical: SPACE.md,
    backgroundColor: colors.warningFill,
  },
}));
