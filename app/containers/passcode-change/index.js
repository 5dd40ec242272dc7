import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { NewPasscode } from 'components/secrets/new-passcode';
import { useAsyncAction } from 'hooks/use-async-action';
import { reportError, showMessage } from 'redux-modules/messages';
import { selectIsLocked } from 'redux-modules/secrets';
import { changePasscode } from 'redux-modules/secrets/protection';

/** A lock closes it, and the old passcode stays valid. */
export function PasscodeChangeContainer({ onClose }) {
  const dispatch = useDispatch();
  const isLocked = useSelector(selectIsLocked);
  const [runAction, isBusy] = useAsyncAction(error => dispatch(reportError(error)));
  const [isSaved, setIsSaved] = useState(false);
  const isInterrupted = isLocked && !isBusy && !isSaved;

  useEffect(() => {
    if (isInterrupted) {
      dispatch(showMessage({ key: 'secrets.settings.changeInterrupted' }));
      onClose();
    }
  }, [dispatch, isInterrupted, onClose]);

  const savePasscode = passcode =>
    runAction(async () => {
      await dispatch(changePasscode(passcode));
      setIsSaved(true);
      dispatch(showMessage({ key: 'secrets.settings.passcodeChanged' }));
      await onClose();
    });

  return !isLocked && <NewPasscode isBusy={isBusy} onComplete={savePasscode} onBack={onClose} />;
}
