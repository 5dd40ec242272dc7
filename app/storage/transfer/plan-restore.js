import { ignoreDamagedCiphertext } from 'helpers/encryption/errors';
import { readAttachments } from 'storage/attachments/attachment-repository';
import { MEDIA_DIRECTORY } from 'storage/attachments/media-store';
import { collectSerially } from 'storage/collect-results';
import { hasDocument } from 'storage/documents/document-repository';
import { readFind } from 'storage/finds/find-repository';
import { VaultClosedError } from 'storage/secrets/vault';
import { createBackupReader } from './backup-reader';
import { runWithSnapshot } from './read-snapshot';

/** Each tests whether a record of the backup replaces the `stored` row with its id. */
const REPLACEMENT_RULES = {
  find: (find, stored) =>
    find.updatedAt === stored.updatedAt ? find.isSecret && !stored.isSecret : find.updatedAt > stored.updatedAt,
  track: (track, stored) => stored.state === 'finished' && track.updatedAt > stored.updatedAt,
  // Dismissal is the only change that a waypoint has.
  waypoint: (waypoint, stored) => waypoint.dismissed > stored.dismissed
};

/** `mediaFiles` are the journal's. */
function createAttachmentMerger(database, mediaFiles) {
  const mediaPaths = new Set(mediaFiles.map(file => file.path));
  const rows = database.execute(
    'SELECT id, filePath FROM visible_photos UNION ALL SELECT id, filePath FROM visible_voice_notes'
  );
  const usedIds = new Set(rows.map(row => row.id));
  const lostIds = new Set(rows.filter(row => !mediaPaths.has(row.filePath)).map(row => row.id));
  const isLost = ({ id }) => lostIds.has(id);

  function assignUnusedId(attachment) {
    const id = usedIds.has(attachment.id) ? crypto.randomUUID() : attachment.id;
    usedIds.add(id);
    return { ...attachment, id };
  }

  return {
    /** Tests whether the journal has the row of an attachment without its file. */
    isLost,

    /** A stored attachment stays, because it may have been added on this phone. */
    mergeAttachments(storedAttachments, backupAttachments) {
      const findCopy = (attachment, attachments) => attachments.find(({ id }) => id === attachment.id);
      return [
        ...storedAttachments.map(stored => (isLost(stored) && findCopy(stored, backupAttachments)) || stored),
        ...backupAttachments.filter(attachment => !findCopy(attachment, storedAttachments)).map(assignUnusedId)
      ];
    }
  };
}

/** Resolves to the journal's unreadable records, and to its tracks with damaged points, which an unlock does not read. */
async function listUnreadableRecords(journal) {
  const tracks = await collectSerially(journal.database.execute('SELECT id FROM secret_tracks'), async ({ id }) => {
    const points = await journal.readTrackPoints(id).catch(ignoreDamagedCiphertext);
    return points ? null : { kind: 'track', id, isDamaged: true };
  });
  return [...journal.listUnreadableRecords(), ...tracks];
}

/** Returns the changes after which the journal holds the newer version of each of `backupRecords`. */
function mergeRecords(journal, backupRecords, { mediaFiles, unreadableRecords }) {
  const { database } = journal;
  if (journal.isLocked()) {
    throw new VaultClosedError('a backup cannot be compared with the secret records while locked');
  }
  const { isLost, mergeAttachments } = createAttachmentMerger(database, mediaFiles);

  function mergeKind(kind, restoredTrackIds) {
    const storedById = new Map(database.execute(`SELECT * FROM visible_${kind}s`).map(row => [row.id, row]));

    /** Returns null when nothing needs to be written. */
    function selectVersion(record, stored) {
      const unreadable = unreadableRecords.find(entry => entry.kind === kind && entry.id === record.id);
      if (unreadable) {
        return unreadable.isDamaged ? { ...record, isSecret: true } : null;
      }
      if (!stored || REPLACEMENT_RULES[kind](record, stored)) {
        return record;
      }
      // The link was lost when its track was deleted, or left out for want of the recovery code.
      const isRelinked = stored.trackId === null && restoredTrackIds.has(record.trackId);
      if (!isRelinked && !record.attachments?.some(isLost)) {
        return null;
      }
      const storedFields = Object.fromEntries(Object.keys(record).map(name => [name, stored[name]]));
      return { ...storedFields, isSecret: Boolean(stored.isSecret), ...(isRelinked && { trackId: record.trackId }) };
    }

    return backupRecords[`${kind}s`].flatMap(record => {
      const stored = storedById.get(record.id);
      const version = selectVersion(record, stored);
      if (!version || !record.attachments) {
        return version ?? [];
      }
      const storedAttachments = stored ? readAttachments(database, `${kind}Id`, record.id) : [];
      return { ...version, attachments: mergeAttachments(storedAttachments, record.attachments) };
    });
  }

  const tracks = mergeKind('track');
  const trackIds = new Set(tracks.map(track => track.id));
  return {
    tracks,
    finds: mergeKind('find', trackIds),
    waypoints: mergeKind('waypoint', trackIds),
    damagedFindIds: backupRecords.damagedFindIds.filter(
      id => !readFind(database, id) && !hasDocument(database, 'find', id)
    )
  };
}

/**
 * Resolves to `{ records, omissions }`: the argument of `journal.saveRecords` that merges `backup` into the
 * journal, and the counts of what it leaves out. Writes nothing.
 * @param {import('./stage-backup').StagedBackup} backup
 * @param {?{ publicKey: Uint8Array, privateKey: Uint8Array }} keyPair The backup's; null omits its encrypted records.
 */
export function planRestore({ journal, platform, waitForUnlock }, backup, keyPair) {
  return runWithSnapshot(platform, backup.directory, async snapshot => {
    const reader = await createBackupReader({ files: platform.files, snapshot }, backup, keyPair);
    const backupRecords = await reader.readRecords();
    // Decrypting a large backup may outlast an unlock.
    await waitForUnlock();
    const mediaFiles = await platform.files.listFiles(MEDIA_DIRECTORY);
    const unreadableRecords = await listUnreadableRecords(journal);
    const changes = mergeRecords(journal, backupRecords, { mediaFiles, unreadableRecords });
    const records = {
      ...changes,
      finds: await collectSerially(changes.finds, reader.loadAttachments),
      tracks: await collectSerially(changes.tracks, reader.loadPoints),
      waypoints: await collectSerially(changes.waypoints, reader.loadAttachments)
    };
    return { records, omissions: reader.omissions };
  });
}
