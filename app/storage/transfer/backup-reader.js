import { DamagedCiphertextError, NewerFormatError } from 'helpers/encryption/errors';
import { createDecryptor } from 'helpers/encryption/hpke';
import { createDamageError, parseBackupValue } from 'helpers/transfer/backup-format';
import { TransferError } from 'helpers/transfer/transfer-error';
import { isEncryptedPath, readAttachmentBytes } from 'storage/attachments/attachment-files';
import { collectConcurrently, collectSerially } from 'storage/collect-results';
import { decodeDocument } from 'storage/documents/document-codec';
import { listTrackPoints } from 'storage/tracks/track-points';
import { readSnapshotRows } from './read-snapshot';

const MEDIA_PATH_PATTERN = /^media\/([\w-]+\.(?:jpg|m4a|enc))$/;

/**
 * Resolves to a reader of the validated records of a staged backup. What is encrypted is left out when `keyPair` is
 * null, or when it was already unreadable on the phone that made the backup; `omissions` counts both.
 */
export async function createBackupReader({ files, snapshot }, { directory, key }, keyPair) {
  const omissions = { omittedSecretCount: 0, unreadableCount: 0 };
  const unusedPaths = new Set((await files.listFiles(directory)).map(file => file.path));
  const vault = keyPair && { isOpen: () => true, decryptRecord: await createDecryptor(keyPair) };
  const context = { files, vault, mediaCache: new Map() };

  async function decryptOrOmit(decrypt) {
    if (!vault) {
      omissions[key ? 'omittedSecretCount' : 'unreadableCount'] += 1;
      return null;
    }
    return decrypt().catch(error => {
      if (!(error instanceof DamagedCiphertextError || error instanceof NewerFormatError)) {
        throw error;
      }
      omissions.unreadableCount += 1;
      return null;
    });
  }

  function readDocument(row) {
    const decodeRow = () => decodeDocument(context, row);
    return (row.isEncrypted ? decryptOrOmit(decodeRow) : decodeRow()).catch(() => {
      throw createDamageError(`${row.kind} ${row.id} cannot be decoded`);
    });
  }

  /** Replaces each stored path by that of a staged file. A file that the phone had lost is not in the backup. */
  function resolveFiles(record) {
    const attachments = record.attachments?.flatMap(attachment => {
      const name = MEDIA_PATH_PATTERN.exec(attachment.filePath)?.[1];
      if (attachment.filePath && !name) {
        throw new TransferError('unsafePath', `a stored path leaves the media directory: ${attachment.filePath}`);
      }
      const filePath = `${directory}/${name}`;
      return unusedPaths.delete(filePath) ? { ...attachment, filePath } : [];
    });
    return attachments ? { ...record, attachments } : record;
  }

  async function readKind({ records, documents }) {
    const secretRecords = await collectConcurrently(documents, async row => {
      const value = await readDocument(row);
      return value && parseBackupValue(row.kind, { ...value, id: row.id, isSecret: true });
    });
    const allRecords = [...records, ...secretRecords];
    if (new Set(allRecords.map(record => record.id)).size < allRecords.length) {
      throw createDamageError('two records share an id');
    }
    return allRecords.map(resolveFiles);
  }

  return {
    omissions,

    async readRecords() {
      const { find, track, waypoint } = readSnapshotRows(snapshot);
      const finds = await readKind(find);
      const findIds = new Set(finds.map(({ id }) => id));
      const damagedFindIds = vault ? find.documents.map(({ id }) => id).filter(id => !findIds.has(id)) : [];
      return { finds, tracks: await readKind(track), waypoints: await readKind(waypoint), damagedFindIds };
    },

    /** Resolves to `track` with its `points`, or to null when they are left out. */
    async loadPoints(track) {
      const row = snapshot.queryRow("SELECT * FROM documents WHERE kind = 'track-points' AND id = ?", [track.id]);
      const points = row ? (await readDocument(row))?.points : listTrackPoints(snapshot, track.id);
      return points ? { ...track, points: parseBackupValue('track-points', points) } : null;
    },

    /** Authenticates each encrypted staged file of `record`, and gives it a `readBytes` that decrypts it. */
    async loadAttachments(record) {
      const attachments = await collectSerially(record.attachments, async attachment => {
        if (!attachment.filePath?.startsWith(directory) || !isEncryptedPath(attachment.filePath)) {
          return attachment;
        }
        const readBytes = () => readAttachmentBytes(context, record.id, attachment);
        return (await decryptOrOmit(readBytes)) && { ...attachment, readBytes };
      });
      return { ...record, attachments };
    }
  };
}
