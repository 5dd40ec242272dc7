import { MAP_FONT } from 'config/map';
import { colors } from 'config/theme';

const FIND_COUNT = ['get', 'findCount'];
const IS_CLUSTER = ['>', FIND_COUNT, 1];
const HAS_SECRET = ['==', ['get', 'hasSecretFind'], true];

/** One circle of the padlock badge. Circles need neither a sprite nor a glyph. */
const createBadgeLayer = (name, offsetY, paint) => ({
  id: `finds-lock-${name}`,
  type: 'circle',
  filter: HAS_SECRET,
  paint: { 'circle-translate': [15, -15 + offsetY], ...paint }
});

/** Layer specifications, bottom to top. */
export const FIND_LAYERS = [
  {
    id: 'finds-marker',
    type: 'circle',
    paint: {
      'circle-color': colors.find,
      'circle-radius': ['step', FIND_COUNT, 13, 2, 17, 100, 19, 1000, 22],
      'circle-stroke-color': colors.surface,
      'circle-stroke-width': 2
    }
  },
  {
    id: 'finds-dot',
    type: 'circle',
    filter: ['==', FIND_COUNT, 1],
    paint: { 'circle-color': colors.surface, 'circle-radius': 4 }
  },
  {
    id: 'finds-count',
    type: 'symbol',
    filter: IS_CLUSTER,
    layout: {
      'text-field': ['to-string', FIND_COUNT],
      'text-font': MAP_FONT,
      'text-size': ['step', FIND_COUNT, 17, 100, 15, 10000, 13],
      'text-allow-overlap': true
    },
    paint: { 'text-color': colors.surface }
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
