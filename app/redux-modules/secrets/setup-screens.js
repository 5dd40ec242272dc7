import { SCREENS } from 'config/screens';
import { requireAuthentication, selectIsProtected } from 'redux-modules/secrets';

/** Leads through the set-up when protection is off. Resolves to whether it is on afterwards. */
export function requireProtection() {
  return async (dispatch, getState, { router }) => {
    if (!selectIsProtected(getState())) {
      await router.pushScreen(SCREENS.protectionSetup);
    }
    return selectIsProtected(getState());
  };
}

/** Authenticates, then opens the screen that replaces `credential`: 'passcode' or 'recoveryCode'. */
export function openCredentialChange(credential) {
  return async (dispatch, getState, { router }) => {
    const authentication = await dispatch(requireAuthentication());
    // Unlocking with the recovery code has already asked for a new passcode.
    if (authentication && !(credential === 'passcode' && authentication.isRecovery)) {
      await router.pushScreen(SCREENS.credentialChange, { credential });
    }
  };
}
