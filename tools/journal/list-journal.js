import { createHash } from 'node:crypto';
import { DamagedCiphertextError, NewerFormatError } from 'helpers/encryption/errors';
import { collectSerially } from 'storage/collect-results';
import { readFind } from 'storage/finds/find-repository';
import { listFinishedTracks } from 'storage/tracks/track-repository';
import { queryWaypoints } from 'storage/waypoints';

/** Resolves to null, with a line on standard error, when `read` rejects because its data is missing or unreadable. */
function skipUnreadable(name, read) {
  return read.catch(error => {
    if (!(error.code === 'ENOENT' || error instanceof DamagedCiphertextError || error instanceof NewerFormatError)) {
      throw error;
    }
    console.error(`${name} is unreadable: ${error.message}`);
    return null;
  });
}

/** Resolves to the records that the app would show. What it could not show is reported on standard error. */
export async function listJournal({ database, journal }) {
  async function hashAttachment(ownerId, attachment) {
    const bytes = await skipUnreadable(
      `${attachment.kind} ${attachment.id}`,
      journal.readAttachment(ownerId, attachment)
    );
    return bytes && createHash('sha256').update(bytes).digest('hex');
  }

  const hashMedia = ({ id, attachments }) => collectSerially(attachments, attachment => hashAttachment(id, attachment));

  for (const { kind, id, isDamaged } of journal.listUnreadableRecords()) {
    console.error(`secret ${kind} ${id} ${isDamaged ? 'is damaged' : 'is from a newer release'}`);
  }
  return {
    finds: await collectSerially(
      database.execute('SELECT id FROM visible_finds ORDER BY foundAt DESC, id'),
      async row => {
        const find = readFind(database, row.id);
        const { id, speciesId, customSpeciesName, notes, lat, lon, isSecret } = find;
        return { id, speciesId, customSpeciesName, notes, lat, lon, isSecret, mediaSha256: await hashMedia(find) };
      }
    ),
    tracks: await collectSerially(listFinishedTracks(database, { limit: -1 }), async ({ id, name, distanceM }) => ({
      id,
      name,
      distanceM,
      pointCount: (await skipUnreadable(`track ${id}`, journal.readTrackPoints(id)))?.length ?? 0
    })),
    waypoints: await collectSerially(
      queryWaypoints(database, 'visible_waypoints WHERE NOT dismissed ORDER BY createdAt DESC, id'),
      async waypoint => {
        const { id, kind, lat, lon } = waypoint;
        return { id, kind, lat, lon, mediaSha256: await hashMedia(waypoint) };
      }
    )
  };
}
