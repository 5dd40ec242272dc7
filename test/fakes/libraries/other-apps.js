import { setImmediate } from 'node:timers/promises';
import { showSystemDialog } from './system-dialog';

/** Returns `Clipboard`, `Contacts`, `Linking` and `Share`, which exchange data with other apps through device values. */
export function createOtherAppFakes(context) {
  const { deviceState, os } = context;
  return {
    Clipboard: { getString: async () => deviceState.get('clipboardText', os === 'android' ? 'null' : '') },

    Contacts: { getAllWithoutPhotos: async () => deviceState.get('contacts', []) },

    Linking: {
      /** Resolves before the app enters the background, where it stays until the user returns. */
      async openURL(url) {
        if (!deviceState.get('hasSmsApp', true)) {
          throw new Error(`Could not open URL '${url}'`);
        }
        deviceState.set('openedUrl', url);
        setImmediate().then(() => deviceState.set('appState', 'background'));
      },
      sendIntent: async () => deviceState.set('settingsPage', 'location')
    },

    Share: {
      async open({ message, failOnCancel = true }) {
        const success = await showSystemDialog(context, deviceState.get('isShareConfirmed', true));
        if (success) {
          deviceState.set('sharedText', message);
        } else if (failOnCancel) {
          throw new Error('User did not share');
        }
        return { success };
      }
    }
  };
}
