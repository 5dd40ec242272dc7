import { formatCoordinates } from 'helpers/geo/format-coordinates';
import { encodeOsmCode } from 'helpers/geo/short-codes';

/**
 * Returns the message for `position`. `accuracyM` and the line `note` are optional. The link shows a pin, and has no
 * `&`, `+`, `%` or comma, at which composers and link detectors cut it.
 */
export function createSmsBody({ lat, lon, accuracyM }, note) {
  const accuracyText = accuracyM > 0 ? ` (±${Math.max(1, Math.round(accuracyM))} m)` : '';
  const mapLink = `https://osm.org/go/${encodeOsmCode({ lat, lon })}?m`;
  return [`Lat, Lon: ${formatCoordinates({ lat, lon })}${accuracyText}`, note, mapLink].filter(Boolean).join('\n');
}
