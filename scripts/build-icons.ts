import { Resvg } from '@resvg/resvg-js';

import { COLORS } from '@/theme/colors';

import { write } from './files';

const { page: navy, rain, sunGlyph } = COLORS.dark;
const cream = COLORS.light.page;

/** A raindrop inside radar rings, with the sun as the echo. */
function mark(ring: string, drop: string, echo: string): string {
  return `
    <g fill="none" stroke="${ring}" stroke-width="3.5">
      <circle r="36" opacity=".45"/><circle r="26"/>
    </g>
    <path fill="${drop}" d="M0-16C5-9 11-2.5 11 4A11 11 0 0 1-11 4C-11-2.5-5-9 0-16Z"/>
    <circle cx="25.5" cy="-25.5" r="7" fill="${echo}"/>`;
}

function render(
  file: string,
  size: number,
  extent: number,
  body: string,
  background?: string,
): void {
  const box = `${-extent} ${-extent} ${2 * extent} ${2 * extent}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box}">${body}</svg>`;
  const image = new Resvg(svg, {
    background,
    fitTo: { mode: 'width', value: size },
    font: { loadSystemFonts: false },
  });
  write(`mobile/${file}.png`, image.render().asPng());
}

export function buildIcons(): void {
  render('assets/generated/icon', 1024, 50, mark(rain, cream, sunGlyph), navy);
  // Android crops a third of an adaptive icon.
  render('assets/generated/adaptive-icon', 1024, 70, mark(rain, cream, sunGlyph));
  render(
    'assets/generated/splash',
    512,
    42,
    mark(COLORS.light.accent, COLORS.light.accent, sunGlyph),
  );
  render('assets/generated/notification-icon', 96, 42, mark('#fff', '#fff', '#fff'));
  for (const size of [192, 512])
    render(`public/generated/icon-${size}`, size, 50, mark(rain, cream, sunGlyph), navy);
}
