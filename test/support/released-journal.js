import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestDevice } from './test-device';

// The fixtures are never regenerated. Their codes are `PASSCODE` and `RECOVERY_CODE`, and each text that their release
// hid while locked starts with "SECRET".

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

/** A backup of the journal of format 2. */
export const FORMAT_1_BACKUP_PATH = path.join(FIXTURE_DIRECTORY, 'backup-format-1.zip');

/** Issued and not confirmed in the journal of format 2. */
export const PENDING_RECOVERY_CODE = '27182818284590452353602874713526';

function createFixtureDevice(name) {
  const device = createTestDevice();
  cpSync(path.join(FIXTURE_DIRECTORY, name, 'data'), device.directory, { recursive: true });
  const deviceValues = JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, name, 'device-state.json'), 'utf8'));
  Object.entries(deviceValues).forEach(entry => device.deviceState.set(...entry));
  return device;
}

/** Returns a phone with the journal and keychain that release 1.0 (commit 4fba261) wrote. */
export const createFormat1Device = () => createFixtureDevice('journal-format-1');

/** Returns a phone with the journal and keychain that release 1.1 wrote. */
export const createFormat2Device = () => createFixtureDevice('journal-format-2');
