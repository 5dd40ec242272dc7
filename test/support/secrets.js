import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { loadProtection } from 'redux-modules/secrets';
import { enableProtection } from 'redux-modules/secrets/protection';
import { confirmRecoveryCode } from 'redux-modules/secrets/recovery-code';
import { checkPasscodeSlot } from 'redux-modules/secrets/unlock';
import { readProtection } from 'storage/secrets/protection-repository';

export const PASSCODE = '4826';
export const RECOVERY_CODE = '10293847565647382910102938475656';

export async function protectSecrets({ store }, options) {
  await store.dispatch(
    enableProtection({ passcode: PASSCODE, recoveryCode: RECOVERY_CODE, isBiometricsRequested: true, ...options })
  );
  await store.dispatch(confirmRecoveryCode());
}

let cachedKeys = null;

/** Like `protectSecrets`. Later calls copy the first one's key and slots, which skips PBKDF2. */
export async function installProtection(app) {
  const { database, deviceState, journal, store } = app;
  if (cachedKeys) {
    const { keychain, protection, privateKey } = cachedKeys;
    deviceState.set('keychain', keychain);
    await journal.enableProtection({ protection, privateKey: privateKey.slice(), lockCount: journal.getLockCount() });
    store.dispatch(loadProtection());
    await store.dispatch(checkPasscodeSlot());
  } else {
    await protectSecrets(app);
    const privateKey = await journal.runWithPrivateKey(key => key.slice());
    cachedKeys = { protection: readProtection(database), keychain: deviceState.get('keychain'), privateKey };
  }
}

/** Returns the bytes of every file on the device, the database and its journal included. */
export function readDiskBytes({ directory }) {
  const files = readdirSync(directory, { recursive: true, withFileTypes: true }).filter(entry => entry.isFile());
  return Buffer.concat(files.map(file => readFileSync(path.join(file.parentPath, file.name))));
}

export function backgroundAndReturn({ deviceState }) {
  deviceState.set('isBackgrounded', true);
  deviceState.set('isBackgrounded', false);
}
