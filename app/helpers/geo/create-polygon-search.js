import bbox from '@turf/bbox';
import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';

function buildIndex(features) {
  const index = new Flatbush(features.length);
  features.forEach(feature => index.add(...bbox(feature)));
  index.finish();
  return index;
}

/**
 * Returns a function from a `{ lat, lon }` position to the properties of each polygon feature that contains it, edges
 * included. The spatial index is built on the first search, so it does not delay the launch.
 */
export function createPolygonSearch(features) {
  let index;
  return ({ lat, lon }) => {
    index ??= buildIndex(features);
    return index
      .search(lon, lat, lon, lat, featureIndex => booleanPointInPolygon([lon, lat], features[featureIndex]))
      .map(featureIndex => features[featureIndex].properties);
  };
}
