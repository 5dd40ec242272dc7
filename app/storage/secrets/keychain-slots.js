import { decodeBase64, encodeBase64 } from 'helpers/encryption/base64';
import { createKeySlot, openKeySlot, PASSCODE_ITERATION_COUNT } from 'helpers/encryption/key-slot';
import { isValidPasscode } from 'helpers/secrets/passcode';
import { assertSlotKey } from 'storage/secrets/assert-slot-key';
import { DEVICE_KEY_SERVICE } from 'storage/secrets/secret-positions';

/** A new passcode goes into the unused service, so the old one works until the database points at the new one. */
const PASSCODE_SERVICES = ['baravik.passcode.0', 'baravik.passcode.1'];
const BIOMETRIC_SERVICE = 'baravik.biometrics';

/** The passcode and biometric slots of the private key. Each write is read back and opened before it resolves. */
export function createKeychainSlots(keychain) {
  const cachedPasscodeSlots = PASSCODE_SERVICES.map(() => null);

  /** Resolves to whether the slot exists. It stays cached, because a later read can fail or hang behind a prompt. */
  async function loadPasscodeSlot(slotIndex) {
    cachedPasscodeSlots[slotIndex] = await keychain
      .getItem(PASSCODE_SERVICES[slotIndex])
      .catch(() => cachedPasscodeSlots[slotIndex]);
    return cachedPasscodeSlots[slotIndex] !== null;
  }

  const openPasscodeSlot = (slotIndex, passcode) => openKeySlot(cachedPasscodeSlots[slotIndex], passcode);

  /** Resolves to the private key, or to null when the entry is gone. Rejects with the keychain's `code`. */
  async function openBiometricSlot(prompt) {
    const encodedKey = await keychain.getBiometricItem(BIOMETRIC_SERVICE, prompt);
    return encodedKey === null ? null : decodeBase64(encodedKey);
  }

  return {
    loadPasscodeSlot,
    openPasscodeSlot,
    openBiometricSlot,

    async writePasscodeSlot(slotIndex, passcode, privateKey) {
      if (!isValidPasscode(passcode)) {
        throw new RangeError(`passcode must be 4..6 digits, got ${passcode.length} characters`);
      }
      cachedPasscodeSlots[slotIndex] = null;
      await keychain.setItem(
        PASSCODE_SERVICES[slotIndex],
        await createKeySlot(privateKey, passcode, PASSCODE_ITERATION_COUNT)
      );
      assertSlotKey(
        'passcode',
        (await loadPasscodeSlot(slotIndex)) && (await openPasscodeSlot(slotIndex, passcode)),
        privateKey
      );
    },

    async writeBiometricSlot(privateKey, prompt) {
      await keychain.setBiometricItem(BIOMETRIC_SERVICE, encodeBase64(privateKey), prompt);
      assertSlotKey('biometric', await openBiometricSlot(prompt), privateKey);
    },

    /** Removes each entry that the `protection` row does not use; all of them when it is null. Never rejects. */
    async removeUnusedSlots(protection) {
      const services = PASSCODE_SERVICES.filter((service, slotIndex) => slotIndex !== protection?.passcodeSlotIndex);
      if (!protection?.isBiometricsEnabled) {
        services.push(BIOMETRIC_SERVICE);
      }
      if (!protection) {
        services.push(DEVICE_KEY_SERVICE);
      }
      await Promise.allSettled(services.map(service => keychain.removeItem(service)));
    }
  };
}
