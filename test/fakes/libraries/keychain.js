import { showSystemDialog } from './system-dialog';

const STORAGE_TYPE = { AES_GCM: 'KeystoreAESGCM', AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

/**
 * react-native-keychain. Device values: `biometryType` (false when unenrolled), `promptErrorCode`, and
 * `fallbackStorage`, which Android uses in place of the requested storage.
 */
export function createFakeKeychain(context) {
  const { deviceState, os } = context;
  const itemsByService = new Map();

  async function showPrompt() {
    await showSystemDialog(context, null, 'inactive');
    if (deviceState.get('promptErrorCode')) {
      throw Object.assign(new Error('prompt failed'), { code: deviceState.get('promptErrorCode') });
    }
  }

  return {
    STORAGE_TYPE,
    ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
    ACCESS_CONTROL: { BIOMETRY_CURRENT_SET: 'BiometryCurrentSet' },
    itemsByService,
    getSupportedBiometryType: async () => deviceState.get('biometryType', 'Fingerprint') || null,
    resetGenericPassword: async ({ service }) => itemsByService.delete(service) || true,

    async setGenericPassword(username, password, options) {
      const androidStorage = deviceState.get('fallbackStorage', options.storage ?? STORAGE_TYPE.AES_GCM_NO_AUTH);
      const storage = os === 'ios' ? 'keychain' : androidStorage;
      if (storage === STORAGE_TYPE.AES_GCM) {
        await showPrompt();
      }
      itemsByService.set(options.service, { ...options, username, password, storage });
      return { service: options.service, storage };
    },

    async getGenericPassword({ service }) {
      const item = itemsByService.get(service);
      if (os === 'ios' ? item?.accessControl : item?.storage === STORAGE_TYPE.AES_GCM) {
        await showPrompt();
      }
      return item ?? false;
    }
  };
}
