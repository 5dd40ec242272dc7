const USERNAME = 'baravik';

const BIOMETRIC_ERROR_CODES = {
  E_AUTH_CANCELED: 'cancelled',
  E_BIOMETRIC_TIMEOUT: 'cancelled',
  E_BIOMETRIC_LOCKOUT: 'lockedOut',
  E_BIOMETRIC_LOCKOUT_PERMANENT: 'lockedOut',
  E_BIOMETRIC_NOT_ENROLLED: 'invalidated',
  E_AUTH_INVALIDATED: 'invalidated'
};

function throwBiometricError(cause) {
  const code = BIOMETRIC_ERROR_CODES[cause.code] ?? 'failed';
  throw Object.assign(new Error(`biometric prompt failed with ${cause.code}`, { cause }), { code });
}

/**
 * A missing item resolves to null. A biometric prompt rejects with `code` 'cancelled', 'lockedOut', 'invalidated' or
 * 'failed'. `authenticationPrompt` is `{ title, cancel }`.
 */
export function createKeychainAdapter(Keychain) {
  const accessible = Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
  const accessControl = Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET;
  const { AES_GCM, AES_GCM_NO_AUTH } = Keychain.STORAGE_TYPE;

  const removeItem = service => Keychain.resetGenericPassword({ service });
  const isBiometrySupported = async () => Boolean(await Keychain.getSupportedBiometryType());

  async function readItem(options) {
    const credentials = await Keychain.getGenericPassword(options);
    return credentials ? credentials.password : null;
  }

  /** Android falls back to another storage without an error. iOS has one storage, named 'keychain'. */
  async function writeItem(value, options) {
    const { storage } = await Keychain.setGenericPassword(USERNAME, value, { accessible, ...options });
    if (storage !== options.storage && storage !== 'keychain') {
      await removeItem(options.service);
      throw new Error(`storage of service ${options.service} must be ${options.storage}, got ${storage}`);
    }
  }

  return {
    getItem: service => readItem({ service }),
    setItem: (service, value) => writeItem(value, { service, storage: AES_GCM_NO_AUTH }),
    removeItem,
    isBiometrySupported,
    getBiometricItem: (service, authenticationPrompt) =>
      readItem({ service, accessControl, authenticationPrompt }).catch(throwBiometricError),

    async setBiometricItem(service, value, authenticationPrompt) {
      if (!(await isBiometrySupported())) {
        throwBiometricError({ code: 'E_BIOMETRIC_NOT_ENROLLED' });
      }
      // Android would reuse the service's Keystore key, which a new enrolment may have invalidated.
      await removeItem(service);
      const options = { service, accessControl, authenticationPrompt, storage: AES_GCM };
      await writeItem(value, options).catch(throwBiometricError);
    }
  };
}
