import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { LockedRecoveryCode, NewRecoveryCode } from 'components/secrets/new-recovery-code';
import { useAsyncAction } from 'hooks/use-async-action';
import { reportError, showMessage } from 'redux-modules/messages';
import { selectActiveTrack } from 'redux-modules/recording';
import { recoveryCodeHidden, recoveryCodeShown, requireUnlock, selectIsLocked } from 'redux-modules/secrets';
import { confirmRecoveryCode, loadPendingRecoveryCode } from 'redux-modules/secrets/recovery-code';

/** Shows the pending recovery code until it is confirmed. A lock hides it, and an unlock brings the same code back. */
export function RecoveryCodeContainer({ onClose }) {
  const dispatch = useDispatch();
  return useSelector(selectIsLocked) ? (
    <LockedRecoveryCode onUnlock={() => dispatch(requireUnlock())} onBack={() => onClose()} />
  ) : (
    <PendingCodeContainer onClose={onClose} />
  );
}

function PendingCodeContainer({ onClose }) {
  const dispatch = useDispatch();
  const isTrackActive = useSelector(state => selectActiveTrack(state) !== null);
  const [code, setCode] = useState(null);
  const [runAction, isBusy] = useAsyncAction(error => dispatch(reportError(error)));

  useEffect(() => {
    dispatch(loadPendingRecoveryCode()).then(setCode, error => dispatch(reportError(error)));
    dispatch(recoveryCodeShown());
    return () => void dispatch(recoveryCodeHidden());
  }, [dispatch]);

  const confirmCode = () =>
    runAction(async () => {
      await dispatch(confirmRecoveryCode());
      dispatch(showMessage({ key: 'secrets.recovery.confirmed' }));
      await onClose();
    });

  return (
    <NewRecoveryCode code={code} canPostpone={isTrackActive} isBusy={isBusy} onConfirm={confirmCode} onBack={onClose} />
  );
}
