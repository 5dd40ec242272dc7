import {
  area,
  buffer,
  difference,
  featureCollection,
  flatten,
  intersect,
  lengthToDegrees,
  simplify,
  union
} from '@turf/turf';

// Turf's set operations return null for an empty result but reject it as an operand. These accept it.

export function unitePolygons(polygons) {
  const operands = polygons.filter(Boolean);
  return operands.length > 1 ? union(featureCollection(operands)) : (operands[0] ?? null);
}

export function intersectPolygons(first, second) {
  return first && second ? intersect(featureCollection([first, second])) : null;
}

export function subtractPolygon(minuend, subtrahend) {
  return minuend && subtrahend ? difference(featureCollection([minuend, subtrahend])) : minuend;
}

/** No edge moves by more than `toleranceKm`. */
export function simplifyGeometry(feature, toleranceKm) {
  return feature && simplify(feature, { tolerance: lengthToDegrees(toleranceKm), highQuality: true });
}

export function getLargestPolygon(multiPolygon) {
  return flatten(multiPolygon).features.sort((first, second) => area(second) - area(first))[0];
}

/** A negative `radiusKm` erodes. */
export function bufferFeature(feature, radiusKm) {
  return feature && buffer(feature, radiusKm, { steps: 16 });
}
