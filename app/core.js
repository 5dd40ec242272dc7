import { loadDisclaimerFlag } from 'redux-modules/app';
import { appStarted } from 'redux-modules/events';
import { loadSettings } from 'redux-modules/settings';
import { createTrackRecorder } from 'services/recording';
import { openJournal } from 'storage/journal';
import { createKeychainSlots } from 'storage/secrets/keychain-slots';
import { createAppStore } from './store';

/** Starts everything below the screens: journal, store and listeners. Imports no React Native, so it runs in Node. */
export async function startCore({ platform, i18n, router }) {
  const journal = await openJournal(platform);
  const dependencies = {
    platform,
    i18n,
    router,
    journal,
    database: journal.database,
    keychainSlots: createKeychainSlots(platform.keychain),
    trackRecorder: createTrackRecorder({ journal, clock: platform.clock, i18n })
  };
  const { store, stopListeners } = createAppStore(dependencies);
  try {
    store.dispatch(loadSettings());
  } catch (error) {
    await journal.close();
    throw error;
  }
  await Promise.allSettled([store.dispatch(loadDisclaimerFlag())]);
  store.dispatch(appStarted());
  return { ...dependencies, store, stopListeners };
}
