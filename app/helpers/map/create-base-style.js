import { LAYER_ANCHORS } from 'config/map';
import { colors } from 'config/theme';

/** Returns the constant map style. Sources and layers are components, because a style change reloads every source. */
export function createBaseStyle(glyphsUrl) {
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': colors.background } },
      ...Object.values(LAYER_ANCHORS).map(id => ({ id, type: 'background', layout: { visibility: 'none' } }))
    ]
  };
}
