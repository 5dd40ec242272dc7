import { Buffer } from 'buffer';
import { DamagedCiphertextError } from 'helpers/encryption/errors';
import { encryptRecord } from 'helpers/encryption/hpke';
import { readProtection } from 'storage/secrets/protection-repository';

/** The content of a 'track-points' document: these fields of each point, as little-endian 64-bit floats. */
const POINT_FIELDS = ['seq', 'lat', 'lon', 'accuracyM', 't', 'segment', 'isAfterGap'];

export const encodeJson = value => new Uint8Array(Buffer.from(JSON.stringify(value)));
export const decodeJson = bytes => JSON.parse(Buffer.from(bytes).toString());

function encodePoints(points) {
  const values = new Float64Array(points.length * POINT_FIELDS.length);
  points.forEach((point, pointIndex) =>
    POINT_FIELDS.forEach((name, index) => (values[pointIndex * POINT_FIELDS.length + index] = point[name] ?? 0))
  );
  return new Uint8Array(values.buffer);
}

function decodePoints(bytes) {
  const values = new Float64Array(bytes.slice().buffer);
  return Array.from({ length: values.length / POINT_FIELDS.length }, (_, pointIndex) => {
    const point = {};
    POINT_FIELDS.forEach((name, index) => (point[name] = values[pointIndex * POINT_FIELDS.length + index]));
    return point;
  });
}

export async function decryptStoredRecord({ database, vault }, recordId, record) {
  if (!vault.isOpen() && !readProtection(database)) {
    throw new DamagedCiphertextError(`record ${recordId} was already damaged when protection was turned off`);
  }
  return vault.decryptRecord(recordId, record);
}

/**
 * Resolves to the `documents` row of `value`, encrypted when `publicKey` is set.
 * @param {string} kind 'find', 'draft', 'waypoint', 'track', 'track-points' or 'recovery-code'.
 * @param {object} value Has an `id`. Each of its `attachments` has a file; 'track-points' stores only `points`.
 */
export async function encodeDocument(kind, value, { publicKey, isSecret = true }) {
  const plaintext = kind === 'track-points' ? encodePoints(value.points) : encodeJson(value);
  return {
    kind,
    id: value.id,
    trackId: value.trackId ?? null,
    isSecret,
    isEncrypted: publicKey !== null,
    content: publicKey ? await encryptRecord(publicKey, `${kind}:${value.id}`, plaintext) : plaintext,
    filePaths: value.attachments?.map(attachment => attachment.filePath) ?? []
  };
}

/** Returns a row like those of `encodeDocument` that fails authentication under every key. */
export function createDamagedDocument(kind, id) {
  return { kind, id, isSecret: true, isEncrypted: true, content: Uint8Array.of(0), filePaths: [] };
}

/** Resolves to the value in a `documents` row. The row's `trackId` wins, because deleting a track clears it. */
export async function decodeDocument(context, { kind, id, trackId, isEncrypted, content }) {
  const plaintext = isEncrypted ? await decryptStoredRecord(context, `${kind}:${id}`, content) : content;
  return kind === 'track-points' ? { id, points: decodePoints(plaintext) } : { ...decodeJson(plaintext), trackId };
}
