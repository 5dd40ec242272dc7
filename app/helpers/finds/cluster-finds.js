import { clamp } from 'helpers/numbers/clamp';
import { GRID_ZOOMS, toGridPoint } from './marker-grid';

/** In cells: about 48 px, so markers neither overlap nor share a touch target. */
const CLUSTER_RADIUS = 1.55;

/**
 * Merges the `cells` of ordinary finds and the `secretFinds` inside `cellRange` into markers
 * `{ lat, lon, findCount, cells, secretFinds }`. A marker lies on its largest member.
 */
export function clusterFinds({ cellRange, cells, secretFinds }) {
  const { zoom, minX, maxX, minY, maxY } = cellRange;
  const markers = [];

  function addToMarker({ lat, lon }, { x, y }, findCount) {
    let marker = markers.find(other => (other.x - x) ** 2 + (other.y - y) ** 2 <= CLUSTER_RADIUS ** 2);
    if (!marker) {
      marker = { lat, lon, x, y, findCount: 0, cells: [], secretFinds: [] };
      markers.push(marker);
    }
    marker.findCount += findCount;
    return marker;
  }

  for (const cell of [...cells].sort((first, second) => second.findCount - first.findCount)) {
    addToMarker(cell, toGridPoint(cell, zoom), cell.findCount).cells.push(cell);
  }
  for (const find of secretFinds) {
    const point = toGridPoint(find, zoom);
    if (point.x >= minX && point.x < maxX + 1 && point.y >= minY && point.y < maxY + 1) {
      addToMarker(find, point, 1).secretFinds.push(find);
    }
  }
  return markers;
}

/** In cells: about 190 px, which fits between the map's controls. */
const EXPANDED_EXTENT = 6;

/**
 * Returns the camera target that spreads a cluster with `bounds` shown at `gridZoom`, or null when no zoom separates
 * its finds.
 */
export function getExpansionTarget([west, south, east, north], gridZoom) {
  const min = toGridPoint({ lat: south, lon: west }, GRID_ZOOMS.max);
  const max = toGridPoint({ lat: north, lon: east }, GRID_ZOOMS.max);
  const extent = Math.max(max.x - min.x, max.y - min.y);
  if (gridZoom === GRID_ZOOMS.max || extent <= CLUSTER_RADIUS) {
    return null;
  }
  const fittingZoom = Math.floor(GRID_ZOOMS.max - Math.log2(extent / EXPANDED_EXTENT));
  return {
    center: [(west + east) / 2, (south + north) / 2],
    zoom: clamp(fittingZoom, gridZoom + 1, GRID_ZOOMS.max)
  };
}
