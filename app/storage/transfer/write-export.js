import { findNearbyPosition } from 'helpers/secrets/find-nearby-position';
import { formatGpxTrack, formatGpxWaypoint, GPX_FOOTER, GPX_HEADER } from 'helpers/transfer/format-gpx';
import { assertNotCancelled } from 'helpers/transfer/transfer-error';

/** Returns the visible `{ finds, tracks }` of the track `trackId`, or all of them, oldest first. */
export function listExportRecords(database, trackId) {
  const queryRows = (source, column, order) =>
    trackId
      ? database.execute(`SELECT * FROM ${source} WHERE ${column} = ? ORDER BY ${order}`, [trackId])
      : database.execute(`SELECT * FROM ${source} ORDER BY ${order}`);
  return {
    finds: queryRows('visible_finds', 'trackId', 'foundAt'),
    tracks: queryRows('visible_tracks', 'id', 'startedAt').filter(track => track.state === 'finished')
  };
}

/**
 * Writes those records to `path` as GPX 1.1, one track in memory at a time.
 * Resolves to `{ findCount, trackCount, omittedSecretCount }`.
 */
export async function writeExport({ journal, files }, path, options) {
  const { trackId, areSecretsIncluded, getName, onProgress, signal } = options;
  const { finds, tracks } = listExportRecords(journal.database, trackId);
  // With protection off no track is marked as secret, but one that passes a secret find reveals it all the same.
  const secretPositions = journal.database.execute('SELECT lat, lon FROM visible_finds WHERE isSecret');
  const encoder = new TextEncoder();

  const includedFinds = finds.filter(find => areSecretsIncluded || !find.isSecret);
  const waypoints = includedFinds.map(find => formatGpxWaypoint(find, getName(find)));
  await files.writeFile(path, encoder.encode(GPX_HEADER + waypoints.join('')));
  let trackCount = 0;
  for (const [index, track] of tracks.entries()) {
    assertNotCancelled(signal);
    const points = areSecretsIncluded || !track.isSecret ? await journal.readTrackPoints(track.id) : null;
    if (points && (areSecretsIncluded || !findNearbyPosition(points, secretPositions))) {
      await files.appendFile(path, encoder.encode(formatGpxTrack(track, points)));
      trackCount += 1;
    }
    onProgress?.((index + 1) / tracks.length);
  }
  await files.appendFile(path, encoder.encode(GPX_FOOTER));
  const findCount = includedFinds.length;
  return { findCount, trackCount, omittedSecretCount: finds.length + tracks.length - findCount - trackCount };
}
