/** Hands a view's style to Yoga, as React Native's C++ does. */

import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  type Node,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';

type Setter = (node: Node, value: any) => void;

/** `space-between` becomes `SpaceBetween`. */
const capitalized = (name: string) =>
  name.replace(/(?:^|-)(\w)/g, (_, letter: string) => letter.toUpperCase());

const NUMBERS =
  'width height minWidth minHeight maxWidth maxHeight flex flexGrow flexShrink flexBasis aspectRatio';

const SIDES = ['Top', 'Right', 'Bottom', 'Left', 'Start', 'End'];

const KEYWORDS = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  justifyContent: Justify,
  overflow: Overflow,
};

const SETTERS: Record<string, Setter> = {
  position: (node, value) => node.setPositionType(PositionType[capitalized(value)]),
  flexWrap: (node, value) => node.setFlexWrap(Wrap[capitalized(value)] ?? Wrap.NoWrap),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};
for (const name of NUMBERS.split(' ')) {
  SETTERS[name] = (node, value) => node[`set${capitalized(name)}`](value);
}
for (const [name, keywords] of Object.entries(KEYWORDS)) {
  SETTERS[name] = (node, value) => node[`set${capitalized(name)}`](keywords[capitalized(value)]);
}
for (const side of ['', 'Horizontal', 'Vertical', ...SIDES]) {
  const edge = Edge[side || 'All'];
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
}
for (const side of SIDES) {
  SETTERS[side.toLowerCase()] = (node, value) => node.setPosition(Edge[side], value);
}
SETTERS.inset = (node, value) => node.setPosition(Edge.All, value);

export function applyStyle(node: Node, style: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(style)) {
    if (value !== null && value !== undefined) SETTERS[name]?.(node, value);
  }
}
