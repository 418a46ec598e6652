import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import latest from '@maplibre/maplibre-gl-style-spec/dist/latest.json';

import { GLYPH_RANGES } from '@/core/map-alphabet';
import { NAMED_FILES } from '@/ui/radar/map/files';
import { ABOVE_RAIN } from '@/ui/radar/map/ground-layers';
import { mapStyle, rainPaint } from '@/ui/radar/map/style';

/** The versions of MapLibre Native that the React Native package pins. */
const NATIVE = { android: '13.6.1', ios: '6.31.0' };

function styleWithRain(scheme) {
  const files = { tiles: { url: 'pmtiles://file:///world.pmtiles' }, folder: 'file:///map/' };
  const style = mapStyle({ scheme, textScale: 1.3 }, files);
  style.sources.rain = { type: 'raster', tiles: ['http://backend.test/{z}/{x}/{y}.png'] };
  style.layers.push({ id: 'rain', type: 'raster', source: 'rain', paint: rainPaint(true) });
  return style;
}

const operatorsIn = (value) =>
  Array.isArray(value) ? [value[0], ...value.flatMap(operatorsIn)] : [];

/** The specification gives the first version with a feature, or a link where there is none yet. */
function isOnPhones(support) {
  return Object.entries(NATIVE).every(
    ([system, version]) =>
      /^\d/.test(support?.[system] ?? '') &&
      support[system].localeCompare(version, 'en', { numeric: true }) <= 0,
  );
}

test.each(['light', 'dark'])('the %s style is valid', (scheme) => {
  expect(validateStyleMin(styleWithRain(scheme))).toEqual([]);
});

test('the style uses only properties and expressions that both phones have', () => {
  const needs = styleWithRain('light').layers.flatMap((layer) =>
    ['layout', 'paint'].flatMap((group) =>
      Object.entries(layer[group] ?? {})
        .filter(([name]) => !name.endsWith('-transition'))
        .map(([name, value]) => {
          const support = latest[`${group}_${layer.type}`][name]['sdk-support'];
          const isByFeature = operatorsIn(value).includes('get');
          return [name, support[isByFeature ? 'data-driven styling' : 'basic functionality']];
        }),
    ),
  );
  const operators = styleWithRain('light')
    .layers.flatMap(({ filter, layout, paint }) => Object.values({ filter, ...layout, ...paint }))
    .flatMap(operatorsIn)
    .filter((name) => name in latest.expression_name.values)
    .map((name) => [
      name,
      latest.expression_name.values[name]['sdk-support']['basic functionality'],
    ]);

  expect(operators.length).toBeGreaterThan(10);
  expect([...needs, ...operators].filter(([, support]) => !isOnPhones(support))).toEqual([]);
});

test('every file that the style names is bundled', () => {
  const { glyphs, sprite, layers } = styleWithRain('light');
  const fonts = new Set(layers.flatMap(({ layout }) => layout?.['text-font'] ?? []));
  const addresses = [
    ...[...fonts].flatMap((font) =>
      GLYPH_RANGES.map((range) => glyphs.replace('{fontstack}', font).replace('{range}', range)),
    ),
    ...['.json', '.png', '@2x.json', '@2x.png'].map((ending) => sprite + ending),
  ];
  expect(addresses).toEqual(Object.keys(NAMED_FILES).map((name) => `file:///map/${name}`));
});

test('rain lies over all water, and under borders and names', () => {
  const { layers } = styleWithRain('light');
  const above = layers.slice(
    layers.findIndex(({ id }) => id === ABOVE_RAIN),
    -1,
  );
  expect(new Set(above.map(({ type }) => type))).toEqual(new Set(['line', 'symbol']));
});
