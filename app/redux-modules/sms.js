import { SCREENS } from 'config/screens';
import { createRecipients } from 'helpers/sms/recipients';
import { showMessage } from 'redux-modules/messages';

/** `target` is `{ findId }` or `{ position }`; without it the screen sends the current position. */
export function openSmsScreen(target) {
  return (dispatch, getState, { router }) => router.pushScreen(SCREENS.sms, target);
}

/**
 * Resolves to `{ status, recipients }`, where `status` is 'ready', 'denied' or 'failed'. It never prompts, because on
 * Android a prompt backgrounds the app and so locks secret finds. Contacts are not kept in the store.
 */
export function loadRecipients() {
  return async (dispatch, getState, { platform, i18n }) => {
    try {
      if ((await platform.permissions.checkPermission('contacts')) !== 'granted') {
        return { status: 'denied', recipients: [] };
      }
      return { status: 'ready', recipients: createRecipients(await platform.contacts.listContacts(), i18n.language) };
    } catch {
      return { status: 'failed', recipients: [] };
    }
  };
}

/** Prompts for contacts, and opens the system settings when a prompt cannot grant them. */
export function enableContacts() {
  return async (dispatch, getState, { platform }) => {
    if ((await platform.permissions.requestPermission('contacts')) === 'blocked') {
      await platform.permissions.openSettings();
    }
  };
}

/** Opens the system composer on `draft`, `{ phoneNumber, body }`. Resolves to whether it opened. */
export function openSmsComposer(draft) {
  return async (dispatch, getState, { platform }) => {
    try {
      await platform.sms.openComposer(draft);
      return true;
    } catch {
      dispatch(showMessage({ key: 'sms.composerUnavailable' }));
      return false;
    }
  };
}
