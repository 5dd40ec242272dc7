import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import border from 'assets/data/overview-border.json';

const BAND_HEIGHT_DEG = 0.05;

const getBandIndex = lat => Math.floor(lat / BAND_HEIGHT_DEG);

const polygonsByBand = new Map();

/** Returns a polygon that equals the border within one latitude band: each run of vertices outside it keeps its ends. */
function reduceBorder(bandIndex) {
  const [ring] = border.geometry.coordinates;
  const sides = ring.map(([, lat]) => Math.sign(getBandIndex(lat) - bandIndex));
  const isNeeded = (side, index) => side === 0 || side !== sides[index - 1] || side !== sides[index + 1];
  return { type: 'Polygon', coordinates: [ring.filter((vertex, index) => isNeeded(sides[index], index))] };
}

/** The bundled border runs about 300 m inside the real one, so no foreign position passes this test. */
export function isInsideBelarus({ lat, lon }) {
  const bandIndex = getBandIndex(lat);
  if (!polygonsByBand.has(bandIndex)) {
    polygonsByBand.set(bandIndex, reduceBorder(bandIndex));
  }
  return booleanPointInPolygon([lon, lat], polygonsByBand.get(bandIndex));
}
