import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/common/button';
import { PasscodeUnlock } from 'components/secrets/passcode-unlock';
import { RecoveryCodeForm } from 'components/secrets/recovery-code-form';
import { PasscodeChangeContainer } from 'containers/passcode-change';
import { useAsyncAction } from 'hooks/use-async-action';
import { selectIsForeground } from 'redux-modules/app';
import { reportError } from 'redux-modules/messages';
import { selectIsBiometricsEnabled, selectIsPasscodeMissing, selectLockoutEndMs } from 'redux-modules/secrets';
import {
  checkPasscodeSlot,
  unlockWithBiometrics,
  unlockWithPasscode,
  unlockWithRecoveryCode
} from 'redux-modules/secrets/unlock';

/**
 * Closes with `{ isRecovery }` once the user has authenticated. The recovery code leads on to a new passcode. A code
 * that was typed but not submitted is cleared in the background, so that the next person cannot submit it.
 */
export function UnlockContainer({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isBiometricsEnabled = useSelector(selectIsBiometricsEnabled);
  const isPasscodeMissing = useSelector(selectIsPasscodeMissing);
  const isForeground = useSelector(selectIsForeground);
  const lockoutEndMs = useSelector(selectLockoutEndMs);
  const [progress, setProgress] = useState({ step: 'passcode' });
  const { step, errorCode } = progress;
  const handleError = error => dispatch(reportError(error));
  const [runAction, isBusy] = useAsyncAction(handleError);
  const closeAfterRecovery = useCallback(() => onClose({ isRecovery: true }), [onClose]);

  async function attemptUnlock(thunk, onUnlocked = () => onClose({ isRecovery: false })) {
    const result = await dispatch(thunk);
    if (result === 'unlocked') {
      await onUnlocked();
    } else if (result !== 'cancelled') {
      setProgress(current => ({ ...current, errorCode: result }));
    }
  }

  // Outside `runAction`, so that the keypad stays usable if the prompt hangs.
  const promptBiometrics = isBiometricsEnabled && (() => attemptUnlock(unlockWithBiometrics()).catch(handleError));
  const startUnlock = useEffectEvent(() => dispatch(checkPasscodeSlot()).then(promptBiometrics || null));
  useEffect(() => void startUnlock(), []);

  const error = errorCode && t(`secrets.unlockErrors.${errorCode}`);
  if (step === 'newPasscode') {
    return <PasscodeChangeContainer onClose={closeAfterRecovery} />;
  }
  if (step === 'recovery' || isPasscodeMissing) {
    return (
      <RecoveryCodeForm
        body={isPasscodeMissing ? t('secrets.passcodeMissing') : t('secrets.recovery.enterBody')}
        label={t('secrets.recovery.wholeCode')}
        error={error}
        shouldClearCompleteCode={!isForeground}
        isBusy={isBusy}
        onSubmit={text =>
          runAction(() => attemptUnlock(unlockWithRecoveryCode(text), () => setProgress({ step: 'newPasscode' })))
        }
        onBack={isPasscodeMissing ? onClose : () => setProgress({ step: 'passcode' })}
      >
        {promptBiometrics && (
          <Button
            variant="text"
            icon="fingerprint"
            label={t('secrets.unlock.useBiometrics')}
            onPress={promptBiometrics}
          />
        )}
      </RecoveryCodeForm>
    );
  }
  return (
    <PasscodeUnlock
      key={isForeground}
      error={error}
      lockoutEndMs={lockoutEndMs}
      isBusy={isBusy}
      onSubmit={passcode => runAction(() => attemptUnlock(unlockWithPasscode(passcode)))}
      onBiometrics={promptBiometrics}
      onRecover={() => setProgress({ step: 'recovery' })}
      onBack={onClose}
    />
  );
}
