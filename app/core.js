import { loadDisclaimerFlag } from 'redux-modules/app';
import { appStarted } from 'redux-modules/events';
import { loadSettings } from 'redux-modules/settings';
import { createDraftSession } from 'storage/documents/draft-storage';
import { createMediaStore } from 'storage/media-store';
import { openJournal } from 'storage/open-journal';
import { createKeychainSlots } from 'storage/secrets/keychain-slots';
import { createVault } from 'storage/secrets/vault';
import { createAppStore } from './store';

/** Starts everything below the screens: database, store and listeners. Imports no React Native, so it runs in Node. */
export async function startCore({ platform, i18n, router }) {
  const database = await openJournal(platform.databaseDriver);
  const mediaStore = createMediaStore({ database, files: platform.files });
  const dependencies = {
    platform,
    i18n,
    router,
    database,
    mediaStore,
    vault: createVault(),
    keychainSlots: createKeychainSlots(platform.keychain),
    draftSession: createDraftSession(),
    // The positions of the secret finds saved since launch, by find id, for flagging waypoints made while locked.
    recentSecretPositions: new Map(),
    // The recording's points that a full disk has kept out of the database.
    uncommittedPoints: []
  };
  const { store, stopListeners } = createAppStore(dependencies);
  store.dispatch(loadSettings());
  await Promise.allSettled([store.dispatch(loadDisclaimerFlag()), mediaStore.drainDeletionQueue()]);
  store.dispatch(appStarted());
  return { ...dependencies, store, stopListeners };
}
