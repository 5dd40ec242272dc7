import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { computePlanarDistance } from './compute-planar-distance';
import { createRoute } from './create-route';
import { createShortestPathTree, JOIN_DISTANCE_M } from './shortest-path-tree';

/**
 * Reverses `points` and subdivides long edges, so that two passes that cross always have vertices that join.
 * A link (a pause or a signal gap) stays whole, because its straight line is not known to be walkable.
 */
function createVertices(points, projection) {
  const vertices = [];
  const addVertex = (x, y, isAfterLink) => vertices.push({ id: vertices.length, x, y, isAfterLink });
  let from = projection.toPoint(points[points.length - 1]);
  addVertex(from.x, from.y, false);
  for (let index = points.length - 2; index >= 0; index -= 1) {
    const laterPoint = points[index + 1];
    const isLink = Boolean(laterPoint.isAfterGap) || laterPoint.segment !== points[index].segment;
    const to = projection.toPoint(points[index]);
    const stepCount = isLink ? 1 : Math.ceil(computePlanarDistance(from, to) / JOIN_DISTANCE_M);
    for (let step = 1; step <= stepCount; step += 1) {
      addVertex(from.x + ((to.x - from.x) * step) / stepCount, from.y + ((to.y - from.y) * step) / stepCount, isLink);
    }
    from = to;
  }
  // A route needs one edge.
  if (vertices.length === 1) {
    addVertex(from.x, from.y, false);
  }
  return vertices;
}

/**
 * Precomputes all that guidance needs from a track. The projection's origin is the start, and a vertex's `id` is its
 * index in `fullRoute`.
 * @param points One or more `{ lat, lon, segment, isAfterGap }` in recording order.
 */
export function createReturnPlan(points) {
  const start = { lat: points[0].lat, lon: points[0].lon };
  const projection = createLocalProjection(start);
  const vertices = createVertices(points, projection);
  return { start, projection, fullRoute: createRoute(vertices), tree: createShortestPathTree(vertices) };
}
