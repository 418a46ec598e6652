import { LINE_HEIGHT, TYPE } from '@/theme/type';

import { GRAPH_TEXT_SCALE } from '../graph/GraphText';

/** How far the panel's words grow with the user's text size. */
export const PANEL_TEXT_SCALE = { title: 1.5, facts: 1.3, graph: GRAPH_TEXT_SCALE };

/** In ordinary text's points. With less, the readout needs the whole width of the panel. */
const WIDE_FROM = 360;

/** The column of Play and the scale's words. */
const GUTTER = 56;

export const PANEL = { top: 11, graph: 78, track: 20, axis: 20, bottom: 4 };

export interface PanelSize {
  folded: boolean;
  isNarrow: boolean;
  gutter: number;
  /** The heights of the readout's two parts. */
  title: number;
  facts: number;
  height: number;
}

/** Fixed whatever the readout says, so that nothing shakes during playback. */
export function panelSize(width: number, fontScale: number, folded: boolean): PanelSize {
  const scale = (part: keyof typeof PANEL_TEXT_SCALE): number =>
    Math.min(fontScale, PANEL_TEXT_SCALE[part]);
  const isNarrow = width / scale('title') < WIDE_FROM;
  const title = Math.max(26, Math.ceil(TYPE.figure.size * LINE_HEIGHT * scale('title')));
  const facts = (isNarrow ? 2 : 1) * Math.ceil(16 * scale('facts'));
  const { top, graph, track, axis, bottom } = PANEL;
  const height = top + title + facts + track + bottom + (folded ? 0 : graph + axis);
  return { folded, isNarrow, gutter: GUTTER * Math.max(1, scale('graph')), title, facts, height };
}
