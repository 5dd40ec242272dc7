import { LAYER_ANCHORS } from 'config/map';
import { colors } from 'config/theme';
import { interpolateByZoom } from 'helpers/map/style-expressions';
import { OVERVIEW_COLORS } from './colors';

/** An opaque mask ends the overview at the border. The grey tint above it also marks a downloaded region's foreign part. */
export const ABROAD_LAYERS = [
  { id: 'overview-abroadMask', type: 'fill', paint: { 'fill-color': colors.background } },
  {
    id: 'overview-abroadTint',
    type: 'fill',
    beforeId: LAYER_ANCHORS.zones,
    paint: { 'fill-color': OVERVIEW_COLORS.abroad, 'fill-opacity': 0.28 }
  },
  {
    id: 'overview-border',
    type: 'line',
    beforeId: LAYER_ANCHORS.labels,
    layout: { 'line-join': 'round' },
    paint: { 'line-color': colors.secondaryText, 'line-width': interpolateByZoom(4, 0.9, 10, 1.8) }
  }
];
