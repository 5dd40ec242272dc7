/** [west, south, east, north] */
export const BELARUS_BOUNDS = [23.17, 51.25, 32.78, 56.18];

export const ZOOM_LEVELS = { min: 4, district: 8, forest: 13, walk: 15, max: 18 };

/** The one bundled glyph stack. Every symbol layer must set it as `text-font`. */
export const MAP_FONT = ['NotoSans'];

/** Pixels per point of the images in `assets/markers`. */
export const MAP_IMAGE_SCALE = 2;

/** Points from the tip of a find's pin, which is on its position, up to the centre of its drawing. */
export const PIN_HEAD_OFFSET = 30;

/**
 * Identifiers of invisible layers in the base style, bottom to top. A layer names one as `beforeId`, so the
 * stacking order does not depend on the order in which layers mount.
 */
export const LAYER_ANCHORS = {
  overview: 'anchor-overview',
  grid: 'anchor-grid',
  region: 'anchor-region',
  zones: 'anchor-zones',
  labels: 'anchor-labels',
  track: 'anchor-track',
  guidance: 'anchor-guidance',
  waypoints: 'anchor-waypoints',
  finds: 'anchor-finds',
  position: 'anchor-position',
  counts: 'anchor-counts'
};
