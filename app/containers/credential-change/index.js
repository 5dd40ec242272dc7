import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { NewPasscode } from 'components/secrets/new-passcode';
import { NewRecoveryCode } from 'components/secrets/new-recovery-code';
import { useAsyncAction } from 'hooks/use-async-action';
import { reportError, showMessage } from 'redux-modules/messages';
import { selectIsLocked } from 'redux-modules/secrets';
import { changePasscode, changeRecoveryCode } from 'redux-modules/secrets/protection';

const CREDENTIALS = {
  passcode: { Form: NewPasscode, changeCredential: changePasscode, messageKey: 'secrets.settings.passcodeChanged' },
  recoveryCode: {
    Form: NewRecoveryCode,
    changeCredential: changeRecoveryCode,
    messageKey: 'secrets.settings.recoveryCodeChanged'
  }
};

/** Replaces the passcode or the recovery code. A lock closes it, and the old credential stays valid. */
export function CredentialChangeContainer({ credential, onClose }) {
  const dispatch = useDispatch();
  const isLocked = useSelector(selectIsLocked);
  const [runAction, isBusy] = useAsyncAction(error => dispatch(reportError(error)));
  const { Form, changeCredential, messageKey } = CREDENTIALS[credential];
  const [isSaved, setIsSaved] = useState(false);
  const isInterrupted = isLocked && !isBusy && !isSaved;

  useEffect(() => {
    if (isInterrupted) {
      dispatch(showMessage({ key: 'secrets.settings.changeInterrupted' }));
      onClose();
    }
  }, [dispatch, isInterrupted, onClose]);

  const saveCredential = value =>
    runAction(async () => {
      await dispatch(changeCredential(value));
      setIsSaved(true);
      dispatch(showMessage({ key: messageKey }));
      await onClose();
    });

  return !isLocked && <Form isBusy={isBusy} onComplete={saveCredential} onBack={onClose} />;
}
