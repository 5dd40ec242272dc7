import { computeDistance } from 'helpers/geo/compute-distance';
import { createThumbnailPath } from './create-thumbnail-path';

/** A track that ends farther than this from its start is still needed as the way back. */
const RETURN_NEEDED_DISTANCE_M = 100;

/** Returns the columns that are computed once, when a track is finished. */
export function summarizeTrack(points) {
  return points.length === 0
    ? {}
    : {
        thumbnailPath: createThumbnailPath(points),
        isAwaitingReturn: computeDistance(points[0], points.at(-1)) > RETURN_NEEDED_DISTANCE_M
      };
}
