/** Draws the laid-out views roughly: boxes, text and drawings, without shadows or transforms. */

import { Resvg } from '@resvg/resvg-js';

import type { Box, Device } from './device';
import type { Renderer } from './renderer';
import { clips, type Screen, stacked } from './screen';
import { setParagraph } from './text';
import { isField, isMap, isModal, isParagraph, type View } from './view';

const STAND_IN_GREY = 'rgba(160,168,180,.8)';
const ALIGNMENTS = { center: 0.5, right: 1 };

/** React Native packs a colour as ARGB. */
function css(colour: unknown): string {
  if (typeof colour !== 'number') return 'none';
  const [alpha, ...rgb] = [24, 16, 8, 0].map((shift) => (colour >>> shift) & 255);
  return `rgba(${rgb},${alpha / 255})`;
}

/** A brush is a colour, a gradient or pattern, or the drawing's own colour. */
const paint = (brush?: { type: number; payload?: number }): string =>
  [css(brush?.payload), STAND_IN_GREY, 'currentColor'][brush?.type ?? 0];

function element(name: string, attributes: object, content = ''): string {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<${name} ${given.map(([key, value]) => `${key}="${value}"`).join(' ')}>${content}</${name}>`;
}

function shape({ type, props, children }: View): string {
  if (!/Group|Path|Circle|Rect|Line$/.test(type)) return '';
  const own = (name: string) => props.propList?.includes(name) || undefined;
  const { d, x, y, width, height, rx, cx, cy, r, x1, y1, x2, y2, opacity } = props;
  return element(
    type === 'RNSVGGroup' ? 'g' : type.slice('RNSVG'.length).toLowerCase(),
    {
      ...{ d, x, y, width, height, rx, cx, cy, r, x1, y1, x2, y2 },
      fill: own('fill') && paint(props.fill),
      stroke: own('stroke') && paint(props.stroke),
      'fill-opacity':
        opacity === undefined ? props.fillOpacity : opacity * (props.fillOpacity ?? 1),
      'stroke-opacity': opacity,
      'stroke-width': props.strokeWidth,
      'stroke-dasharray': props.strokeDasharray,
      transform: props.matrix && `matrix(${props.matrix})`,
    },
    children.map(shape).join(''),
  );
}

function drawing({ props, children }: View, frame: Box): string {
  const viewBox =
    props.vbWidth && [props.minX, props.minY, props.vbWidth, props.vbHeight].join(' ');
  return element(
    'svg',
    {
      ...frame,
      viewBox,
      overflow: 'visible',
      preserveAspectRatio: props.align || undefined,
      color: css(props.color),
    },
    children.map(shape).join(''),
  );
}

function gradient({ tag, props: { colors } }: View, frame: Box): string {
  const stops = colors.map((colour: number, index: number) =>
    element('stop', { offset: index / (colors.length - 1), 'stop-color': css(colour) }),
  );
  return (
    element('linearGradient', { id: `gradient${tag}`, x2: 0, y2: 1 }, stops.join('')) +
    element('rect', { ...frame, fill: `url(#gradient${tag})` })
  );
}

function paragraph(view: View, frame: Box, fontScale: number): string {
  const { font, size, spacing, lineHeight, lines } = setParagraph(view, frame.width, fontScale);
  const top = frame.y + (frame.height - lines.length * lineHeight) / 2;
  const outlines = lines.map(({ text, width }, row) => {
    const x = frame.x + (frame.width - width) * (ALIGNMENTS[view.props.textAlign] ?? 0);
    const baseline = top + (row + 0.5) * lineHeight + 0.35 * size;
    return font.getPath(text, x, baseline, size, { letterSpacing: spacing / size }).toPathData(1);
  });
  return element('path', { d: outlines.join(''), fill: css(view.props.color) });
}

const isOffScreen = ({ x, y, width, height }: Box, device: Device) =>
  x + width < 0 || y + height < 0 || x > device.width || y > device.height;

export function drawScreen(
  screen: Screen,
  { frameOf }: Renderer,
  device: Device,
  rain?: Buffer,
): Buffer {
  function content(view: View, frame: Box): string {
    if (isParagraph(view) || isField(view)) return paragraph(view, frame, device.fontScale);
    if (view.type.startsWith('RNSVGSvgView')) return drawing(view, frame);
    if (isMap(view) && rain) {
      const href = `data:image/png;base64,${rain.toString('base64')}`;
      return element('image', { ...frame, href, preserveAspectRatio: 'none' });
    }
    const children = stacked(view).filter((child) => !isModal(child));
    return (
      (view.type.includes('LinearGradient') ? gradient(view, frame) : '') +
      children.map(draw).join('')
    );
  }

  function draw(view: View): string {
    const { tag, type, props } = view;
    const frame = frameOf(view);
    // resvg aborts on a layer that lies wholly outside the picture.
    if (isOffScreen(frame, device)) return '';
    const box = {
      ...frame,
      rx: Math.min(props.borderRadius ?? props.borderTopLeftRadius ?? 0, frame.height / 2),
    };
    const isNative = isMap(view) || /Glass|Switch$|Slider$/.test(type);
    const ground = element('rect', {
      ...box,
      fill: isNative ? STAND_IN_GREY : css(props.backgroundColor),
      stroke: css(props.borderColor),
      'stroke-width': props.borderWidth ?? 0,
    });
    // Text and drawings are left unclipped, since resvg also aborts on one outside its parent's clip.
    const isClipped = clips(view) && !isParagraph(view) && !type.startsWith('RNSVGSvgView');
    const mask = isClipped ? element('clipPath', { id: `clip${tag}` }, element('rect', box)) : '';
    const look = { opacity: props.opacity, 'clip-path': mask ? `url(#clip${tag})` : undefined };
    // A clear coat over the whole picture keeps every other layer inside its parent.
    const isLayer = isClipped || props.opacity !== undefined;
    const coat = isLayer
      ? element('rect', { width: '100%', height: '100%', 'fill-opacity': 0 })
      : '';
    return mask + element('g', look, coat + ground + content(view, frame));
  }

  const { width, height } = device;
  const svg = element(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height },
    screen.windows().map(draw).join(''),
  );
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}
