import { LAYER_ANCHORS } from 'config/map';
import { colors } from 'config/theme';

const LEVEL_COLOR = ['match', ['get', 'level'], ...Object.entries(colors.zones).flat(), colors.outline];

export const ZONE_FILL_LAYER = {
  id: 'zones-fill',
  type: 'fill',
  beforeId: LAYER_ANCHORS.zones,
  paint: {
    'fill-color': LEVEL_COLOR,
    'fill-opacity': ['interpolate', ['linear'], ['zoom'], 5, 0.68, 7, 0.5, 9, 0.34, 14, 0.16],
    // Antialiasing would draw a hairline between neighbouring zones of one level.
    'fill-antialias': false
  }
};

export const ZONE_OUTLINE_LAYER = {
  id: 'zone-outlines-line',
  type: 'line',
  beforeId: LAYER_ANCHORS.zones,
  layout: { 'line-join': 'round' },
  paint: { 'line-color': LEVEL_COLOR, 'line-width': ['interpolate', ['linear'], ['zoom'], 5, 0.3, 9, 1.2, 14, 3] }
};
