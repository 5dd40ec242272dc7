import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { BiometricsOffer } from 'components/secrets/biometrics-offer';
import { NewPasscode } from 'components/secrets/new-passcode';
import { NewRecoveryCode } from 'components/secrets/new-recovery-code';
import { useAsyncAction } from 'hooks/use-async-action';
import { usePlatform } from 'hooks/use-platform';
import { reportError } from 'redux-modules/messages';
import { enableProtection } from 'redux-modules/secrets/protection';

/** Nothing is stored until the last step, so leaving earlier changes nothing. */
export function ProtectionSetupContainer({ onClose }) {
  const dispatch = useDispatch();
  const { keychain } = usePlatform();
  const [answers, setAnswers] = useState({});
  const [runAction, isBusy] = useAsyncAction(error => dispatch(reportError(error)));

  const acceptPasscode = passcode =>
    runAction(async () =>
      setAnswers({ passcode, isBiometricsRequested: (await keychain.isBiometrySupported()) ? null : false })
    );

  const finishSetup = recoveryCode =>
    runAction(async () => {
      await dispatch(enableProtection({ ...answers, recoveryCode }));
      await onClose();
    });

  if (!answers.passcode) {
    return <NewPasscode isBusy={isBusy} onComplete={acceptPasscode} onBack={onClose} />;
  }
  if (answers.isBiometricsRequested === null) {
    return (
      <BiometricsOffer
        onAnswer={isBiometricsRequested => setAnswers({ ...answers, isBiometricsRequested })}
        onBack={onClose}
      />
    );
  }
  return <NewRecoveryCode isBusy={isBusy} onComplete={finishSetup} onBack={onClose} />;
}
