/** At the equator and zoom 0, with 512 pt tiles. */
const EQUATOR_METRES_PER_POINT = 78271.5;

const MAX_SCALE_WIDTH = 125;

export function computeMetresPerPoint(lat, zoom) {
  return (EQUATOR_METRES_PER_POINT * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;
}

/** Returns the longest round `distanceM` (1, 2 or 5 times a power of ten) that fits the scale bar, and its `width`. */
export function getMapScale({ center: [, lat], zoom }) {
  const metresPerPoint = computeMetresPerPoint(lat, zoom);
  const maxDistanceM = MAX_SCALE_WIDTH * metresPerPoint;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = powerOfTen * ([5, 2].find(factor => factor * powerOfTen <= maxDistanceM) ?? 1);
  return { distanceM, width: Math.round(distanceM / metresPerPoint) };
}
