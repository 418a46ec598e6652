import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import {
  FONTS,
  LINE_HEIGHT,
  type TypeSpec,
  type TextVariant,
  TYPE,
  type Weight,
} from '@/theme/type';

import { SYSTEM_SCALES_TEXT } from './font-scale';
import { type Color, resolveColor, type Theme, useTheme } from './theme';

interface TextLook {
  variant?: TextVariant;
  color?: Color;
  weight?: Weight;
  align?: TextStyle['textAlign'];
  /** Limits growth with the user's text size, for text in a bar or chart that can't grow. */
  maxScale?: number;
}

export type TextProps = TextLook & NativeTextProps;

const sheets = new Map<string, TextStyle>();

function typeStyle(role: TypeSpec, weight: Weight, zoom: number): TextStyle {
  const size = role.size * zoom;
  return {
    fontFamily: FONTS[weight],
    fontSize: size,
    lineHeight: Math.round(size * LINE_HEIGHT),
    fontVariant: ['tabular-nums'],
    ...(role.tracking && { letterSpacing: size * role.tracking, textTransform: 'uppercase' }),
  };
}

/** The style of a piece of text, for the few places that can't use `Text`, such as a field. */
export function textStyle(
  { colors, fontScale }: Theme,
  { variant = 'body', color, weight, align, maxScale }: TextLook,
): TextStyle {
  const role: TypeSpec = TYPE[variant];
  const zoom = SYSTEM_SCALES_TEXT ? 1 : Math.min(fontScale, maxScale ?? role.maxScale ?? Infinity);
  const ink = resolveColor(colors, color ?? role.color);
  const key = `${variant} ${weight} ${zoom} ${ink} ${align}`;
  // On the web a registered style is a class, which is much cheaper than an inline one.
  const style =
    sheets.get(key) ??
    StyleSheet.create({
      text: { ...typeStyle(role, weight ?? role.weight, zoom), color: ink, textAlign: align },
    }).text;
  sheets.set(key, style);
  return style;
}

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  maxScale,
  style,
  ...props
}: TextProps): ReactNode {
  const role: TypeSpec = TYPE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale ?? role.maxScale}
      style={[textStyle(useTheme(), { variant, color, weight, align, maxScale }), style]}
      {...props}
    />
  );
}
