import { isAnyOf } from '@reduxjs/toolkit';
import { appBackgrounded, appStarted, secretsLocked, secretsUnlocked } from 'redux-modules/events';
import { showMessage } from 'redux-modules/messages';
import {
  loadProtection,
  lockoutEnded,
  requireUnlock,
  selectIsPasscodeMissing,
  selectIsProtected,
  selectLockoutEndMs
} from 'redux-modules/secrets';
import { lockSecrets } from 'redux-modules/secrets/session';
import { checkPasscodeSlot, startLockout } from 'redux-modules/secrets/unlock';
import { updateProtection } from 'storage/secrets/protection-repository';
import { registerStalePositionListener } from './stale-position';

const UNLOCK_DURATION_MS = 5 * 60000;

const POLL_INTERVAL_MS = 1000;

/** Waits for a monotonic deadline. One long timer would follow the wall clock on iOS. */
async function waitUntil(deadlineMs, { delay, extra }) {
  const getRemainingMs = () => deadlineMs - extra.platform.clock.getMonotonicTimeMs();
  while (getRemainingMs() > 0) {
    await delay(Math.min(POLL_INTERVAL_MS, Math.ceil(getRemainingMs())));
  }
}

async function initializeProtection(action, { dispatch, getState, extra: { journal, keychainSlots } }) {
  const protection = dispatch(loadProtection());
  if (!protection) {
    // Keychain entries outlive an uninstall on iOS.
    await keychainSlots.removeUnusedSlots(null);
    return;
  }
  // Monotonic time does not survive a restart, so an unfinished lockout starts again in full.
  dispatch(startLockout(protection.lockoutDurationMs));
  await dispatch(checkPasscodeSlot());
  if (selectIsPasscodeMissing(getState())) {
    dispatch(showMessage({ key: 'secrets.passcodeMissing' }));
  } else if (!journal.areSecretPositionsKnown() && !journal.openError) {
    dispatch(
      showMessage({ key: 'secrets.unlockDue', actions: [{ labelKey: 'editor.unlock', action: requireUnlock() }] })
    );
  }
}

export function registerSecretListeners(startListening) {
  startListening({ actionCreator: appStarted, effect: initializeProtection });

  registerStalePositionListener(startListening);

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
        listenerApi.dispatch(lockoutEnded());
        updateProtection(listenerApi.extra.database, { lockoutDurationMs: 0 });
      }
    }
  });
}
