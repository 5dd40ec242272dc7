import { LAYER_ANCHORS, MAP_FONT } from 'config/map';
import { colors } from 'config/theme';
import { REGION_ZOOMS } from 'helpers/tiles/tile-sources';
import { interpolateByZoom, matchKinds } from 'helpers/map/style-expressions';
import { OVERVIEW_COLORS } from './colors';
import { FADE_OUT_ZOOM } from './feature-layers';

/** Below this zoom each neighbouring country has one label; from it, "no data" repeats along the border. */
const NO_DATA_GRID_ZOOM = 7;

/** Rank 0 is an oblast centre and rank 3 a small town. */
const TOWN_FILTER = ['all', matchKinds(['town']), ['<=', ['get', 'rank'], ['step', ['zoom'], 0, 5, 1, 6, 2, 7, 3]]];

const PLACE_LABEL_LAYOUT = {
  'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
  'text-radial-offset': 0.45,
  'text-padding': 3
};

const matchRank = ([first, second, third, fourth]) => ['match', ['get', 'rank'], 0, first, 1, second, 2, third, fourth];

function createLabelLayer({ layout, color = colors.text, ...layer }) {
  return {
    ...layer,
    type: 'symbol',
    layout: { 'text-font': MAP_FONT, 'text-size': 13, ...layout },
    paint: { 'text-color': color, 'text-halo-color': OVERVIEW_COLORS.halo, 'text-halo-width': 1.4 }
  };
}

export function createRiverLabelLayer(language) {
  return createLabelLayer({
    id: 'overview-riverLabel',
    minzoom: 7,
    maxzoom: FADE_OUT_ZOOM - 1,
    filter: matchKinds(['river']),
    color: OVERVIEW_COLORS.waterLabel,
    layout: { 'symbol-placement': 'line', 'text-field': ['get', language], 'text-letter-spacing': 0.08 }
  });
}

function createTownLayers(language) {
  const layout = {
    ...PLACE_LABEL_LAYOUT,
    'text-field': ['get', language],
    'text-size': interpolateByZoom(5, matchRank([13, 12, 11, 11]), 11, matchRank([21, 19, 17, 15])),
    'symbol-sort-key': ['get', 'rank']
  };
  const dotPaint = {
    'circle-radius': interpolateByZoom(5, matchRank([2.5, 2, 1.2, 1]), 11, matchRank([5, 4.5, 4, 3])),
    'circle-color': colors.secondaryText,
    'circle-stroke-color': colors.surface,
    'circle-stroke-width': 1
  };
  // Towns lie above the zones until a downloaded region, which has its own labels, can cover them.
  const placements = {
    lowZoom: { maxzoom: REGION_ZOOMS.min, beforeId: LAYER_ANCHORS.labels },
    highZoom: { minzoom: REGION_ZOOMS.min }
  };
  return Object.entries(placements).flatMap(([name, placement]) => [
    { id: `overview-townDot-${name}`, type: 'circle', filter: TOWN_FILTER, paint: dotPaint, ...placement },
    createLabelLayer({ id: `overview-townLabel-${name}`, filter: TOWN_FILTER, layout, ...placement })
  ]);
}

/** Above the zoom at launch. */
export const VILLAGE_MIN_ZOOM = 9;

/** They lie below the towns, so a town's label wins a collision. The source has Russian names only. */
export const VILLAGE_LAYERS = [
  {
    id: 'overview-villageDot',
    type: 'circle',
    paint: { 'circle-radius': interpolateByZoom(9, 1.6, 12, 3), 'circle-color': colors.secondaryText }
  },
  createLabelLayer({
    id: 'overview-villageLabel',
    layout: { ...PLACE_LABEL_LAYOUT, 'text-field': ['get', 'name'], 'text-size': interpolateByZoom(9, 12, 12, 14) }
  })
].map(layer => ({ ...layer, minzoom: VILLAGE_MIN_ZOOM, beforeId: 'overview-townDot-highZoom' }));

/** Returns the layers of the label points, in ascending priority. */
export function createLabelLayers({ language, noDataText }) {
  const abroadLayer = { beforeId: LAYER_ANCHORS.labels, color: colors.secondaryText };
  return [
    createLabelLayer({
      ...abroadLayer,
      id: 'overview-countryLabel',
      maxzoom: NO_DATA_GRID_ZOOM,
      filter: matchKinds(['country']),
      layout: { 'text-field': ['concat', ['get', language], `:\n${noDataText}`], 'text-size': 12, 'text-max-width': 7 }
    }),
    createLabelLayer({
      ...abroadLayer,
      id: 'overview-noDataLabel',
      minzoom: NO_DATA_GRID_ZOOM,
      filter: matchKinds(['noData']),
      layout: { 'text-field': noDataText, 'text-max-width': 7, 'text-padding': 50 }
    }),
    ...createTownLayers(language)
  ];
}
