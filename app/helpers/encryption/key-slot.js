import { Buffer } from 'buffer';
import { decodeBase64, encodeBase64 } from 'helpers/encryption/base64';
import { assertFormatVersion } from 'helpers/encryption/errors';

const SLOT_VERSION = 1;

export const PASSCODE_ITERATION_COUNT = 600000;

/** A recovery code has 106 random bits and needs no stretching. */
export const RECOVERY_ITERATION_COUNT = 1;

const encodeText = text => new Uint8Array(Buffer.from(text));

async function deriveBytes(keyMaterial, algorithm) {
  const key = await crypto.subtle.importKey('raw', keyMaterial, algorithm.name, false, ['deriveBits']);
  return crypto.subtle.deriveBits({ ...algorithm, hash: 'SHA-256' }, key, 256);
}

/** Derives the hash and the wrapping key under separate HKDF labels, so the stored hash says nothing about the key. */
async function deriveSecrets(code, salt, iterations) {
  const stretchedCode = await deriveBytes(encodeText(code), { name: 'PBKDF2', salt, iterations });
  const deriveWithLabel = label => deriveBytes(stretchedCode, { name: 'HKDF', salt, info: encodeText(label) });
  return {
    hash: encodeBase64(await deriveWithLabel('hash')),
    wrappingKey: await crypto.subtle.importKey('raw', await deriveWithLabel('wrapping-key'), 'AES-GCM', false, [
      'encrypt',
      'decrypt'
    ])
  };
}

/** Resolves to a JSON string from which `code` alone recovers `privateKey`. */
export async function createKeySlot(privateKey, code, iterationCount) {
  const salt = crypto.getRandomValues(new Uint8Array(16));
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const { hash, wrappingKey } = await deriveSecrets(code, salt, iterationCount);
  const wrappedKey = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, wrappingKey, privateKey);
  return JSON.stringify({
    version: SLOT_VERSION,
    iterationCount,
    hash,
    salt: encodeBase64(salt),
    iv: encodeBase64(iv),
    wrappedKey: encodeBase64(wrappedKey)
  });
}

/** Resolves to the private key in `slot`, or to null when `code` is wrong. */
export async function openKeySlot(slot, code) {
  const { version, iterationCount, hash: expectedHash, salt, iv, wrappedKey } = JSON.parse(slot);
  assertFormatVersion('the key slot', version, SLOT_VERSION);
  const { hash, wrappingKey } = await deriveSecrets(code, decodeBase64(salt), iterationCount);
  if (hash !== expectedHash) {
    return null;
  }
  return new Uint8Array(
    await crypto.subtle.decrypt({ name: 'AES-GCM', iv: decodeBase64(iv) }, wrappingKey, decodeBase64(wrappedKey))
  );
}
