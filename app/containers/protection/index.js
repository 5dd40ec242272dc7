import { useDispatch, useSelector } from 'react-redux';
import { ProtectionSettings } from 'components/secrets/protection-settings';
import { SecretNoticesContainer } from 'containers/secret-notices';
import { useAsyncAction } from 'hooks/use-async-action';
import { reportError } from 'redux-modules/messages';
import { requireAuthentication, selectIsBiometricsEnabled, selectIsProtected } from 'redux-modules/secrets';
import { disableProtection, setBiometricsEnabled } from 'redux-modules/secrets/protection';
import { openPasscodeChange, openRecoveryCodeChange, requireProtection } from 'redux-modules/secrets/setup-screens';

export function ProtectionContainer({ onClose }) {
  const dispatch = useDispatch();
  const [runAction, isBusy] = useAsyncAction(error => dispatch(reportError(error)));
  const runAuthenticated = thunk => runAction(async () => (await dispatch(requireAuthentication())) && dispatch(thunk));

  return (
    <ProtectionSettings
      isProtected={useSelector(selectIsProtected)}
      isBiometricsEnabled={useSelector(selectIsBiometricsEnabled)}
      isBusy={isBusy}
      notices={<SecretNoticesContainer />}
      onEnable={() => dispatch(requireProtection())}
      onDisable={() => runAuthenticated(disableProtection())}
      onChangePasscode={() => dispatch(openPasscodeChange())}
      onChangeRecoveryCode={() => runAction(() => dispatch(openRecoveryCodeChange()))}
      onChangeBiometrics={isEnabled => runAuthenticated(setBiometricsEnabled(isEnabled))}
      onBack={onClose}
    />
  );
}
