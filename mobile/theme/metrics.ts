export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, gap: 14, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { sky: 32, card: 24, cell: 16, control: 12, field: 10, pill: 999 };

export const SIZE = {
  /** The least that a thumb can hit. */
  touch: 44,
  /** Content stops growing here, so that a wide window stays well proportioned. */
  column: 760,
  tabBar: 62,
};

export const SHADOW = {
  card: '0 10px 22px -8px #091C3D29',
  floating: '0 4px 14px #00000021',
};

export const MOTION = { quickMs: 190, pressedOpacity: 0.72 };
