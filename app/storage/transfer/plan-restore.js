import { readFind } from 'storage/finds/find-repository';
import { VaultClosedError } from 'storage/secrets/vault';
import { readActiveTrack, readFinishedTrack } from 'storage/tracks/track-repository';
import { readWaypoint } from 'storage/waypoints';
import { collectSerially, createBackupReader } from './backup-reader';
import { runWithSnapshot } from './read-snapshot';

const MERGE_RULES = {
  find: {
    readStored: readFind,
    isNewer: (find, stored) =>
      find.updatedAt === stored.updatedAt ? find.isSecret && !stored.isSecret : find.updatedAt > stored.updatedAt
  },
  track: { readStored: readFinishedTrack, isNewer: (track, stored) => track.updatedAt > stored.updatedAt },
  // Dismissal is the only change that a waypoint has.
  waypoint: { readStored: readWaypoint, isNewer: (waypoint, stored) => waypoint.dismissed > stored.dismissed }
};

/** Returns the records to write so that the journal holds the newer version of each of `backupRecords`. */
function mergeRecords(journal, backupRecords) {
  const { database } = journal;
  if (journal.isLocked()) {
    throw new VaultClosedError('a backup cannot be compared with the secret records while locked');
  }
  const attachmentIds = new Set(
    database.execute('SELECT id FROM visible_photos UNION ALL SELECT id FROM visible_voice_notes').map(row => row.id)
  );

  /** A stored attachment stays, because it may have been added on this phone. An id in use elsewhere is replaced. */
  function mergeAttachments(storedAttachments, backupAttachments) {
    const newAttachments = backupAttachments
      .filter(attachment => !storedAttachments.some(({ id }) => id === attachment.id))
      .map(attachment => {
        const id = attachmentIds.has(attachment.id) ? crypto.randomUUID() : attachment.id;
        attachmentIds.add(id);
        return { ...attachment, id };
      });
    return [...storedAttachments, ...newAttachments];
  }

  function mergeKind(kind, records, restoredTrackIds) {
    const { readStored, isNewer } = MERGE_RULES[kind];
    return records.flatMap(record => {
      const stored = readStored(database, record.id);
      const unreadable = journal.listUnreadableRecords().find(entry => entry.kind === kind && entry.id === record.id);
      if (unreadable && !unreadable.isDamaged) {
        return [];
      }
      if (stored && !isNewer(record, stored)) {
        // The link was lost when its track was deleted, or left out for want of the recovery code.
        const isRelinked = stored.trackId === null && restoredTrackIds?.has(record.trackId);
        return isRelinked ? { ...stored, trackId: record.trackId } : [];
      }
      return {
        ...record,
        ...(unreadable && { isSecret: true }),
        ...(record.attachments && { attachments: mergeAttachments(stored?.attachments ?? [], record.attachments) })
      };
    });
  }

  const activeTrackId = readActiveTrack(database)?.id;
  const finishedTracks = backupRecords.tracks.filter(track => track.id !== activeTrackId);
  const tracks = mergeKind('track', finishedTracks);
  const trackIds = new Set(tracks.map(track => track.id));
  return {
    tracks,
    finds: mergeKind('find', backupRecords.finds, trackIds),
    waypoints: mergeKind('waypoint', backupRecords.waypoints, trackIds)
  };
}

/**
 * Resolves to `{ records, omissions }`: the argument of `journal.saveRecords` that merges `backup` into the unlocked
 * journal, and the counts of what it leaves out. Writes nothing.
 * @param {import('./stage-backup').StagedBackup} backup
 * @param {?{ publicKey: Uint8Array, privateKey: Uint8Array }} keyPair The backup's; null omits its encrypted records.
 */
export function planRestore({ journal, platform }, backup, keyPair) {
  return runWithSnapshot(platform, backup.directory, async snapshot => {
    const reader = await createBackupReader({ files: platform.files, snapshot }, backup, keyPair);
    const { finds, tracks, waypoints } = mergeRecords(journal, await reader.readRecords());
    const records = {
      finds: await collectSerially(finds, reader.loadAttachments),
      tracks: await collectSerially(tracks, reader.loadPoints),
      waypoints: await collectSerially(waypoints, reader.loadAttachments)
    };
    return { records, omissions: reader.omissions };
  });
}
