import { createFakeLibraries } from '../fakes/libraries';
import { createTestDevice } from './test-device';

/** Returns the library fakes of a new device with `deviceValues`, and its `deviceState`. */
export function createLibraries(os, deviceValues = {}) {
  const device = createTestDevice();
  Object.entries(deviceValues).forEach(entry => device.deviceState.set(...entry));
  return { ...createFakeLibraries(device, os), deviceState: device.deviceState };
}
