/** [west, south, east, north] */
export const BELARUS_BOUNDS = [23.17, 51.25, 32.78, 56.18];

export const ZOOM_LEVELS = { min: 4, district: 8, walk: 15, max: 18 };

/** The one bundled glyph stack. Every symbol layer must set it as `text-font`. */
export const MAP_FONT = ['NotoSans'];

/**
 * Identifiers of invisible layers in the base style, bottom to top. A layer names one as `beforeId`, so the
 * stacking order does not depend on the order in which layers mount.
 */
export const LAYER_ANCHORS = {
  overview: 'anchor-overview',
  region: 'anchor-region',
  zones: 'anchor-zones',
  labels: 'anchor-labels',
  track: 'anchor-track',
  guidance: 'anchor-guidance',
  waypoints: 'anchor-waypoints',
  finds: 'anchor-finds',
  position: 'anchor-position'
};
