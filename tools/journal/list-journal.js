import { createHash } from 'node:crypto';
import { DamagedCiphertextError, NewerFormatError } from 'helpers/encryption/errors';
import { collectSerially } from 'storage/collect-serially';
import { readFind } from 'storage/finds/find-repository';
import { listFinishedTracks } from 'storage/tracks/track-repository';
import { queryWaypoints } from 'storage/waypoints';

/** Resolves to the records that the app would show. What it could not show is reported on standard error. */
export async function listJournal({ database, journal }) {
  async function hashAttachment(ownerId, attachment) {
    try {
      const bytes = await journal.readAttachment(ownerId, attachment);
      return createHash('sha256').update(bytes).digest('hex');
    } catch (error) {
      if (!(error.code === 'ENOENT' || error instanceof DamagedCiphertextError || error instanceof NewerFormatError)) {
        throw error;
      }
      console.error(`${attachment.kind} ${attachment.id} is unreadable: ${error.message}`);
      return null;
    }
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
      pointCount: (await journal.readTrackPoints(id)).length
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
