import { IMAGE_LAYOUT } from 'components/map/map-images';
import { LAYER_ANCHORS, MAP_FONT, PIN_HEAD_OFFSET } from 'config/map';
import { colors } from 'config/theme';

const FIND_COUNT = ['get', 'findCount'];
const IS_CLUSTER = ['>', FIND_COUNT, 1];
const HAS_SECRET = ['==', ['get', 'hasSecretFind'], true];

/** One circle of the padlock badge. */
const createBadgeLayer = (name, offsetY, paint) => ({
  id: `finds-lock-${name}`,
  type: 'circle',
  beforeId: LAYER_ANCHORS.finds,
  filter: HAS_SECRET,
  paint: { 'circle-translate': [15, offsetY - 15 - PIN_HEAD_OFFSET], 'circle-translate-anchor': 'viewport', ...paint }
});

/** Layer specifications, bottom to top. */
export const FIND_LAYERS = [
  {
    id: 'finds-marker',
    type: 'symbol',
    beforeId: LAYER_ANCHORS.finds,
    layout: { ...IMAGE_LAYOUT, 'icon-image': ['get', 'image'], 'icon-anchor': 'bottom' }
  },
  {
    id: 'finds-count',
    type: 'symbol',
    // Above the position's dot, with a halo that keeps it legible there.
    beforeId: LAYER_ANCHORS.counts,
    filter: IS_CLUSTER,
    layout: {
      'text-field': ['to-string', FIND_COUNT],
      'text-font': MAP_FONT,
      'text-size': ['step', FIND_COUNT, 19, 100, 15, 10000, 13],
      'text-allow-overlap': true
    },
    paint: {
      'text-color': colors.surface,
      'text-halo-color': colors.find,
      'text-halo-width': 2,
      'text-translate': [0, -PIN_HEAD_OFFSET],
      'text-translate-anchor': 'viewport'
    }
  },
  createBadgeLayer('badge', 0, {
    'circle-color': colors.text,
    'circle-radius': 9.5,
    'circle-stroke-color': colors.surface,
    'circle-stroke-width': 1.5
  }),
  createBadgeLayer('shackle', -3, {
    'circle-color': colors.text,
    'circle-radius': 2,
    'circle-stroke-color': colors.surface,
    'circle-stroke-width': 1.4
  }),
  createBadgeLayer('body', 2.2, { 'circle-color': colors.surface, 'circle-radius': 4.8 }),
  createBadgeLayer('keyhole', 2.2, { 'circle-color': colors.text, 'circle-radius': 1.5 })
];
