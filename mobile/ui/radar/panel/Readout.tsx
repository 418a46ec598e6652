import { Fragment, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Text, type TextProps } from '../../kit/Text';
import { useTheme } from '../../kit/theme';
import { useLasted } from '../use-lasted';

import { PANEL_TEXT_SCALE, type PanelSize } from './size';
import type { ReadoutWords } from './use-readout';

/** A shorter wait isn't worth a flicker. */
const NOTICEABLE_MS = 200;

/** What the range switch takes from the first line. */
const SWITCH_WIDTH = 98;

/** A first line of more characters, such as "14:30 · Freezing rain", is set smaller. */
const ROOMY_TITLE = 15;

function Fact(props: TextProps): ReactNode {
  return <Text variant="caption" maxScale={PANEL_TEXT_SCALE.facts} {...props} />;
}

interface ReadoutProps {
  words: ReadoutWords;
  buffering: boolean;
  size: PanelSize;
}

/** The screen's one time, and the rain then. */
export function Readout({ words, buffering, size }: ReadoutProps): ReactNode {
  const { colors } = useTheme();
  const waits = useLasted(buffering, NOTICEABLE_MS);
  const { when, word, clockTime, isForecast, rate, note } = words;
  const isLong = `${when}${word}`.length > ROOMY_TITLE;
  const title = {
    variant: isLong ? 'label' : 'figure',
    weight: 'bold',
    maxScale: PANEL_TEXT_SCALE.title,
  } as const;
  const facts = [
    (clockTime || isForecast) && (
      <>
        {clockTime && `${clockTime}${isForecast ? ' ' : ''}`}
        {isForecast && (
          <Fact weight="bold" color="link">
            forecast
          </Fact>
        )}
      </>
    ),
    rate && <Fact testID="radar-rate">{rate}</Fact>,
    note && <Fact testID="radar-note">{note}</Fact>,
  ].filter(Boolean);

  return (
    <View testID="radar-time" style={styles.readout}>
      <View style={[styles.title, { height: size.title }, !size.isNarrow && styles.besideSwitch]}>
        <Text {...title} numberOfLines={1} adjustsFontSizeToFit style={styles.shrinks}>
          {word ? `${when} · ` : when}
          <Text {...title} testID={rate ? undefined : 'radar-rate'}>
            {word}
          </Text>{' '}
        </Text>
        {waits && <ActivityIndicator aria-label="Buffering" color={colors.accent} />}
      </View>
      <Fact
        numberOfLines={size.isNarrow ? 2 : 1}
        adjustsFontSizeToFit
        style={{ height: size.facts }}
      >
        {facts.map((fact, index) => (
          <Fragment key={index}>
            {index > 0 && ' · '}
            {fact}
          </Fragment>
        ))}
      </Fact>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { pointerEvents: 'none' },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  besideSwitch: { marginRight: SWITCH_WIDTH },
  shrinks: { flexShrink: 1 },
});
