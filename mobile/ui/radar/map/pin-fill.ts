/** The pin on a model map, which holds the colour of the place's own rain. */

import type { CircleLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { classify } from '@/core/numbers';
import { RAIN_BANDS } from '@/core/radar/rain/palette';
import { MAP_COLORS, type MapLook } from '@/theme/map';
import { rainColor } from '@/theme/rain';

import { MARKS_SOURCE, PIN_RADIUS } from './marks';

const RIM = 2.5;

/** A layer of its own, whose paint changes with each frame. New marks would lay out every name. */
export const PIN_FILL = {
  id: 'pin-fill',
  type: 'circle',
  source: MARKS_SOURCE,
  filter: ['==', ['get', 'kind'], 'pin'],
} satisfies CircleLayerSpecification;

/** The colour that the rate has over land, and the land's own when it is dry. */
export function pinColorOf(mmPerHour: number, { scheme }: MapLook): string {
  const { land } = MAP_COLORS[scheme];
  if (mmPerHour < RAIN_BANDS[0].from) return land;
  return rainColor(classify(RAIN_BANDS, mmPerHour).rgba, land);
}

type CirclePaint = NonNullable<CircleLayerSpecification['paint']>;

/** Without a colour, the plain pin beneath shows. */
export function pinFillPaint(color: string | null, { scheme }: MapLook): CirclePaint {
  const { pin, land } = MAP_COLORS[scheme];
  const opacity = color ? 1 : 0;
  return {
    'circle-radius': PIN_RADIUS - RIM,
    'circle-color': color ?? land,
    // It changes at once, as the rain around it does.
    'circle-color-transition': { duration: 0, delay: 0 },
    'circle-opacity': opacity,
    'circle-stroke-width': RIM,
    'circle-stroke-color': pin,
    'circle-stroke-opacity': opacity,
  };
}
