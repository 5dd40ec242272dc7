import { bufferFeature, intersectPolygons, simplifyGeometry } from '../geodata/geometry-operations';
import { BORDER_INSET_KM } from '../overview/build-border';

/** Returns a polygon slightly larger than Belarus, given the bundled `border`, which is slightly smaller. */
export function buildCoverage(border) {
  return simplifyGeometry(bufferFeature(border, 2 * BORDER_INSET_KM), BORDER_INSET_KM / 2);
}

/**
 * Clips `contours` to `coverage`. The inputs list no foreign settlement, so a level abroad could understate the
 * contamination there. 'prohibited' cannot, and keeps its full extent.
 */
export function clipContours({ prohibited, ...lowerContours }, coverage) {
  const entries = Object.entries(lowerContours).map(([level, contour]) => [
    level,
    intersectPolygons(contour, coverage)
  ]);
  return { ...Object.fromEntries(entries), prohibited };
}
