/** Keeps entries in the device state. The panel's `biometrics` value decides the result of each biometric prompt. */
export function createKeychainStandIn({ deviceState }) {
  const getItem = async service => deviceState.get('keychain', {})[service] ?? null;
  const setItem = async (service, value) =>
    deviceState.set('keychain', { ...deviceState.get('keychain'), [service]: value });
  const getBiometricResult = () => deviceState.get('biometrics', 'accepted');

  function showBiometricPrompt() {
    if (getBiometricResult() !== 'accepted') {
      const code = getBiometricResult() === 'unenrolled' ? 'invalidated' : getBiometricResult();
      throw Object.assign(new Error(`biometric prompt failed with ${code}`), { code });
    }
  }

  return {
    getItem,
    setItem,
    removeItem: service => setItem(service, undefined),
    isBiometrySupported: async () => getBiometricResult() !== 'unenrolled',
    async getBiometricItem(service) {
      showBiometricPrompt();
      return getItem(service);
    },
    async setBiometricItem(service, value) {
      showBiometricPrompt();
      return setItem(service, value);
    }
  };
}
