import { PIN_HEAD_OFFSET } from 'config/map';
import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { computeMetresPerPoint } from './map-scale';

/** In points: half a touch target. */
const TOUCH_RADIUS = 24;

/** In points. An item this little farther from the touch than the nearest may lie under it. */
const OVERLAP_DISTANCE = 8;

/** Returns the `{ markers, waypoints }` under a touch at `position`. A marker is touched at its pin's tip or head. */
export function findPressedItems(position, { markers, waypoints, viewport: { zoom, bearing = 0 } }) {
  const { toPoint } = createLocalProjection(position);
  const metresPerPoint = computeMetresPerPoint(position.lat, zoom);
  const bearingRad = (bearing * Math.PI) / 180;

  function measureDistance(item, upwardOffset) {
    const { x, y } = toPoint(item);
    return Math.hypot(
      x / metresPerPoint + upwardOffset * Math.sin(bearingRad),
      y / metresPerPoint + upwardOffset * Math.cos(bearingRad)
    );
  }

  const markerDistances = markers.map(marker =>
    Math.min(measureDistance(marker, 0), measureDistance(marker, PIN_HEAD_OFFSET))
  );
  const waypointDistances = waypoints.map(waypoint => measureDistance(waypoint, 0));
  const radius = Math.max(TOUCH_RADIUS, Math.min(...markerDistances, ...waypointDistances) + OVERLAP_DISTANCE);
  return {
    markers: markers.filter((_, index) => markerDistances[index] <= radius),
    waypoints: waypoints.filter((_, index) => waypointDistances[index] <= radius)
  };
}
