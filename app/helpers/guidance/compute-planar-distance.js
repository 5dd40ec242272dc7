/** Returns the distance in metres between two `{ x, y }` points of one local projection. */
export function computePlanarDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
