import { selectIsForeground } from 'redux-modules/app';

const FOREGROUND_TIMEOUT_MS = 1500;
const FOREGROUND_POLL_MS = 50;

/**
 * Runs `operation(prompt)`, a keychain call that shows the biometric prompt. Resolves to `{ value }` or `{ errorCode }`.
 * Some Android prompts background the app and resolve just before it returns, so the result is held until then. If the
 * app stays in the background, the prompt counts as cancelled.
 */
export function runBiometricPrompt(operation) {
  return async (dispatch, getState, { i18n, platform: { clock } }) => {
    try {
      const value = await operation({ title: i18n.t('secrets.title'), cancel: i18n.t('common.cancel') });
      const deadlineMs = clock.getMonotonicTimeMs() + FOREGROUND_TIMEOUT_MS;
      while (!selectIsForeground(getState())) {
        await new Promise(resolve => setTimeout(resolve, FOREGROUND_POLL_MS));
        if (clock.getMonotonicTimeMs() > deadlineMs) {
          return { errorCode: 'cancelled' };
        }
      }
      return { value };
    } catch (error) {
      return { errorCode: error.code ?? 'failed' };
    }
  };
}
