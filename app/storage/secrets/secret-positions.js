import { decodeBase64, encodeBase64 } from 'helpers/encryption/base64';
import { createUncheckedDecryptor, encryptRecord, generateKeyPair } from 'helpers/encryption/hpke';
import { decodeJson, encodeJson } from 'storage/documents/document-codec';

export const DEVICE_KEY_SERVICE = 'baravik.device-key';

const RECORD_ID = 'positions';

/**
 * The id, position, time and species of every secret find, readable while locked. They are stored under a key pair that
 * only this phone's keychain holds; `getPositions` returns null when that key or its ciphertext is unavailable.
 */
export function createSecretPositions(keychain) {
  let keyPair = null;
  let positions = null;

  async function readKeyPair() {
    const storedKeys = await keychain.getItem(DEVICE_KEY_SERVICE);
    if (storedKeys) {
      const [publicKey, privateKey] = storedKeys.split(':').map(key => decodeBase64(key));
      return { publicKey, privateKey };
    }
    const { publicKey, privateKey } = await generateKeyPair();
    await keychain.setItem(DEVICE_KEY_SERVICE, `${encodeBase64(publicKey)}:${encodeBase64(privateKey)}`);
    return { publicKey, privateKey };
  }

  return {
    getPositions: () => positions,
    setPositions(nextPositions) {
      positions = nextPositions;
    },

    /** Reads or creates the key pair, then decrypts `record`, which may be null. Never rejects. */
    async loadPositions(record) {
      try {
        keyPair = await readKeyPair();
        positions = record && decodeJson(await (await createUncheckedDecryptor(keyPair))(RECORD_ID, record));
      } catch {
        positions = null;
      }
    },

    /** Resolves to the value of `protection.secretPositions`. */
    encryptPositions: async nextPositions =>
      keyPair && nextPositions && encryptRecord(keyPair.publicKey, RECORD_ID, encodeJson(nextPositions))
  };
}
