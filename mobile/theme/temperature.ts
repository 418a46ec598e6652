import { blend } from './blend';
import type { Scheme } from './colors';

interface Stop extends Record<Scheme, string> {
  celsius: number;
}

/** Deep enough on white, and pale enough on navy, to be read as text. */
const STOPS: readonly [Stop, ...Stop[]] = [
  { celsius: -20, light: '#244E8C', dark: '#8FB2F0' },
  { celsius: -10, light: '#3468A6', dark: '#80BDEB' },
  { celsius: 0, light: '#0F7A6C', dark: '#7FD9C9' },
  { celsius: 10, light: '#2F7A32', dark: '#72C872' },
  { celsius: 15, light: '#7A6C00', dark: '#D8C548' },
  { celsius: 20, light: '#A35C00', dark: '#F2A134' },
  { celsius: 25, light: '#B54E0A', dark: '#F4934B' },
  { celsius: 30, light: '#C4322A', dark: '#F98A7C' },
  { celsius: 40, light: '#7A1414', dark: '#FF8093' },
];

export function warmthTint(celsius: number, scheme: Scheme): string {
  const below = STOPS.reduce((found, stop) => (stop.celsius <= celsius ? stop : found));
  const above = STOPS.find((stop) => stop.celsius > celsius) ?? below;
  if (above === below) return below[scheme];
  const share = (celsius - below.celsius) / (above.celsius - below.celsius);
  return blend(below[scheme], above[scheme], share);
}

/** The same colour for a line or bar, which needs less contrast than text and can be brighter. */
export function warmthPaint(celsius: number, scheme: Scheme): string {
  const bright = warmthTint(celsius, 'dark');
  return scheme === 'dark' ? bright : blend(warmthTint(celsius, 'light'), bright, 0.55);
}
