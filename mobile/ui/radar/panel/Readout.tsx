import { Fragment, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Text, type TextProps } from '../../kit/Text';
import { useTheme } from '../../kit/theme';
import { useLasted } from '../use-lasted';

import type { PanelSize, TextBox } from './size';
import type { ReadoutWords } from './use-readout';

/** A shorter wait isn't worth a flicker. */
const NOTICEABLE_MS = 200;

/** A letter's usual width, as a share of the font's size. */
const LETTER_WIDTH = { figure: 0.53, caption: 0.48 };

/** Long words, such as "Freezing rain may fall", get smaller letters rather than an ellipsis. */
function fitted(variant: 'figure' | 'caption', text: string, box: TextBox): TextProps {
  const largest = (box.lines * box.width) / (LETTER_WIDTH[variant] * text.length);
  const style = { fontSize: Math.min(box.fontSize, largest), lineHeight: box.height / box.lines };
  // The box's size has the user's text size in it already.
  return { variant, style, allowFontScaling: false };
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
  const { when, word, clockTime, isForecast, rate } = words;
  // On two lines, "scan 1 min ago" moves down whole.
  const note = size.isNarrow ? words.note?.replace(/ (?=\d|min|ago)/g, '\u00A0') : words.note;
  const lead = word ? `${when} · ` : when;
  const title = fitted('figure', lead + (word ?? ''), size.title);
  const all = [clockTime, isForecast && 'forecast', rate, note].filter(Boolean).join(' · ');
  const fact = fitted('caption', all, size.facts);

  const facts = [
    (clockTime || isForecast) && (
      <>
        {clockTime && `${clockTime}${isForecast ? ' ' : ''}`}
        {isForecast && (
          <Text {...fact} weight="bold" color="link">
            forecast
          </Text>
        )}
      </>
    ),
    rate && (
      <Text {...fact} testID="radar-rate">
        {rate}
      </Text>
    ),
    note && (
      <Text {...fact} testID="radar-note">
        {note}
      </Text>
    ),
  ].filter(Boolean);

  return (
    <View testID="radar-time" style={styles.readout}>
      <View style={[styles.title, { width: size.title.width }]}>
        <Text {...title} numberOfLines={1} style={[title.style, styles.shrinks]}>
          {lead}
          <Text {...title} testID={rate ? undefined : 'radar-rate'}>
            {word}
          </Text>{' '}
        </Text>
        {waits && <ActivityIndicator aria-label="Buffering" color={colors.accent} />}
      </View>
      <Text
        {...fact}
        numberOfLines={size.facts.lines}
        style={[fact.style, { height: size.facts.height }]}
      >
        {facts.map((each, index) => (
          <Fragment key={index}>
            {index > 0 && ' · '}
            {each}
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { pointerEvents: 'none' },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinks: { flexShrink: 1 },
});
