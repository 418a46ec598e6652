/** The towns and the marks, with their names. */

import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { MAP_COLORS, type MapLook, type MapPicture } from '@/theme/map';

import { FONT } from './files';
import { BASE_SOURCE } from './ground-layers';
import { type Anchor, type MarkKind, MARKS_SOURCE } from './marks';

const CITY_PEOPLE = 100_000;
const LANDMARK_PEOPLE = 250_000;
const METROPOLIS_PEOPLE = 1_000_000;
const BRISK_KMH = 20;
const FAST_KMH = 50;

/** From the middle of a town's dot to its name. */
const NAME_GAP = 7;

/** From the middle of a mark to the tip of the arrow that points at it. */
const ARROW_GAP = 12;

type Layout = SymbolLayerSpecification['layout'];
type Paint = SymbolLayerSpecification['paint'];

/** The pin's name tries the arrow's side last. */
function anchors(first: Anchor): NonNullable<Layout>['text-variable-anchor'] {
  const last = first === 'left' ? 'right' : 'left';
  return [first, `top-${first}`, `bottom-${first}`, 'top', 'bottom', last];
}

/** A name takes the first of these sides that has room. Its dot never moves. */
const BESIDE: Layout = {
  'text-field': ['get', 'label'],
  'text-font': [FONT],
  'text-variable-anchor': [
    'left',
    'right',
    'top',
    'bottom',
    'top-left',
    'bottom-left',
    'top-right',
    'bottom-right',
  ],
  'text-justify': 'auto',
  'text-max-width': 9,
};

const picture = (name: MapPicture, { scheme }: MapLook): string => `${name}-${scheme}`;

const ofKind = (kind: MarkKind): ExpressionSpecification => ['==', ['get', 'kind'], kind];

function inked(color: string, { scheme }: MapLook): Paint {
  return {
    'text-color': color,
    'text-halo-color': MAP_COLORS[scheme].halo,
    'text-halo-width': 1.4,
  };
}

const IS_DISTRICT: ExpressionSpecification = ['has', 'district'];
const RANK: ExpressionSpecification = ['get', 'rank'];
const ZOOM: ExpressionSpecification = ['floor', ['zoom']];

const IS_TOWN: ExpressionSpecification = ['all', ['!', IS_DISTRICT], ['<=', RANK, ZOOM]];

/** A large city, or a town that was drawn at the zoom before, too. */
const IS_LANDMARK: ExpressionSpecification = [
  'any',
  ['<', RANK, ZOOM],
  ['>=', ['get', 'people'], LANDMARK_PEOPLE],
];

/** Lesser names keep their distance, which keeps the map calm. */
const TOWN_LAYERS = {
  districts: { filter: ['all', IS_DISTRICT, ['<=', RANK, ZOOM]], padding: NAME_GAP },
  towns: { filter: ['all', IS_TOWN, ['!', IS_LANDMARK]], padding: NAME_GAP },
  landmarks: { filter: ['all', IS_TOWN, IS_LANDMARK], padding: 2 },
} satisfies Record<string, { filter: ExpressionSpecification; padding: number }>;

/**
 * The dot is the name's own icon, so that the two come and go together. Towns get room in their
 * tile's order: with a `symbol-sort-key`, phones would make a draw call for each value of it.
 */
function towns(id: keyof typeof TOWN_LAYERS, look: MapLook): LayerSpecification {
  const { filter, padding } = TOWN_LAYERS[id];
  const { town, district } = MAP_COLORS[look.scheme];
  const size = (points: number): number => points * look.textScale;
  const people: ExpressionSpecification = ['case', IS_DISTRICT, 0, ['get', 'people']];
  return {
    id,
    type: 'symbol',
    source: BASE_SOURCE,
    'source-layer': 'towns',
    filter,
    layout: {
      ...BESIDE,
      'icon-image': ['step', people, picture('town', look), CITY_PEOPLE, picture('city', look)],
      'icon-padding': 0,
      'text-size': ['step', people, size(11), CITY_PEOPLE, size(12), METROPOLIS_PEOPLE, size(13)],
      'text-padding': padding,
      // In ems. The padding pushes a name away from its dot, too.
      'text-radial-offset': (NAME_GAP - padding) / size(12),
    },
    paint: inked(id === 'districts' ? district : town, look),
  };
}

function marks(
  id: string,
  kind: MarkKind,
  layout: Layout,
  paint: Paint = {},
): SymbolLayerSpecification {
  return {
    id,
    type: 'symbol',
    source: MARKS_SOURCE,
    filter: ofKind(kind),
    layout,
    paint,
  };
}

/** Bottom first. Where two names want the same room, the higher layer's gets it. */
export function nameLayers(look: MapLook): LayerSpecification[] {
  const { pin } = MAP_COLORS[look.scheme];
  const always = (name: MapPicture): Layout => ({
    'icon-image': picture(name, look),
    'icon-allow-overlap': true,
    'icon-padding': 0,
  });
  const name = (points: number): Layout => ({
    ...BESIDE,
    'text-size': points * look.textScale,
    'text-radial-offset': 0.95,
    'text-padding': 0,
  });
  // It goes around the landmarks, and overlaps one only if no side is free.
  const pinName = (anchor: Anchor): LayerSpecification => ({
    ...marks(
      `pin-name-${anchor}`,
      'pin',
      { ...name(14.5), 'text-variable-anchor': anchors(anchor), 'text-allow-overlap': true },
      inked(pin, look),
    ),
    filter: ['==', ['get', 'anchor'], anchor],
  });
  const arrow: Layout = {
    ...always('slow'),
    'icon-image': [
      'step',
      ['get', 'kmh'],
      picture('slow', look),
      BRISK_KMH,
      picture('brisk', look),
      FAST_KMH,
      picture('fast', look),
    ],
    'icon-ignore-placement': true,
    'icon-anchor': 'top',
    'icon-offset': [0, ARROW_GAP],
    'icon-rotate': ['get', 'toward'],
  };

  return [
    marks('glow', 'pin', { ...always('glow'), 'icon-ignore-placement': true }),
    marks('arrow', 'motion', arrow),
    marks('spot', 'spot', { ...always('spot'), 'icon-ignore-placement': true }),
    towns('districts', look),
    towns('towns', look),
    marks('saved-names', 'saved', name(12.5), inked(pin, look)),
    pinName('left'),
    pinName('right'),
    towns('landmarks', look),
    marks('namesake', 'namesake', always('town'), { 'icon-opacity': 0 }),
    marks('saved', 'saved', always('saved')),
    marks('pin', 'pin', always('pin')),
  ];
}
