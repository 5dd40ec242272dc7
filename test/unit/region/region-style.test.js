import { createExpression, featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { LAYER_ANCHORS, MAP_FONT } from 'config/map';
import { createBaseStyle } from 'helpers/map/create-base-style';
import { createRegionSources } from 'helpers/map/create-region-sources';
import { getAttribution } from 'helpers/map/get-attribution';

const scheme = { filePath: 'regions/a-scheme.mbtiles', attribution: '© OpenStreetMap contributors' };
const satellite = { filePath: 'regions/a-satellite.mbtiles', attribution: 'Test imagery' };

/** Returns the style that the map has once the region's sources and layers are mounted. */
function composeStyle({ archives = { scheme, satellite }, mapStyle = 'scheme', language = 'ru' } = {}) {
  const style = createBaseStyle('asset://glyphs/{fontstack}/{range}.pbf');
  const region = { id: 'a', bbox: [26.8, 54.2, 27, 54.4], archives };
  for (const { id, layers, data, ...source } of createRegionSources({
    region,
    mapStyle,
    language,
    getAbsolutePath: path => `/data/${path}`
  })) {
    style.sources[id] = data ? { ...source, data: JSON.parse(data) } : source;
    for (const { beforeId, ...layer } of layers) {
      style.layers.splice(
        style.layers.findIndex(anchor => anchor.id === beforeId),
        0,
        { ...layer, source: id }
      );
    }
  }
  return style;
}

it.each([
  ['scheme', { scheme, satellite }],
  ['satellite', { scheme, satellite }],
  ['scheme', { scheme }],
  ['satellite', { satellite }]
])('composes a valid %s style without a remote URL: case %#', (mapStyle, archives) => {
  const style = composeStyle({ mapStyle, archives });
  expect(validateStyleMin(style)).toEqual([]);
  expect(new Set(JSON.stringify(style).match(/\w+:\/\//g))).toEqual(new Set(['asset://', 'mbtiles://']));
  expect(style.sources[`region-${mapStyle}-a`].url).toBe(`mbtiles:///data/regions/a-${mapStyle}.mbtiles`);
});

it('draws every fill and the imagery below the radiation zones, and uses only the bundled font', () => {
  const { layers } = composeStyle({ mapStyle: 'satellite' });
  const upperLayers = layers.slice(layers.findIndex(layer => layer.id === LAYER_ANCHORS.region));
  expect(upperLayers.filter(layer => ['fill', 'raster'].includes(layer.type))).toEqual([]);
  expect(new Set(layers.filter(layer => layer.type === 'symbol').map(layer => layer.layout['text-font']))).toEqual(
    new Set([MAP_FONT])
  );
});

it('gives each kind that a forager looks for its own paint', () => {
  const { layers } = composeStyle();
  const features = [
    'land/forest',
    'land/forest/needleleaved',
    'land/forest/broadleaved',
    'cutlines',
    'forest_compartments',
    'forest_compartment_labels',
    'land/bog',
    'land/meadow',
    'land/scrub',
    'land/residential',
    'water_polygons/water',
    'water_lines/ditch',
    'streets/track',
    'streets/path',
    'place_labels/hamlet'
  ];
  const paints = features.map(feature => {
    const [sourceLayer, kind, leafType] = feature.split('/');
    const isMatch = layer =>
      layer['source-layer'] === sourceLayer &&
      featureFilter(layer.filter, 'filter').filter({ zoom: 14 }, { properties: { kind, leaf_type: leafType } });
    return JSON.stringify(layers.filter(isMatch).map(layer => layer.paint));
  });
  expect(paints).not.toContain('[]');
  expect(new Set(paints).size).toBe(features.length);
});

it.each([
  ['ru', 'Залесье'],
  ['en', 'Zaliessie'],
  ['be', 'Залессе']
])('labels a village in %s, or with its local name', (language, expectedName) => {
  const { layout } = composeStyle({ language }).layers.find(layer => layer['source-layer'] === 'place_labels');
  const properties = { name: 'Залессе', name_ru: 'Залесье', name_en: 'Zaliessie' };
  expect(createExpression(layout['text-field'], 'text-field').value.evaluate({ zoom: 14 }, { properties })).toBe(
    expectedName
  );
});

it('credits each source on screen once', () => {
  expect(getAttribution(null, 'scheme')).toBe('© OpenStreetMap');
  expect(getAttribution({ archives: { scheme, satellite } }, 'scheme')).toBe('© OpenStreetMap contributors');
  expect(getAttribution({ archives: { scheme, satellite } }, 'satellite')).toBe(
    'Test imagery · © OpenStreetMap contributors'
  );
  expect(getAttribution({ archives: { satellite } }, 'satellite')).toBe('Test imagery · © OpenStreetMap');
});
