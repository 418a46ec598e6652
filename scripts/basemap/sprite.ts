/** Draws the map's small pictures on one sheet, which MapLibre calls a sprite. */

import { Resvg } from '@resvg/resvg-js';

import { MAP_COLORS, type MapPicture } from '@/theme/map';

/** Pixels to a point. One sheet serves every screen. */
const PIXEL_RATIO = 3;
const GAP = 2;

/** Sizes are in points, and the drawing's origin is its middle. */
interface Drawing {
  width: number;
  height: number;
  svg: string;
}

function disc(radius: number, fill: string, rim: string, rimWidth: number): Drawing {
  const size = 2 * Math.ceil(radius + rimWidth);
  const svg = `<circle r="${radius + rimWidth}" fill="${rim}"/><circle r="${radius}" fill="${fill}"/>`;
  return { width: size, height: size, svg };
}

/** A line with a halo, so that it shows on any rain. */
function stroked(width: number, height: number, shape: string, ink: string, halo: string): Drawing {
  const stroke = (color: string, thickness: number): string =>
    `<g fill="none" stroke="${color}" stroke-width="${thickness}" stroke-linecap="round" stroke-linejoin="round">${shape}</g>`;
  return { width, height, svg: stroke(halo, 5.5) + stroke(ink, 2.4) };
}

function drawings({ town, pin, halo }: typeof MAP_COLORS.light): Record<MapPicture, Drawing> {
  const arrow = (length: number): Drawing => {
    const tip = -length / 2;
    const path = `<path d="M0 ${-tip}V${tip}M-5.5 ${tip + 8}L0 ${tip}L5.5 ${tip + 8}"/>`;
    return stroked(18, length + 6, path, pin, halo);
  };
  return {
    town: disc(2.1, town, halo, 0.9),
    city: disc(3, town, halo, 1),
    pin: disc(5.5, pin, halo, 2.5),
    glow: { width: 28, height: 28, svg: `<circle r="14" fill="${pin}" opacity=".16"/>` },
    saved: disc(3.5, halo, pin, 2.5),
    spot: stroked(28, 28, '<circle r="11"/>', pin, halo),
    slow: arrow(26),
    brisk: arrow(42),
    fast: arrow(58),
  };
}

/** Each picture is named with its scheme, as `pin-dark`. */
export function drawSprite(): { sheet: Buffer; index: string } {
  const index: Record<string, object> = {};
  let body = '';
  let [left, tallest] = [0, 0];
  for (const [scheme, colors] of Object.entries(MAP_COLORS)) {
    for (const [name, { width, height, svg }] of Object.entries(drawings(colors))) {
      body += `<g transform="translate(${left + width / 2} ${height / 2})">${svg}</g>`;
      index[`${name}-${scheme}`] = {
        x: left * PIXEL_RATIO,
        y: 0,
        width: width * PIXEL_RATIO,
        height: height * PIXEL_RATIO,
        pixelRatio: PIXEL_RATIO,
      };
      left += width + GAP;
      tallest = Math.max(tallest, height);
    }
  }
  const sheet = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${left}" height="${tallest}">${body}</svg>`,
    { fitTo: { mode: 'zoom', value: PIXEL_RATIO }, font: { loadSystemFonts: false } },
  );
  return { sheet: sheet.render().asPng(), index: JSON.stringify(index) };
}
