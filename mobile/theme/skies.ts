import { blend } from './blend';
import { COLORS, type Scheme } from './colors';

export type Gradient = readonly [top: string, bottom: string];

/** Each is dark enough for white text. */
export const SKIES = {
  clear: { day: ['#1760B8', '#2277C4'], night: ['#0A1340', '#22357A'] },
  partlyCloudy: { day: ['#2A62A6', '#3F76AE'], night: ['#131E45', '#2F416F'] },
  overcast: { day: ['#4A5F7A', '#62758C'], night: ['#1C2638', '#39475D'] },
  fog: { day: ['#5C6873', '#6B757D'], night: ['#272E39', '#4A525D'] },
  rain: { day: ['#2B4A66', '#426884'], night: ['#0E1F33', '#24415A'] },
  ice: { day: ['#464C72', '#63668A'], night: ['#1C1E3A', '#3C3C62'] },
  snow: { day: ['#4C6A96', '#5A76A0'], night: ['#222E52', '#47567F'] },
  thunder: { day: ['#2F2D52', '#55507A'], night: ['#15122E', '#392F5C'] },
  unknown: { day: ['#33557F', '#4A6B92'], night: ['#16264A', '#2C4068'] },
} satisfies Record<string, Record<'day' | 'night', Gradient>>;

const DARK_DIMMING = 0.35;

export function skyGradient(sky: keyof typeof SKIES, isDay: boolean, scheme: Scheme): Gradient {
  const [top, bottom] = SKIES[sky][isDay ? 'day' : 'night'];
  const dim = (color: string): string =>
    blend(color, COLORS.dark.page, scheme === 'dark' ? DARK_DIMMING : 0);
  return [dim(top), dim(bottom)];
}
