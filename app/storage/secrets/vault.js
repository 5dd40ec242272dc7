import { createDecryptor } from 'helpers/encryption/hpke';

/** An operation needed the private key while secret finds were locked. */
export class VaultClosedError extends Error {}

/** Holds the private key in memory, outside the store, while secret finds are unlocked. */
export function createVault() {
  let session = null;
  let closeCount = 0;

  function getSession() {
    if (!session) {
      throw new VaultClosedError('the private key is not in memory');
    }
    return session;
  }

  function close() {
    session?.privateKey.fill(0);
    session = null;
    closeCount += 1;
  }

  return {
    close,
    isOpen: () => session !== null,
    assertOpen: () => void getSession(),
    /** Counts every call of `close`, so that an unlock in progress can detect a lock. */
    getCloseCount: () => closeCount,

    /** Passes `operation` a copy, so that it never wraps a key that `close` has zeroed meanwhile. */
    async runWithPrivateKey(operation) {
      const privateKey = getSession().privateKey.slice();
      try {
        return await operation(privateKey);
      } finally {
        privateKey.fill(0);
      }
    },

    /** Stays closed when `close` has been called since `getCloseCount` returned `expectedCloseCount`. */
    async open(keyPair, expectedCloseCount) {
      session = { privateKey: keyPair.privateKey, decryptRecord: await createDecryptor(keyPair) };
      if (closeCount !== expectedCloseCount) {
        close();
      }
    },

    /** Also rejects when the vault closes during decryption, so no plaintext is returned after a lock. */
    async decryptRecord(recordId, record) {
      const plaintext = await getSession().decryptRecord(recordId, record);
      getSession();
      return plaintext;
    }
  };
}
