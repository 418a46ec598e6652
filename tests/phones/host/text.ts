/** Breaks a paragraph into lines by the widths in the app's own font files. */

import opentype, { type Font } from 'opentype.js';

import { textOf, type View } from './view';

const DEFAULT_SIZE = 14;
const fonts = new Map<string, Font>();

/** `Figtree_700Bold` lies in the folder `700Bold`. */
function fontOf(family = 'Figtree_400Regular'): Font {
  const file = `node_modules/@expo-google-fonts/figtree/${family.split('_')[1]}/${family}.ttf`;
  if (!fonts.has(family)) fonts.set(family, opentype.loadSync(file));
  return fonts.get(family);
}

export interface Paragraph {
  font: Font;
  size: number;
  spacing: number;
  lineHeight: number;
  lines: { text: string; width: number }[];
  /** The words that are wider than a whole line. */
  brokenWords: string[];
}

export function setParagraph(view: View, room: number, fontScale: number): Paragraph {
  const { props } = view;
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const font = fontOf(props.fontFamily);
  const size = (props.fontSize ?? DEFAULT_SIZE) * scale;
  const spacing = props.letterSpacing ?? 0;
  const widthOf = (text: string) =>
    [...text].reduce(
      (sum, letter) =>
        sum + (font.charToGlyph(letter).advanceWidth * size) / font.unitsPerEm + spacing,
      0,
    );
  const fits = (text: string) => widthOf(text.trimEnd()) <= room + 0.01;

  const content = props.text || props.placeholder || textOf(view);
  const words = (props.textTransform === 'uppercase' ? content.toUpperCase() : content).split(
    /(?<=[ \n–-])/,
  );
  const lines = [''];
  // As on a phone, a word that is wider than a whole line breaks anywhere.
  for (const piece of words.flatMap((word: string) => (fits(word) ? word : [...word]))) {
    const line = lines.at(-1);
    if (line && (line.endsWith('\n') || !fits(line + piece))) lines.push(piece);
    else lines[lines.length - 1] += piece;
  }

  return {
    font,
    size,
    spacing,
    brokenWords: words.filter((word: string) => !fits(word)),
    lineHeight: props.lineHeight ? props.lineHeight * scale : size * 1.2,
    lines: lines
      .slice(0, props.numberOfLines || undefined)
      .map((line) => ({ text: line.trimEnd(), width: widthOf(line.trimEnd()) })),
  };
}
