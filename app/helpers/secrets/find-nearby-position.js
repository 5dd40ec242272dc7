import { SECRET_FIND_RADIUS_M } from 'config/constants';
import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { isWithinBounds } from 'helpers/geo/is-within-bounds';
import { clamp } from 'helpers/numbers/clamp';
import { computeTrackBounds } from 'helpers/tracks/compute-track-bounds';

/** Returns `[west, south, east, north]` around everything within `SECRET_FIND_RADIUS_M` of one or more `points`. */
export function computeSecretBounds(points) {
  const [west, south, east, north] = computeTrackBounds(points);
  const origin = { lat: Math.max(-south, north), lon: 0 };
  const corner = createLocalProjection(origin).toPosition({ x: SECRET_FIND_RADIUS_M, y: SECRET_FIND_RADIUS_M });
  const latMarginDeg = corner.lat - origin.lat;
  return [west - corner.lon, south - latMarginDeg, east + corner.lon, north + latMarginDeg];
}

function passesPosition(points, position) {
  const { toPoint } = createLocalProjection(position);
  return points.some((point, index) => {
    const to = toPoint(point);
    const from = index > 0 && points[index - 1].segment === point.segment ? toPoint(points[index - 1]) : to;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const fraction = clamp(-(from.x * dx + from.y * dy) / (dx * dx + dy * dy) || 0, 0, 1);
    return Math.hypot(from.x + fraction * dx, from.y + fraction * dy) <= SECRET_FIND_RADIUS_M;
  });
}

/** Returns the first of `positions` within `SECRET_FIND_RADIUS_M` of the line through `points`, or undefined. */
export function findNearbyPosition(points, positions) {
  if (points.length === 0 || positions.length === 0) {
    return undefined;
  }
  const bounds = computeSecretBounds(points);
  return positions.find(position => isWithinBounds(position, bounds) && passesPosition(points, position));
}
