import { clamp } from 'helpers/numbers/clamp';
import { getGridScale, GRID_ZOOMS } from './marker-grid';

/** In cells, at most 1: about 48 px, so markers neither overlap nor share a touch target. */
const CLUSTER_RADIUS = 0.8;

/** In cells: about 190 px, which fits between the map's controls. */
const EXPANDED_EXTENT = 3;

/**
 * Merges the `cells` of `listFindCells` into markers `{ lat, lon, findCount, hasSecretFind, speciesId,
 * scannerConfidence, criteria }`. A marker lies on its first cell, has species fields only for a single find, and its
 * `criteria` select its finds.
 */
export function clusterFinds(cells, { zoom, minX, maxX, minY, maxY }) {
  const scale = getGridScale(zoom);
  // Markers by the index of their first cell, in a grid with a border of one cell.
  const width = maxX - minX + 3;
  const markerGrid = new Array(width * (maxY - minY + 3));
  const neighbourOffsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const markersByCell = new Map();
  const markers = [];

  function findNearbyMarker(cellIndex, lat, lon) {
    for (let index = 0; index < neighbourOffsets.length; index += 1) {
      const marker = markerGrid[cellIndex + neighbourOffsets[index]];
      if (marker && Math.hypot((marker.lon - lon) * scale.lon, (marker.lat - lat) * scale.lat) <= CLUSTER_RADIUS) {
        return marker;
      }
    }
    return null;
  }

  cells.forEach(({ x, y, findCount, latE7, lonE7, isSecret, find }) => {
    const cellIndex = (y - minY + 1) * width + x - minX + 1;
    const lat = latE7 / 1e7;
    const lon = lonE7 / 1e7;
    let marker = markersByCell.get(cellIndex) ?? findNearbyMarker(cellIndex, lat, lon);
    if (!marker) {
      marker = { lat, lon, findCount: 0, criteria: { cellGroup: { zoom, cells: [] } } };
      markerGrid[cellIndex] = marker;
      markers.push(marker);
    }
    markersByCell.set(cellIndex, marker);
    marker.criteria.cellGroup.cells.push({ x, y });
    marker.findCount += findCount;
    marker.hasSecretFind ||= Boolean(isSecret);
    marker.speciesId = marker.findCount === 1 ? find[0] : null;
    marker.scannerConfidence = marker.findCount === 1 ? find[1] : null;
  });
  return markers;
}

/**
 * Returns the camera target that spreads a cluster with `bounds` shown at `gridZoom`, or null when no zoom separates
 * its finds.
 */
export function getExpansionTarget([west, south, east, north], gridZoom) {
  const scale = getGridScale(GRID_ZOOMS.max);
  const extent = Math.max((east - west) * scale.lon, (north - south) * scale.lat);
  if (gridZoom === GRID_ZOOMS.max || extent <= 1) {
    return null;
  }
  const fittingZoom = Math.floor(GRID_ZOOMS.max - Math.log2(extent / EXPANDED_EXTENT));
  return {
    center: [(west + east) / 2, (south + north) / 2],
    zoom: clamp(fittingZoom, gridZoom + 1, GRID_ZOOMS.max)
  };
}
