import { earthRadius } from '@turf/helpers';

const METRES_PER_DEGREE = (earthRadius * Math.PI) / 180;

/** Returns conversions between `{ lat, lon }` and `{ x, y }` metres east and north of `origin`, for one walk's extent. */
export function createLocalProjection(origin) {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    toPoint: ({ lat, lon }) => ({
      x: (lon - origin.lon) * metresPerLonDegree,
      y: (lat - origin.lat) * METRES_PER_DEGREE
    }),
    toPosition: ({ x, y }) => ({ lat: origin.lat + y / METRES_PER_DEGREE, lon: origin.lon + x / metresPerLonDegree })
  };
}
