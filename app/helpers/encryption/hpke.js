import {
  Aes256Gcm,
  CipherSuite,
  DecapError,
  DeserializeError,
  DhkemX25519HkdfSha256,
  HkdfSha256,
  OpenError
} from '@hpke/core';
import { Buffer } from 'buffer';
import { assertFormatVersion, DamagedCiphertextError } from 'helpers/encryption/errors';

const FORMAT_VERSION = 1;
const HEADER_LENGTH = 1 + 32;

const suite = new CipherSuite({ kem: new DhkemX25519HkdfSha256(), kdf: new HkdfSha256(), aead: new Aes256Gcm() });

const createAssociatedData = (version, recordId) => Buffer.from(`baravik:${version}:${recordId}`);

/** Resolves to `{ publicKey, privateKey }`, each 32 raw X25519 bytes, proven to work together. */
export async function generateKeyPair() {
  const { publicKey, privateKey } = await suite.kem.generateKeyPair();
  const keyPair = {
    publicKey: new Uint8Array(await suite.kem.serializePublicKey(publicKey)),
    privateKey: new Uint8Array(await suite.kem.serializePrivateKey(privateKey))
  };
  await createDecryptor(keyPair);
  return keyPair;
}

/** Resolves to the version byte, the encapsulated key and the ciphertext, which opens only under `recordId`. */
export async function encryptRecord(publicKey, recordId, plaintext) {
  const recipientPublicKey = await suite.kem.deserializePublicKey(publicKey);
  const { enc, ct } = await suite.seal(
    { recipientPublicKey },
    plaintext,
    createAssociatedData(FORMAT_VERSION, recordId)
  );
  const record = new Uint8Array(HEADER_LENGTH + ct.byteLength);
  record[0] = FORMAT_VERSION;
  record.set(new Uint8Array(enc), 1);
  record.set(new Uint8Array(ct), HEADER_LENGTH);
  return record;
}

/** Resolves to `decryptRecord(recordId, record)`. */
export async function createUncheckedDecryptor({ publicKey, privateKey }) {
  const recipientKey = {
    publicKey: await suite.kem.deserializePublicKey(publicKey),
    privateKey: await suite.kem.deserializePrivateKey(privateKey)
  };

  return async function decryptRecord(recordId, record) {
    assertFormatVersion(`record ${recordId}`, record[0], FORMAT_VERSION);
    try {
      const parameters = { recipientKey, enc: record.subarray(1, HEADER_LENGTH) };
      return new Uint8Array(
        await suite.open(parameters, record.subarray(HEADER_LENGTH), createAssociatedData(record[0], recordId))
      );
    } catch (cause) {
      const isDamage = [OpenError, DecapError, DeserializeError].some(ErrorClass => cause instanceof ErrorClass);
      throw isDamage ? new DamagedCiphertextError(`record ${recordId} failed authentication`, { cause }) : cause;
    }
  };
}

/**
 * Also checks the key pair, so that a wrong key is not taken for damage to every record.
 * @throws {DamagedCiphertextError} When `privateKey` does not decrypt what `publicKey` encrypts.
 */
export async function createDecryptor({ publicKey, privateKey }) {
  const decryptRecord = await createUncheckedDecryptor({ publicKey, privateKey });
  await decryptRecord('key-check', await encryptRecord(publicKey, 'key-check', publicKey));
  return decryptRecord;
}
