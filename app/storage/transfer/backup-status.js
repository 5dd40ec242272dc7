import { encodeBase64 } from 'helpers/encryption/base64';
import { readPublicKey } from 'storage/secrets/protection-repository';

/** Returns the journal's public key as a manifest states it, or null while protection is off. */
export function readEncodedPublicKey(database) {
  const publicKey = readPublicKey(database);
  return publicKey && encodeBase64(publicKey);
}

/** Counts the visible finds that were made, imported or edited after `timeMs`. */
export function countFindsChangedAfter(database, timeMs) {
  return database.queryRow('SELECT COUNT(*) AS findCount FROM visible_finds WHERE MAX(createdAt, updatedAt) > ?', [
    timeMs
  ]).findCount;
}
