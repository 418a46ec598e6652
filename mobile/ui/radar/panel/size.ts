import { SIZE, SPACE } from '@/theme/metrics';
import { LINE_HEIGHT, TYPE } from '@/theme/type';

import { GRAPH_TEXT_SCALE } from '../graph/GraphText';

/** How far the panel's words grow with the user's text size. */
const TEXT_SCALE = { title: 1.5, facts: 1.3, graph: GRAPH_TEXT_SCALE };

/** In ordinary text's points. With less, the readout needs the whole width of the panel. */
const WIDE_FROM = 360;

/** The column of Play and the scale's words. */
const GUTTER = 56;

/** What the range switch takes from the readout's first line. */
const SWITCH_WIDTH = 100;

export const PANEL = { top: 11, graph: 78, track: 20, axis: 20, bottom: 4 };

/** The room for one part of the readout, and the size of its letters where they fit. */
export interface TextBox {
  width: number;
  height: number;
  lines: number;
  fontSize: number;
}

export interface PanelSize {
  folded: boolean;
  isNarrow: boolean;
  gutter: number;
  title: TextBox;
  facts: TextBox;
  height: number;
}

/** Fixed whatever the readout says, so that nothing shakes during playback. */
export function panelSize(width: number, fontScale: number, folded: boolean): PanelSize {
  const scale = (part: keyof typeof TEXT_SCALE): number => Math.min(fontScale, TEXT_SCALE[part]);
  const isNarrow = width / scale('title') < WIDE_FROM;
  const gutter = GUTTER * Math.max(1, scale('graph'));
  const room = Math.min(width, SIZE.column) - 2 * (SPACE.lg + SPACE.md) - gutter;
  const box = (fontSize: number, lines: number, least = 0): TextBox => {
    const height = Math.max(least, lines * Math.ceil(fontSize * LINE_HEIGHT));
    return { width: room, height, lines, fontSize };
  };

  const title = box(TYPE.figure.size * scale('title'), 1, 26);
  if (!isNarrow) title.width -= SWITCH_WIDTH;
  const facts = box(TYPE.caption.size * scale('facts'), isNarrow ? 2 : 1);
  const { top, graph, track, axis, bottom } = PANEL;
  const height = top + title.height + facts.height + track + bottom + (folded ? 0 : graph + axis);
  return { folded, isNarrow, gutter, title, facts, height };
}
