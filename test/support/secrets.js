import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { protectionChanged } from 'redux-modules/secrets';
import { enableProtection } from 'redux-modules/secrets/protection';
import { checkPasscodeSlot, unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { insertProtection, readProtection } from 'storage/secrets/protection-repository';

export const PASSCODE = '4826';
export const RECOVERY_CODE = '10293847565647382910102938475656';

export function protectSecrets({ store }, options) {
  return store.dispatch(
    enableProtection({ passcode: PASSCODE, recoveryCode: RECOVERY_CODE, isBiometricsRequested: true, ...options })
  );
}

let cachedProtection = null;

/** `protectSecrets` for a journal without secret finds. Later calls copy the first one's slots, which skips PBKDF2. */
export async function installProtection(app) {
  if (cachedProtection) {
    insertProtection(app.database, cachedProtection.row);
    app.deviceState.set('keychain', cachedProtection.keychain);
    app.store.dispatch(protectionChanged({ isProtected: true, isBiometricsEnabled: true }));
    await app.store.dispatch(checkPasscodeSlot());
    await app.store.dispatch(unlockWithBiometrics());
  } else {
    await protectSecrets(app);
    cachedProtection = { row: readProtection(app.database), keychain: app.deviceState.get('keychain') };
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
