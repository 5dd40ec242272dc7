import { createLocalProjection } from 'helpers/geo/create-local-projection';
import { computeTrackBounds } from './compute-track-bounds';

/** The side of the square that a thumbnail path fits in. */
export const THUMBNAIL_EXTENT = 100;

const MIN_VERTEX_SPACING = 3;
const MIN_SPAN_M = 50;

/** Returns SVG path data of a track's shape, north up and centred, with one subpath per segment. */
export function createThumbnailPath(points) {
  const [west, south, east, north] = computeTrackBounds(points);
  const { toPoint } = createLocalProjection({ lat: (south + north) / 2, lon: (west + east) / 2 });
  const corner = toPoint({ lat: north, lon: east });
  const scale = THUMBNAIL_EXTENT / Math.max(2 * corner.x, 2 * corner.y, MIN_SPAN_M);
  let path = '';
  let lastVertex = null;
  for (const point of points) {
    const offset = toPoint(point);
    const x = Math.round(THUMBNAIL_EXTENT / 2 + offset.x * scale);
    const y = Math.round(THUMBNAIL_EXTENT / 2 - offset.y * scale);
    const isSegmentStart = point.segment !== lastVertex?.segment;
    if (isSegmentStart || Math.hypot(x - lastVertex.x, y - lastVertex.y) >= MIN_VERTEX_SPACING) {
      // A zero-length line draws a segment without movement as a dot.
      path += `${isSegmentStart ? `M${x} ${y}` : ''}L${x} ${y}`;
      lastVertex = { x, y, segment: point.segment };
    }
  }
  return path;
}
