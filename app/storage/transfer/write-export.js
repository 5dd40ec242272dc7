import { computeSecretBounds, findNearbyPosition } from 'helpers/secrets/find-nearby-position';
import { isWithinBounds } from 'helpers/geo/is-within-bounds';
import { formatGpxTrack, formatGpxWaypoint, GPX_FOOTER, GPX_HEADER } from 'helpers/transfer/format-gpx';
import { assertNotCancelled } from 'helpers/transfer/transfer-error';
import { listTrackPoints } from 'storage/tracks/track-points';

/** Returns the visible `{ finds, tracks }` of the track `trackId`, or all of them, oldest first. */
export function listExportRecords(journal, trackId) {
  const { database } = journal;
  const queryRows = (source, column, order) =>
    trackId
      ? database.execute(`SELECT * FROM ${source} WHERE ${column} = ? ORDER BY ${order}`, [trackId])
      : database.execute(`SELECT * FROM ${source} ORDER BY ${order}`);
  // With protection off no track is marked as secret, but one that passes a secret find reveals it all the same.
  const positions = journal.isProtected() ? [] : database.execute('SELECT lat, lon FROM visible_finds WHERE isSecret');

  function passesSecretFind({ id, west, south, east, north }) {
    const bounds = computeSecretBounds([
      { lat: south, lon: west },
      { lat: north, lon: east }
    ]);
    const candidates = positions.filter(position => isWithinBounds(position, bounds));
    return candidates.length > 0 && Boolean(findNearbyPosition(listTrackPoints(database, id), candidates));
  }

  return {
    finds: queryRows('visible_finds', 'trackId', 'foundAt'),
    tracks: queryRows('visible_tracks', 'id', 'startedAt')
      .filter(track => track.state === 'finished')
      .map(track => ({ ...track, isSecret: track.isSecret || passesSecretFind(track) }))
  };
}

/** Returns the `finds` and `tracks` that an export holds, with their `counts`. */
export function filterExportRecords(records, areSecretsIncluded) {
  const [finds, tracks] = [records.finds, records.tracks].map(rows =>
    rows.filter(row => areSecretsIncluded || !row.isSecret)
  );
  const omittedSecretCount = records.finds.length + records.tracks.length - finds.length - tracks.length;
  return { finds, tracks, counts: { findCount: finds.length, trackCount: tracks.length, omittedSecretCount } };
}

/** Writes GPX 1.1 to `path`, with one track in memory at a time. Resolves to its counts. */
export async function writeExport({ journal, files }, path, options) {
  const { trackId, areSecretsIncluded, getName, onProgress, signal } = options;
  const { finds, tracks, counts } = filterExportRecords(listExportRecords(journal, trackId), areSecretsIncluded);
  const encoder = new TextEncoder();
  const waypoints = finds.map(find => formatGpxWaypoint(find, getName(find)));
  await files.writeFile(path, encoder.encode(GPX_HEADER + waypoints.join('')));
  for (const [index, track] of tracks.entries()) {
    await files.appendFile(path, encoder.encode(formatGpxTrack(track, await journal.readTrackPoints(track.id))));
    assertNotCancelled(signal);
    onProgress?.((index + 1) / tracks.length);
  }
  await files.appendFile(path, encoder.encode(GPX_FOOTER));
  return counts;
}
