/** What must hold on every screen. */

import type { Device } from './device';
import type { Renderer } from './renderer';
import type { Screen } from './screen';
import { setParagraph } from './text';
import { isControl, isMap, isParagraph, isRawText, isScrollView, nameOf, textOf } from './view';

/** Yoga rounds to pixels. */
const SLACK = 1;

export function auditScreen(
  screen: Screen,
  renderer: Renderer,
  { width, fontScale }: Device,
): string[] {
  const { frameOf, ancestorsOf } = renderer;
  return screen.views().flatMap((view) => {
    const ancestors = ancestorsOf(view);
    const frame = frameOf(view);

    if (isRawText(view) && !ancestors.some(isParagraph)) {
      return `Bare text "${textOf(view)}" in "${textOf(ancestors[1])}"`;
    }
    // A link within a paragraph has no box of its own.
    if (ancestors.some(isParagraph)) return [];
    if (isControl(view) && Math.min(frame.width, frame.height) < SLACK) {
      return `A control without area: "${nameOf(view)}"`;
    }
    if (isControl(view) || isParagraph(view)) {
      const scrollsSideways = ancestors.some(
        (each) => isScrollView(each) && each.props.flexDirection === 'row',
      );
      const isCutOff = frame.x < -SLACK || frame.x + frame.width > width + SLACK;
      if (isCutOff && !scrollsSideways) return `Beyond the screen's side: "${nameOf(view)}"`;
    }
    if (isParagraph(view) && !view.props.numberOfLines) {
      const { brokenWords } = setParagraph(view, frame.width + SLACK, fontScale);
      return brokenWords.map((word) => `A word broken in two: "${word}"`);
    }
    if (isMap(view)) {
      const card = frameOf(ancestors.find(({ props }) => props.testID === 'map-card'));
      if (card.width - frame.width > SLACK || card.height - frame.height > SLACK) {
        return `The map has ${frame.width} × ${frame.height} of its card's ${card.width} × ${card.height}`;
      }
    }
    return [];
  });
}
