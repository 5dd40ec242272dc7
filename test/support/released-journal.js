import { cpSync } from 'node:fs';
import path from 'node:path';
import deviceValues from '../fixtures/journal-format-1/device-state.json';
import { createTestDevice } from './test-device';

/**
 * Returns a phone with the journal and keychain that commit 4fba261 wrote. The fixture is never regenerated. Its codes
 * are `PASSCODE` and `RECOVERY_CODE`, and each text that format 1 hid while locked starts with "SECRET".
 */
export function createFormat1Device() {
  const device = createTestDevice();
  cpSync(path.join(__dirname, '../fixtures/journal-format-1/data'), device.directory, { recursive: true });
  Object.entries(deviceValues).forEach(entry => device.deviceState.set(...entry));
  return device;
}
