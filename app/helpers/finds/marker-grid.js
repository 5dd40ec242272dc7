import { clamp } from 'helpers/numbers/clamp';

// The map's finds are counted in a grid whose cells are about 61 px wide at every integer zoom, and square at the
// latitude of Belarus. The `find_cells` table stores this grid, so changing a constant needs a migration.

export const GRID_ZOOMS = { min: 4, max: 18 };

/** Returns the number of cells per degree. */
export function getGridScale(gridZoom) {
  const scale = 2 ** (gridZoom - GRID_ZOOMS.max);
  return { lon: 6000 * scale, lat: 10000 * scale };
}

/** Returns the cells of a viewport, extended on each side by `marginCellCount`. */
export function getCellRange({ zoom, bounds: [west, south, east, north] }, marginCellCount) {
  const gridZoom = clamp(Math.round(zoom), GRID_ZOOMS.min, GRID_ZOOMS.max);
  const scale = getGridScale(gridZoom);
  return {
    zoom: gridZoom,
    minX: Math.floor((west + 180) * scale.lon) - marginCellCount,
    maxX: Math.floor((east + 180) * scale.lon) + marginCellCount,
    minY: Math.floor((south + 90) * scale.lat) - marginCellCount,
    maxY: Math.floor((north + 90) * scale.lat) + marginCellCount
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
