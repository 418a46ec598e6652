export type Scheme = 'light' | 'dark';

const light = {
  page: '#F4EEE3',
  card: '#FFFFFF',
  inset: '#FBF8F3',
  /** Floating bars, where the system has no glass. */
  bar: '#FCFAF6',
  /** Behind the current hour, the open tab and the chosen segment. */
  wash: '#E8F7FD',
  track: '#E4E8ED',
  divider: '#0C254717',
  /** The dark hours of a chart. */
  night: '#F1F3F7',
  scrim: '#00000059',

  heading: '#0C2547',
  body: '#1F3354',
  muted: '#4F6885',
  link: '#0E6B93',
  high: '#BC3F3B',
  low: '#2569AA',
  danger: '#B3261E',
  /** Dangers and cautions, on a card or on `warningWash`. */
  warning: '#9C3A06',
  warningWash: '#FFE6D0',
  /** The danger banner, and the text on it. */
  warningFill: '#9C3A06',
  onWarning: '#FFFFFF',
  /** A danger's or caution's hours on a chart, laid thinly over the nights. */
  warningShade: '#F58A31',
  disabled: '#B4C0CE',

  /** Lines and fills. Text on a fill takes `button` and `onButton`. */
  accent: '#1C93C4',
  button: '#0E6B93',
  onButton: '#FFFFFF',
  onSky: '#FFFFFF',

  rain: '#1C93C4',
  /** Freezing rain. It always has a shape or a word of its own too. */
  ice: '#C2338F',
  snow: '#7C83DB',
  sun: '#D9871F',
  sunGlyph: '#F2B200',
  cloud: '#8FA2B8',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#0A1936',
  card: '#0C2547',
  inset: '#0A1F3D',
  bar: '#121824',
  wash: '#1F3A5C',
  track: '#29405E',
  divider: '#FFFFFF1F',
  night: '#091C39',
  scrim: '#00000080',

  heading: '#FFFFFF',
  body: '#CDD7E4',
  muted: '#ADBACA',
  link: '#8FDCF5',
  high: '#EE918D',
  low: '#7DB7EC',
  danger: '#FF9C94',
  warning: '#FFC285',
  warningWash: '#43291F',
  warningFill: '#AE440A',
  onWarning: '#FFFFFF',
  warningShade: '#FF9440',
  disabled: '#66788F',

  accent: '#5FA3CE',
  button: '#8FDCF5',
  onButton: '#0A1936',
  onSky: '#FFFFFF',

  rain: '#3FC1EF',
  ice: '#F78FD0',
  snow: '#DDE3FF',
  sun: '#E8A94E',
  sunGlyph: '#FFCC00',
  cloud: '#C9D6E4',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

/** The EPA's colours, each with an ink that reads on it. */
export const AQI_COLORS = {
  good: { fill: '#00E400', ink: '#000000' },
  moderate: { fill: '#FFFF00', ink: '#000000' },
  sensitive: { fill: '#FF7E00', ink: '#000000' },
  unhealthy: { fill: '#FF0000', ink: '#000000' },
  veryUnhealthy: { fill: '#8F3F97', ink: '#FFFFFF' },
  hazardous: { fill: '#7E0023', ink: '#FFFFFF' },
};
