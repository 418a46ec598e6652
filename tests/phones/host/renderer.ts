/** Stands in for Fabric: it keeps the views that React commits, and sends their events back. */

import { isDeepStrictEqual } from 'node:util';

import type { Box, Device } from './device';
import type { Engine } from './engine';
import { layOut } from './layout';
import { lenient } from './native/lenient';
import { descendants, isModal, isScrollView, type View } from './view';

export const ROOT_TAG = 1;

const NOWHERE: Box = { x: 0, y: 0, width: 0, height: 0 };

function clone(view: View, changes: object, children = view.children): View {
  // React resets a prop by sending null.
  const props = Object.entries({ ...view.props, ...changes }).filter(([, value]) => value !== null);
  return { ...view, props: Object.fromEntries(props), children: [...children] };
}

export type Renderer = ReturnType<typeof createRenderer>;

export function createRenderer(engine: Engine, device: Device) {
  let roots: View[] = [];
  let parents = new Map<number, View>();
  let boxes: Map<number, Box> | undefined;
  let send: (handle: object, name: string, payload: object) => void;
  let mounting: number | undefined;
  const reported = new Map<number, Box>();
  const scrolled = new Map<number, { x: number; y: number }>();
  const mountListeners: (() => void)[] = [];

  const all = () => descendants(roots);
  const boxOf = (view: View) => (boxes ??= layOut(roots, device)).get(view.tag) ?? NOWHERE;
  const offsetOf = (view: View) => scrolled.get(view.tag) ?? { x: 0, y: 0 };

  function emit(view: View, name: string, payload: object = {}) {
    engine.enter(() => send(view.handle, name, engine.adopt({ target: view.tag, ...payload })));
  }

  /** Where a view is on the screen. No animation runs here, so transforms are left out. */
  function frameOf(view: View): Box {
    const box = boxOf(view);
    const parent = parents.get(view.tag);
    if (!parent || isModal(view)) return { ...box, x: 0, y: 0 };
    const [origin, offset] = [frameOf(parent), offsetOf(parent)];
    return { ...box, x: origin.x + box.x - offset.x, y: origin.y + box.y - offset.y };
  }

  function scrollTo(view: View, x: number, y: number) {
    const room = boxOf(view);
    const content = boxOf(view.children.at(-1));
    const contentOffset = {
      x: Math.max(0, Math.min(x, content.width - room.width)),
      y: Math.max(0, Math.min(y, content.height - room.height)),
    };
    scrolled.set(view.tag, contentOffset);
    emit(view, 'topScroll', { contentOffset, contentSize: content, layoutMeasurement: room });
  }

  function mount() {
    mounting = undefined;
    const changed = all()
      .map((view) => ({ view, layout: boxOf(view) }))
      .filter(({ view, layout }) => !isDeepStrictEqual(layout, reported.get(view.tag)));
    for (const { view, layout } of changed) {
      reported.set(view.tag, layout);
      if (view.props.onLayout) emit(view, 'topLayout', { layout });
      if (view.type === 'RNCSafeAreaProvider') {
        emit(view, 'topInsetsChange', { insets: device.insets, frame: layout });
      }
    }
    for (const listener of mountListeners) listener();
  }

  const measurements = {
    measure(view: View, answer: (...numbers: number[]) => void) {
      const [{ x, y, width, height }, frame] = [boxOf(view), frameOf(view)];
      answer(x, y, width, height, frame.x, frame.y);
    },
    measureInWindow: (view: View, answer: (...numbers: number[]) => void) =>
      answer(...measurements.getBoundingClientRect(view)),
    measureLayout(
      view: View,
      ancestor: View,
      _fail: unknown,
      answer: (...numbers: number[]) => void,
    ) {
      const [{ x, y, width, height }, origin] = [frameOf(view), frameOf(ancestor)];
      answer(x - origin.x, y - origin.y, width, height);
    },
    getBoundingClientRect(view: View) {
      const { x, y, width, height } = frameOf(view);
      return [x, y, width, height];
    },
  };

  engine.global.__nativeComponentRegistry__hasComponent = () => true;
  engine.global.RN$LegacyInterop_UIManager_getConstants = () => ({});
  engine.global.RN$LegacyInterop_UIManager_getConstantsForViewManager = () => undefined;
  engine.global.nativeFabricUIManager = lenient({
    ...measurements,
    createNode: (tag: number, type: string, _root: number, props: object, handle: object) =>
      // Reanimated takes an object with this key for a native one, and leaves it uncopied.
      clone({ tag, type, props: {}, children: [], handle, REANIMATED_MAGIC_KEY: 1 } as View, props),
    cloneNode: (view: View) => clone(view, {}),
    cloneNodeWithNewProps: (view: View, props: object) => clone(view, props),
    cloneNodeWithNewChildren: (view: View) => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: object) => clone(view, props, []),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot(_root: number, set: View[]) {
      roots = set;
      boxes = undefined;
      parents = new Map(all().flatMap((view) => view.children.map((child) => [child.tag, view])));
      mounting ??= engine.later(mount);
    },
    dispatchCommand({ tag }: View, command: string, [x, y]: number[]) {
      engine.later(() => {
        const view = all().find((each) => each.tag === tag && isScrollView(each));
        if (view && command === 'scrollTo') scrollTo(view, x, y);
      });
    },
    registerEventHandler: (handler: typeof send) => (send = handler),
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
  });

  const ancestorsOf = (view: View): View[] => {
    const parent = parents.get(view.tag);
    return parent ? [parent, ...ancestorsOf(parent)] : [];
  };

  return {
    roots: () => roots,
    all,
    emit,
    frameOf,
    offsetOf,
    scrollTo,
    ancestorsOf,
    onMount: (listener: () => void) => mountListeners.push(listener),
    /** The native half of React Native's element refs. */
    dom: {
      ...measurements,
      getParentNode: (view: View) => parents.get(view.tag)?.handle,
      getChildNodes: (view: View) => view.children.map((child) => child.handle),
      isConnected: (view: View) => parents.has(view.tag),
    },
  };
}
