import { MAP_FONT } from 'config/map';
import { colors } from 'config/theme';
import { SCHEME_COLORS } from './scheme-colors';
import { interpolateByZoom, matchKinds } from './style-expressions';

/** Bottom to top, which is also ascending priority when labels collide. */
const LABELS = [
  {
    id: 'compartmentLabel',
    sourceLayer: 'forest_compartment_labels',
    textField: ['get', 'ref'],
    size: interpolateByZoom(12, 12, 15, 17),
    color: colors.accent
  },
  { id: 'streetLabel', sourceLayer: 'street_labels', size: 12, color: colors.secondaryText, placement: 'line' },
  { id: 'riverLabel', sourceLayer: 'water_lines_labels', size: 13, color: SCHEME_COLORS.waterLabel, placement: 'line' },
  { id: 'lakeLabel', sourceLayer: 'water_polygons_labels', size: 13, color: SCHEME_COLORS.waterLabel },
  {
    id: 'localityLabel',
    sourceLayer: 'place_labels',
    size: 13,
    color: colors.accent,
    minzoom: 13,
    filter: matchKinds(['locality', 'isolated_dwelling', 'farm', 'island', 'suburb', 'neighbourhood'])
  },
  {
    id: 'villageLabel',
    sourceLayer: 'place_labels',
    size: interpolateByZoom(10, 12, 14, 16),
    filter: matchKinds(['village', 'hamlet'])
  },
  {
    id: 'townLabel',
    sourceLayer: 'place_labels',
    size: interpolateByZoom(9, 15, 14, 19),
    filter: matchKinds(['town', 'city', 'state_capital', 'capital'])
  }
];

/** Returns the label layers of `mapStyle`. A name is in `language` where the tile has it, and otherwise the local one. */
export function createRegionLabelLayers({ mapStyle, language }) {
  const isOverImagery = mapStyle === 'satellite';
  return LABELS.map(({ sourceLayer, textField, size, color = colors.text, placement = 'point', ...layer }) => ({
    ...layer,
    type: 'symbol',
    'source-layer': sourceLayer,
    layout: {
      'symbol-placement': placement,
      'text-field': textField ?? ['coalesce', ['get', `name_${language}`], ['get', 'name']],
      'text-font': MAP_FONT,
      'text-size': size,
      'text-max-width': 8,
      'text-padding': 6
    },
    paint: {
      'text-color': isOverImagery ? colors.surface : color,
      'text-halo-color': isOverImagery ? colors.text : SCHEME_COLORS.trailCasing,
      'text-halo-width': 1.5
    }
  }));
}
