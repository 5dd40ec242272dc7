import { pointToTileFraction, tileToBBOX } from '@mapbox/tilebelt';
import { clamp } from 'helpers/numbers/clamp';

// A frame is `{ left, top, right, bottom }` in points from the centre of its map view.

/** MapLibre's tile size in points, on the phone and in the browser. */
const TILE_SIZE = 512;
const MAX_LONGITUDE = 179.999;
const MAX_LATITUDE = 85;

/** These keep each corner's handle inside the view, above the zoom buttons and apart from the other handles. */
const VIEW_MARGIN = 28;
const BOTTOM_MARGIN = 80;
const MIN_FRAME_SIZE = 64;

/** About 2.2 km of latitude. */
const GRID_STEP_DEG = 0.02;

/** Keeps an edge that is already on the grid there, despite rounding errors. In steps. */
const GRID_TOLERANCE = 1e-3;

function constrainEdges([start, end], min, max) {
  return [clamp(start, min, max - MIN_FRAME_SIZE), clamp(end, min + MIN_FRAME_SIZE, max)];
}

/** Returns `frame`, shrunk where it leaves a view of `{ width, height }`. */
export function constrainFrame(frame, { width, height }) {
  const [left, right] = constrainEdges([frame.left, frame.right], VIEW_MARGIN - width / 2, width / 2 - VIEW_MARGIN);
  const [top, bottom] = constrainEdges([frame.top, frame.bottom], VIEW_MARGIN - height / 2, height / 2 - BOTTOM_MARGIN);
  return { left, top, right, bottom };
}

/** Returns `frame` with the corner at `edges`, such as `['left', 'top']`, moved by `{ x, y }` points. */
export function moveCorner(frame, edges, { x, y }) {
  const movedEdges = {
    left: Math.min(frame.left + x, frame.right - MIN_FRAME_SIZE),
    top: Math.min(frame.top + y, frame.bottom - MIN_FRAME_SIZE),
    right: Math.max(frame.right + x, frame.left + MIN_FRAME_SIZE),
    bottom: Math.max(frame.bottom + y, frame.top + MIN_FRAME_SIZE)
  };
  return { ...frame, ...Object.fromEntries(edges.map(edge => [edge, movedEdges[edge]])) };
}

/** Returns the `[west, south, east, north]` under `frame`, cut at the edges of the Web Mercator world. */
export function getFrameBbox(frame, { center, zoom }) {
  const [centerX, centerY] = pointToTileFraction(...center, zoom);
  function unprojectPoint(x, y) {
    const [lon, , , lat] = tileToBBOX([centerX + x / TILE_SIZE, centerY + y / TILE_SIZE, zoom]);
    return [clamp(lon, -MAX_LONGITUDE, MAX_LONGITUDE), clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)];
  }
  return [...unprojectPoint(frame.left, frame.bottom), ...unprojectPoint(frame.right, frame.top)];
}

/** Moves each edge of `bbox` outwards to a grid, so that it does not reveal a secret find that it was drawn around. */
export function extendToGrid([west, south, east, north]) {
  const roundDown = degrees => Math.floor(degrees / GRID_STEP_DEG + GRID_TOLERANCE) * GRID_STEP_DEG;
  return [roundDown(west), roundDown(south), Math.min(-roundDown(-east), MAX_LONGITUDE), -roundDown(-north)];
}

/** The inverse of `getFrameBbox`. */
export function getBboxFrame([west, south, east, north], { center, zoom }) {
  const [centerX, centerY] = pointToTileFraction(...center, zoom);
  const [minX, minY] = pointToTileFraction(west, north, zoom);
  const [maxX, maxY] = pointToTileFraction(east, south, zoom);
  return {
    left: (minX - centerX) * TILE_SIZE,
    top: (minY - centerY) * TILE_SIZE,
    right: (maxX - centerX) * TILE_SIZE,
    bottom: (maxY - centerY) * TILE_SIZE
  };
}
