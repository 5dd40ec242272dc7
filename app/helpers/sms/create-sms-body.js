import { formatCoordinates } from 'helpers/geo/format-coordinates';

const MAP_LINK_ZOOM = 16;

/**
 * Returns the message for `position`, the same in every language. `accuracyM` is optional. The link has no `&`, `?` or
 * comma, at which composers and link detectors cut it.
 */
export function createSmsBody({ lat, lon, accuracyM }) {
  const accuracyText = accuracyM > 0 ? ` (±${Math.max(1, Math.round(accuracyM))} m)` : '';
  const mapLink = `https://www.openstreetmap.org/#map=${MAP_LINK_ZOOM}/${lat.toFixed(5)}/${lon.toFixed(5)}`;
  return `Lat, Lon: ${formatCoordinates({ lat, lon })}${accuracyText}\n${mapLink}`;
}
