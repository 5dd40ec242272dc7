import { clamp } from 'helpers/numbers/clamp';

// The map's finds are counted in a grid whose cells are about 31 px wide at every integer zoom, and square at the
// latitude of Belarus. The `find_cells` table stores this grid, so changing a constant needs a migration.

export const GRID_ZOOMS = { min: 4, max: 18 };

/** At `GRID_ZOOMS.max`; each lower zoom halves them. */
export const CELLS_PER_DEGREE = { lon: 12000, lat: 20000 };

/** A camera that was sent to an integer zoom can report a value just below it. */
const ZOOM_TOLERANCE = 0.01;

/** Returns the fractional cell coordinates of a position. */
export function toGridPoint({ lat, lon }, gridZoom) {
  const scale = 2 ** (gridZoom - GRID_ZOOMS.max);
  return { x: (lon + 180) * CELLS_PER_DEGREE.lon * scale, y: (lat + 90) * CELLS_PER_DEGREE.lat * scale };
}

/** Returns the cells of a viewport, extended on each side by `marginRatio` of its size. */
export function getCellRange({ zoom, bounds: [west, south, east, north] }, marginRatio) {
  const gridZoom = clamp(Math.floor(zoom + ZOOM_TOLERANCE), GRID_ZOOMS.min, GRID_ZOOMS.max);
  const min = toGridPoint({ lat: south, lon: west }, gridZoom);
  const max = toGridPoint({ lat: north, lon: east }, gridZoom);
  const marginX = (max.x - min.x) * marginRatio;
  const marginY = (max.y - min.y) * marginRatio;
  return {
    zoom: gridZoom,
    minX: Math.floor(min.x - marginX),
    maxX: Math.floor(max.x + marginX),
    minY: Math.floor(min.y - marginY),
    maxY: Math.floor(max.y + marginY)
  };
}

export function containsCellRange(outer, inner) {
  return (
    outer.zoom === inner.zoom &&
    outer.minX <= inner.minX &&
    outer.maxX >= inner.maxX &&
    outer.minY <= inner.minY &&
    outer.maxY >= inner.maxY
  );
}
