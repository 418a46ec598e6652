import type { Scheme } from './colors';

/** Water is grey or near black, never blue: blue on this map is rain. */
const light = {
  water: '#DEDDD5',
  land: '#FBF8F3',
  river: '#D2D3CE',
  coast: '#5E7490',
  border: '#4F6885',
  town: '#1F3354',
  district: '#4F6885',
  halo: '#FFFFFF',
  pin: '#0C2547',
};

const dark: typeof light = {
  water: '#061126',
  land: '#1B3050',
  river: '#0C1B36',
  coast: '#9DB1CB',
  border: '#C2D0E2',
  town: '#E2EBF5',
  district: '#ADBACA',
  halo: '#0A1936',
  pin: '#FFFFFF',
};

export const MAP_COLORS: Record<Scheme, typeof light> = { light, dark };

/** The sprite's pictures: dots, marks, and arrows for rain at three speeds. */
export type MapPicture =
  'town' | 'city' | 'pin' | 'glow' | 'saved' | 'spot' | 'slow' | 'brisk' | 'fast';

export const RAIN_OPACITY = 0.88;

/** Close in, one shower fills the view, and the shores beneath it have to show. */
export const CLOSE_RAIN_OPACITY = 0.6;
