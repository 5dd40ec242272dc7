import { pointToTileFraction } from '@mapbox/tilebelt';
import { WALK_START } from '../../simulation/built-in-walk';

// The sample forest is a function of `{ x, y }`: Web Mercator metres at 54° N, east and south of `WALK_START`.

const WORLD_SIZE_M = 23555000;
const [ORIGIN_X, ORIGIN_Y] = pointToTileFraction(WALK_START.lon, WALK_START.lat, 0);

/** Forest compartments and fields follow one grid, turned by this angle. */
const GRID_ANGLE_RAD = 0.3;

/** Returns the square `{ left, top, size }` of a tile. */
export function getTileExtent({ z, x, y }) {
  const size = WORLD_SIZE_M / 2 ** z;
  return { left: x * size - ORIGIN_X * WORLD_SIZE_M, top: y * size - ORIGIN_Y * WORLD_SIZE_M, size };
}

export function isNearExtent({ x, y }, { left, top, size }, margin) {
  return x > left - margin && x < left + size + margin && y > top - margin && y < top + size + margin;
}

export function rotatePoint({ x, y }, angleRad = GRID_ANGLE_RAD) {
  return { x: x * Math.cos(angleRad) - y * Math.sin(angleRad), y: x * Math.sin(angleRad) + y * Math.cos(angleRad) };
}

/** Returns the flattened results of `createFeatures(column, row)` for each grid cell within `margin` of `extent`. */
export function mapCells({ left, top, size }, { cellSize, margin }, createFeatures) {
  const features = [];
  for (let row = Math.floor((top - margin) / cellSize); row * cellSize < top + size + margin; row += 1) {
    for (let column = Math.floor((left - margin) / cellSize); column * cellSize < left + size + margin; column += 1) {
      features.push(createFeatures(column, row));
    }
  }
  return features.flat();
}

/** Like `mapCells` on the turned grid, whose points `rotatePoint` converts. */
export function mapRotatedCells({ left, top, size }, cellSize, createFeatures) {
  const center = rotatePoint({ x: left + size / 2, y: top + size / 2 }, -GRID_ANGLE_RAD);
  return mapCells({ left: center.x, top: center.y, size: 0 }, { cellSize, margin: size * 0.7 }, createFeatures);
}

/** Returns `getPoint(fraction)` at `stepCount + 1` even fractions of 0..1. */
export function sampleCurve(stepCount, getPoint) {
  return Array.from({ length: stepCount + 1 }, (_, index) => getPoint(index / stepCount));
}

/** Returns one copy of `line` for each run of its points that satisfy `isKept`. */
export function splitLine(line, isKept) {
  const runs = [[]];
  line.points.forEach(point => (isKept(point) ? runs.at(-1).push(point) : runs.push([])));
  return runs.filter(points => points.length > 1).map(points => ({ ...line, points }));
}
