import { findEdgeIndex } from './create-route';

// A match is `{ edgeIndex, alongM, offsetM, x, y }`: a point of the route, and its distance from the position.

/** Bounds the work of one search, however many passes lie around the position. */
const MAX_CANDIDATE_COUNT = 128;

/** Two recordings of one path can lie this far apart, so a pass that is nearer by less is no better a match. */
const PASS_TOLERANCE_M = 15;

const TIE_TOLERANCE_M = 1;

function projectOntoEdge({ vertices, alongM }, edgeIndex, point, fromM, toM) {
  const from = vertices[edgeIndex];
  const to = vertices[edgeIndex + 1];
  const startM = alongM[edgeIndex];
  const lengthM = alongM[edgeIndex + 1] - startM;
  const unitX = lengthM && (to.x - from.x) / lengthM;
  const unitY = lengthM && (to.y - from.y) / lengthM;
  const projectedM = (point.x - from.x) * unitX + (point.y - from.y) * unitY;
  const distanceM = Math.min(Math.max(projectedM, 0, fromM - startM), lengthM, toM - startM);
  const x = from.x + unitX * distanceM;
  const y = from.y + unitY * distanceM;
  return { edgeIndex, alongM: startM + distanceM, offsetM: Math.hypot(point.x - x, point.y - y), x, y };
}

/** Returns the last local minimum of `offsetM` within `toleranceM` of the smallest. `matches` are in route order. */
function pickLastPass(matches, toleranceM) {
  const maxOffsetM = Math.min(...matches.map(match => match.offsetM)) + toleranceM;
  let index = matches.findLastIndex(match => match.offsetM <= maxOffsetM);
  while (
    matches[index - 1]?.edgeIndex === matches[index].edgeIndex - 1 &&
    matches[index - 1].offsetM < matches[index].offsetM
  ) {
    index -= 1;
  }
  return matches[index];
}

/** Matches `point` to the part of `route` between `fromM` and `toM`. */
export function matchWithinRange(route, point, fromM, toM) {
  const matches = [];
  const lastEdgeIndex = findEdgeIndex(route, toM);
  for (let edgeIndex = findEdgeIndex(route, fromM); edgeIndex <= lastEdgeIndex; edgeIndex += 1) {
    matches.push(projectOntoEdge(route, edgeIndex, point, fromM, toM));
  }
  return pickLastPass(matches, TIE_TOLERANCE_M);
}

/** Matches `point` to all of `route` after `fromM`. Of passes that are about as near, the one nearest the end wins. */
export function matchRemainingRoute(route, point, fromM) {
  const firstEdgeIndex = findEdgeIndex(route, fromM);
  const listMatches = (maxCount, maxDistanceM) =>
    route.spatialIndex
      .neighbors(point.x, point.y, maxCount, maxDistanceM, edgeIndex => edgeIndex >= firstEdgeIndex)
      .sort((first, second) => first - second)
      .map(edgeIndex => projectOntoEdge(route, edgeIndex, point, fromM, Infinity));
  // The index ranks bounding boxes, so its first edge gives only an upper bound of the nearest offset.
  const [{ offsetM: maxNearestOffsetM }] = listMatches(1, Infinity);
  return pickLastPass(listMatches(MAX_CANDIDATE_COUNT, maxNearestOffsetM + PASS_TOLERANCE_M), PASS_TOLERANCE_M);
}
