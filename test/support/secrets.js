import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { enableProtection } from 'redux-modules/secrets/protection';

export const PASSCODE = '4826';
export const RECOVERY_CODE = '10293847565647382910102938475656';

export function protectSecrets({ store }, options) {
  return store.dispatch(
    enableProtection({ passcode: PASSCODE, recoveryCode: RECOVERY_CODE, isBiometricsRequested: true, ...options })
  );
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
