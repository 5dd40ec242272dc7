import { magvar } from 'magvar';

const ALTITUDE_KM = 0;

/** Returns the angle from true to magnetic north in degrees, east positive, by the World Magnetic Model. */
export function computeDeclination({ lat, lon }, timeMs) {
  return magvar(lat, lon, ALTITUDE_KM, new Date(timeMs));
}
