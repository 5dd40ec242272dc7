import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import border from 'assets/data/overview-border.json';

/** The bundled border runs about 300 m inside the real one, so no foreign position passes this test. */
export function isInsideBelarus({ lat, lon }) {
  return booleanPointInPolygon([lon, lat], border);
}
