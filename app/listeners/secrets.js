import { isAnyOf } from '@reduxjs/toolkit';
import { appBackgrounded, appStarted, secretsLocked, secretsUnlocked } from 'redux-modules/events';
import { showMessage } from 'redux-modules/messages';
import {
  protectionChanged,
  selectIsPasscodeMissing,
  selectIsProtected,
  selectLockoutEndMs
} from 'redux-modules/secrets';
import { lockSecrets, loadSecretFinds } from 'redux-modules/secrets/session';
import { checkPasscodeSlot, startLockout } from 'redux-modules/secrets/unlock';
import { listFindDocuments } from 'storage/documents/document-repository';
import { readProtection, updateProtection } from 'storage/secrets/protection-repository';

const UNLOCK_DURATION_MS = 5 * 60000;

const POLL_INTERVAL_MS = 1000;

/** Waits for a monotonic deadline. One long timer would follow the wall clock on iOS. */
async function waitUntil(deadlineMs, { delay, extra }) {
  const getRemainingMs = () => deadlineMs - extra.platform.clock.getMonotonicTimeMs();
  while (getRemainingMs() > 0) {
    await delay(Math.min(POLL_INTERVAL_MS, Math.ceil(getRemainingMs())));
  }
}

async function loadProtection(action, { dispatch, getState, extra: { database, keychainSlots } }) {
  const protection = readProtection(database);
  if (!protection) {
    if (listFindDocuments(database, '', 1).length > 0) {
      await dispatch(loadSecretFinds());
    }
    // Keychain entries outlive an uninstall on iOS.
    await keychainSlots.removeUnusedSlots(null);
    return;
  }
  dispatch(
    protectionChanged({
      isProtected: true,
      isLocked: true,
      isBiometricsEnabled: Boolean(protection.isBiometricsEnabled)
    })
  );
  // Monotonic time does not survive a restart, so an unfinished lockout starts again in full.
  dispatch(startLockout(protection.lockoutDurationMs));
  await dispatch(checkPasscodeSlot());
  if (selectIsPasscodeMissing(getState())) {
    dispatch(showMessage({ key: 'secrets.passcodeMissing' }));
  }
}

export function registerSecretListeners(startListening) {
  startListening({ actionCreator: appStarted, effect: loadProtection });

  startListening({ actionCreator: appBackgrounded, effect: (action, { dispatch }) => dispatch(lockSecrets()) });

  startListening({
    matcher: isAnyOf(secretsUnlocked, secretsLocked),
    async effect(action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (secretsUnlocked.match(action) && selectIsProtected(listenerApi.getState())) {
        await waitUntil(listenerApi.extra.platform.clock.getMonotonicTimeMs() + UNLOCK_DURATION_MS, listenerApi);
        listenerApi.dispatch(lockSecrets());
      }
    }
  });

  startListening({
    predicate: (action, state, previousState) => selectLockoutEndMs(state) !== selectLockoutEndMs(previousState),
    async effect(action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const lockoutEndMs = selectLockoutEndMs(listenerApi.getState());
      if (lockoutEndMs !== null) {
        await waitUntil(lockoutEndMs, listenerApi);
        listenerApi.dispatch(protectionChanged({ lockoutEndMs: null }));
        updateProtection(listenerApi.extra.database, { lockoutDurationMs: 0 });
      }
    }
  });
}
