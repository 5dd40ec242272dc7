import { createForestFeatures } from './forest-features';
import { isNearExtent, splitLine } from './geometry';
import { createFieldFeatures, createVillageFeatures } from './village-features';
import { createWaterFeatures } from './water-features';

/** A larger tile, of zoom 11 or less, has only roads, rivers and villages; one of zoom 7 or less has no features. */
const MAX_DETAILED_TILE_SIZE_M = 6000;
const MAX_TILE_SIZE_M = 100000;

function clipFeature(feature, extent) {
  if (feature.points) {
    return splitLine(feature, point => isNearExtent(point, extent, 90 + extent.size / 50));
  }
  const isVisible = feature.point ? isNearExtent(feature.point, extent, 0) : isNearExtent(feature.axis[0], extent, 500);
  return isVisible ? [feature] : [];
}

/**
 * Returns the features that both styles draw in `extent`. Each has a Shortbread `layer` and `kind`, and is a label at
 * `point`, a line through `points`, or a rectangle `widthM` wide around the segment `axis`. `tone` is in 0..1.
 */
export function listFeatures(extent) {
  if (extent.size > MAX_TILE_SIZE_M) {
    return [];
  }
  const hasDetails = extent.size < MAX_DETAILED_TILE_SIZE_M;
  return [
    ...(hasDetails ? [...createFieldFeatures(extent), ...createForestFeatures(extent)] : []),
    ...createWaterFeatures(extent, hasDetails),
    ...createVillageFeatures(extent, hasDetails)
  ].flatMap(feature => clipFeature(feature, extent));
}
