import { createKeychainAdapter } from 'platform/keychain';
import { createDeviceState } from '../../../dev/device-state';
import { createFakeKeychain } from '../../fakes/libraries/keychain';

const PROMPT = { title: 'Unlock', cancel: 'Cancel' };

function createFixture(os) {
  const deviceState = createDeviceState();
  const Keychain = createFakeKeychain({ deviceState, os });
  return { deviceState, Keychain, keychain: createKeychainAdapter(Keychain) };
}

describe.each(['android', 'ios'])('keychain adapter on %s', os => {
  it('stores a plain item on this device only and reads it without a prompt', async () => {
    const { deviceState, Keychain, keychain } = createFixture(os);
    deviceState.set('promptErrorCode', 'E_AUTH_CANCELED');
    await keychain.setItem('slot', 'value');
    expect(Keychain.itemsByService.get('slot').accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly');
    expect(await keychain.getItem('slot')).toBe('value');
    await keychain.removeItem('slot');
    expect(await keychain.getItem('slot')).toBeNull();
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'lockedOut'],
    ['E_AUTH_INVALIDATED', 'invalidated'],
    ['E_AUTH_ERROR', 'failed']
  ])('guards a biometric item and maps %s to %s', async (libraryCode, code) => {
    const { deviceState, keychain } = createFixture(os);
    await keychain.setBiometricItem('slot', 'value', PROMPT);
    expect(await keychain.getBiometricItem('slot', PROMPT)).toBe('value');
    deviceState.set('promptErrorCode', libraryCode);
    await expect(keychain.getBiometricItem('slot', PROMPT)).rejects.toMatchObject({ code });
  });
});

it.each([
  ['biometryType', false, 'invalidated'],
  ['fallbackStorage', 'KeystoreAESGCM_NoAuth', 'failed']
])('leaves no unguarded biometric item when %s is %s', async (name, value, code) => {
  const { deviceState, keychain } = createFixture('android');
  deviceState.set(name, value);
  await expect(keychain.setBiometricItem('slot', 'value', PROMPT)).rejects.toMatchObject({ code });
  expect(await keychain.getItem('slot')).toBeNull();
});
