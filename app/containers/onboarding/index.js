import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { LocationPrompt } from 'components/onboarding/location-prompt';
import { Welcome } from 'components/onboarding/welcome';
import { RestoreContainer } from 'containers/transfer/restore';
import { useHardwareBack } from 'hooks/use-hardware-back';
import { acceptDisclaimer, selectIsDisclaimerAccepted, showTabs } from 'redux-modules/app';
import { requestLocationPermission } from 'redux-modules/location';
import { selectIsProtected } from 'redux-modules/secrets';

/** Onboarding has no stack to push a screen on. */
function RestoreStep(props) {
  useHardwareBack(props.onClose);
  return <RestoreContainer {...props} />;
}

export function OnboardingContainer({ stagedBackup }) {
  const dispatch = useDispatch();
  const isDisclaimerAccepted = useSelector(selectIsDisclaimerAccepted);
  const isProtected = useSelector(selectIsProtected);
  const [restoreProps, setRestoreProps] = useState(stagedBackup && { stagedBackup });
  const finishOnboarding = () => dispatch(showTabs());

  if (restoreProps) {
    return <RestoreStep {...restoreProps} onClose={() => setRestoreProps(null)} />;
  }
  return isDisclaimerAccepted ? (
    <LocationPrompt
      onAllow={() => dispatch(requestLocationPermission()).finally(finishOnboarding)}
      onSkip={finishOnboarding}
    />
  ) : (
    <Welcome onAccept={() => dispatch(acceptDisclaimer())} onRestore={!isProtected && (() => setRestoreProps({}))} />
  );
}
