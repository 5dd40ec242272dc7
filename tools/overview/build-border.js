import { buffer, lineIntersect, truncate } from '@turf/turf';
import { getLargestPolygon, simplifyGeometry } from '../geodata/geometry-operations';

/** Exceeds the simplification tolerance plus the rounding error, so the result contains no foreign ground. */
export const BORDER_INSET_KM = 0.3;

const BORDER_TOLERANCE_KM = 0.15;

/** Returns a simplified polygon that lies strictly inside `country`. */
export function buildBorder(country) {
  const insetCountry = getLargestPolygon(buffer(country, -BORDER_INSET_KM));
  const border = truncate(simplifyGeometry(insetCountry, BORDER_TOLERANCE_KM), { precision: 3 });
  const crossingCount = lineIntersect(border, country).features.length;
  if (crossingCount > 0) {
    throw new Error(`The simplified border crosses the source border at ${crossingCount} points`);
  }
  return border;
}
