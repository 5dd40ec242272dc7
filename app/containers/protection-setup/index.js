import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { BiometricsOffer } from 'components/secrets/biometrics-offer';
import { NewPasscode } from 'components/secrets/new-passcode';
import { RecoveryCodeContainer } from 'containers/recovery-code';
import { generateRecoveryCode } from 'helpers/secrets/recovery-code';
import { useAsyncAction } from 'hooks/use-async-action';
import { useHardwareBack } from 'hooks/use-hardware-back';
import { usePlatform } from 'hooks/use-platform';
import { reportError } from 'redux-modules/messages';
import { enableProtection } from 'redux-modules/secrets/protection';

/** Protection is on before the recovery code is shown, so a code that the user has seen always works. */
export function ProtectionSetupContainer({ onClose }) {
  const [isEnabled, setIsEnabled] = useState(false);
  return isEnabled ? (
    <RecoveryCodeContainer onClose={onClose} />
  ) : (
    <CredentialStepsContainer onEnabled={() => setIsEnabled(true)} onBack={() => onClose()} />
  );
}

function CredentialStepsContainer({ onEnabled, onBack }) {
  const dispatch = useDispatch();
  const { keychain } = usePlatform();
  const [passcode, setPasscode] = useState(null);
  const [runAction, isBusy] = useAsyncAction(error => dispatch(reportError(error)));
  useHardwareBack(onBack);

  async function storeCredentials(credentials) {
    await dispatch(enableProtection({ ...credentials, recoveryCode: generateRecoveryCode() }));
    onEnabled();
  }

  const acceptPasscode = newPasscode =>
    runAction(async () =>
      (await keychain.isBiometrySupported()) ? setPasscode(newPasscode) : storeCredentials({ passcode: newPasscode })
    );

  return passcode ? (
    <BiometricsOffer
      isBusy={isBusy}
      onAnswer={isBiometricsRequested => runAction(() => storeCredentials({ passcode, isBiometricsRequested }))}
      onBack={onBack}
    />
  ) : (
    <NewPasscode isBusy={isBusy} onComplete={acceptPasscode} onBack={onBack} />
  );
}
