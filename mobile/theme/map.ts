import type { Scheme } from './colors';

/** Water is grey or near black, never blue: blue on this map is rain. */
const light = {
  water: '#DEDDD5',
  land: '#FBF8F3',
  river: '#D2D3CE',
  coast: '#5E7490',
  border: '#4F6885',
  town: '#0C2547',
  halo: '#FFFFFF',
  pin: '#0C2547',
};

const dark: typeof light = {
  water: '#061126',
  land: '#1B3050',
  river: '#0C1B36',
  coast: '#9DB1CB',
  border: '#C2D0E2',
  town: '#FFFFFF',
  halo: '#0A1936',
  pin: '#FFFFFF',
};

export const MAP_COLORS: Record<Scheme, typeof light> = { light, dark };

export const RAIN_OPACITY = 0.88;
