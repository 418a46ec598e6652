/** What the user sees and touches. */

import { expect, vi } from 'vitest';

import type { Box } from './device';
import type { Renderer } from './renderer';
import {
  descendants,
  isControl,
  isField,
  isModal,
  isParagraph,
  isScrollView,
  nameOf,
  shownChildren,
  textOf,
  type View,
} from './view';

type Pattern = string | RegExp;
type Point = { x: number; y: number };

export const PATIENCE = { timeout: 30_000, interval: 25 };

const matches = (text: string, pattern: Pattern) =>
  typeof pattern === 'string' ? text === pattern : pattern.test(text);

const middleOf = ({ x, y, width, height }: Box): Point => ({ x: x + width / 2, y: y + height / 2 });

const holds = ({ x, y, width, height }: Box, point: Point) =>
  point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;

export const clips = (view: View) => isScrollView(view) || view.props.overflow === 'hidden';

/** Back to front. */
export const stacked = (view: View) =>
  shownChildren(view).sort((a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0));

export type Screen = ReturnType<typeof createScreen>;

export function createScreen(renderer: Renderer) {
  const { frameOf, ancestorsOf, emit } = renderer;

  /** The app's window, then each open sheet's. */
  const windows = () => [
    ...renderer.roots(),
    ...descendants(renderer.roots(), shownChildren).filter(isModal),
  ];
  const views = () => descendants(windows().slice(-1), shownChildren);

  function viewAt(view: View, point: Point): View | undefined {
    const { pointerEvents } = view.props;
    const isInside = holds(frameOf(view), point);
    if (pointerEvents === 'none' || (clips(view) && !isInside)) return undefined;
    const children = pointerEvents === 'box-only' || isParagraph(view) ? [] : stacked(view);
    const child = children.map((each) => viewAt(each, point)).findLast(Boolean);
    return child ?? (isInside && pointerEvents !== 'box-none' ? view : undefined);
  }

  function find(wanted: string, isIt: (view: View) => boolean): Promise<View> {
    return vi.waitFor(() => {
      const view = views().find(isIt);
      if (!view) throw new Error(`No ${wanted} among: ${windows().slice(-1).map(textOf)}`);
      return view;
    }, PATIENCE);
  }

  function scrollIntoView(view: View) {
    for (const scroller of ancestorsOf(view).filter(isScrollView)) {
      const [target, middle] = [view, scroller].map((each) => middleOf(frameOf(each)));
      const { x, y } = renderer.offsetOf(scroller);
      renderer.scrollTo(scroller, x + target.x - middle.x, y + target.y - middle.y);
    }
  }

  /** A real touch, sent to whichever view is on top in the middle of this one. */
  function touch(view: View) {
    scrollIntoView(view);
    const point = middleOf(frameOf(view));
    const hit = viewAt(windows().at(-1), point);
    const reached = hit ? [hit, ...ancestorsOf(hit)].map(({ tag }) => tag) : [];
    expect(reached, `"${nameOf(view)}" is covered, or off the screen`).toContain(view.tag);

    const origin = frameOf(hit);
    const finger = {
      identifier: 0,
      target: hit.tag,
      timestamp: performance.now(),
      pageX: point.x,
      pageY: point.y,
      locationX: point.x - origin.x,
      locationY: point.y - origin.y,
    };
    emit(hit, 'topTouchStart', { ...finger, touches: [finger], changedTouches: [finger] });
    emit(hit, 'topTouchEnd', { ...finger, touches: [], changedTouches: [finger] });
  }

  async function tap(found: Promise<View>) {
    const view = await found;
    await vi.waitFor(() => touch(view), PATIENCE);
  }

  const control = (name: Pattern) =>
    find(`control ${name}`, (view) => isControl(view) && matches(nameOf(view), name));
  const byId = (id: string) => find(`view ${id}`, ({ props }) => props.testID === id);

  return {
    windows,
    views,
    control,
    byId,
    scrollIntoView,
    text: (text: Pattern) =>
      find(`text ${text}`, (view) => isParagraph(view) && matches(textOf(view), text)),
    tap: (name: Pattern) => tap(control(name)),
    tapId: (id: string) => tap(byId(id)),
    async type(text: string) {
      emit(await find('text field', isField), 'topChange', { text, eventCount: 1 });
    },
  };
}
