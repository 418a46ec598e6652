import type { Scheme } from './colors';

/** The ground is grey, so that rain is the only colour on the map. */
const light = {
  water: '#D6D5CE',
  land: '#FBF8F3',
  river: '#CFCEC7',
  coast: '#33496A',
  border: '#4F6885',
  town: '#1F3354',
  district: '#4F6885',
  halo: '#FFFFFF',
  pin: '#0C2547',
};

const dark: typeof light = {
  water: '#14161B',
  land: '#33373F',
  river: '#1D2026',
  coast: '#C9D2DE',
  border: '#C9D2DE',
  town: '#E2EBF5',
  district: '#B9C1CC',
  halo: '#14161B',
  pin: '#FFFFFF',
};

/** What a map's style depends on. */
export interface MapLook {
  scheme: Scheme;
  /** How much names grow with the user's text size. */
  textScale: number;
}

export const MAP_COLORS: Record<Scheme, typeof light> = { light, dark };

/** The sprite's pictures: dots, marks, and arrows for rain at three speeds. */
export type MapPicture =
  'town' | 'city' | 'pin' | 'glow' | 'saved' | 'spot' | 'slow' | 'brisk' | 'fast';

export const RAIN_OPACITY = 0.88;

/** Close in, one shower fills the view, and the shores beneath it have to show. */
export const CLOSE_RAIN_OPACITY = 0.6;
