/** Lays views out with Yoga, React Native's own layout engine. */

import Yoga, { Errata, MeasureMode, type Node } from 'yoga-layout';

import type { Box, Device } from './device';
import { setParagraph } from './text';
import { isField, isModal, isParagraph, isRawText, type View } from './view';
import { applyStyle } from './yoga-style';

const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(3);

/** The sizes that native code gives to some views. */
function nativeStyle(view: View, { width, height, insets }: Device): object {
  if (isModal(view)) return { width, height };
  if (view.type.endsWith('Switch')) return { width: 51, height: 31 };
  if (view.type === 'RNCSlider') return { minHeight: 18 };
  if (view.type === 'RNCSafeAreaView') {
    return { paddingTop: insets.top, paddingBottom: insets.bottom };
  }
  return {};
}

/** Text is measured whole, and drawings and maps place their own children. */
const laidOutChildren = (view: View): View[] =>
  isParagraph(view) || /^(RNSVG|MLRN)/.test(view.type)
    ? []
    : view.children.filter((child) => !isRawText(child));

/** Each view's box within its parent, by tag. */
export function layOut(roots: View[], device: Device): Map<number, Box> {
  const nodes = new Map<number, Node>();

  function build(parent: Node, view: View): void {
    const node = Yoga.Node.create(config);
    nodes.set(view.tag, node);
    parent.insertChild(node, parent.getChildCount());
    applyStyle(node, { ...nativeStyle(view, device), ...view.props });
    if (isParagraph(view) || isField(view)) {
      node.setMeasureFunc((width, mode) => {
        const room = mode === MeasureMode.Undefined ? Infinity : width;
        const { lines, lineHeight } = setParagraph(view, room, device.fontScale);
        return {
          width: Math.ceil(Math.max(...lines.map((line) => line.width))),
          height: lines.length * lineHeight,
        };
      });
    } else {
      for (const child of laidOutChildren(view)) build(node, child);
    }
  }

  const window = Yoga.Node.create(config);
  for (const root of roots) build(window, root);
  window.calculateLayout(device.width, device.height);

  const boxes = new Map<number, Box>();
  for (const [tag, node] of nodes) {
    const { left: x, top: y, width, height } = node.getComputedLayout();
    boxes.set(tag, { x, y, width, height });
  }
  window.freeRecursive();
  return boxes;
}
