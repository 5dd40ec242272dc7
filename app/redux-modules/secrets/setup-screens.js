import { SCREENS } from 'config/screens';
import { generateRecoveryCode } from 'helpers/secrets/recovery-code';
import { requireAuthentication, selectIsProtected, selectIsRecoveryCodePending } from 'redux-modules/secrets';
import { issueRecoveryCode } from 'redux-modules/secrets/recovery-code';

/** Leads through the set-up when protection is off. Resolves to whether it is on afterwards. */
export function requireProtection() {
  return async (dispatch, getState, { router }) => {
    if (!selectIsProtected(getState())) {
      await router.pushScreen(SCREENS.protectionSetup);
    }
    return selectIsProtected(getState());
  };
}

export function openPasscodeChange() {
  return async (dispatch, getState, { router }) => {
    const authentication = await dispatch(requireAuthentication());
    // Unlocking with the recovery code has already asked for a new passcode.
    if (authentication && !authentication.isRecovery) {
      await router.pushScreen(SCREENS.passcodeChange);
    }
  };
}

/** Authenticates, then shows the pending recovery code or a new one. Resolves to whether the user confirmed it. */
export function openRecoveryCodeChange() {
  return async (dispatch, getState, { router }) => {
    if (!(await dispatch(requireAuthentication()))) {
      return false;
    }
    await dispatch(issueRecoveryCode(generateRecoveryCode()));
    await router.pushScreen(SCREENS.recoveryCode);
    return !selectIsRecoveryCodePending(getState());
  };
}
