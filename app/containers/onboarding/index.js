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
function RestoreStep({ onClose }) {
  useHardwareBack(onClose);
  return <RestoreContainer onClose={onClose} />;
}

export function OnboardingContainer() {
  const dispatch = useDispatch();
  const isDisclaimerAccepted = useSelector(selectIsDisclaimerAccepted);
  const isProtected = useSelector(selectIsProtected);
  const [isRestoreShown, setIsRestoreShown] = useState(false);
  const finishOnboarding = () => dispatch(showTabs());

  if (isRestoreShown) {
 return <RestoreStep onClose={() => setIsRestoreShown(false)} />;
}
  return isDisclaimerAccepted ? (
    <LocationPrompt
      onAllow={() => dispatch(requestLocationPermission()).finally(finishOnboarding)}
      onSkip={finishOnboarding}
    />
  ) : (
    <Welcome onAccept={() => dispatch(acceptDisclaimer())} onRestore={!isProtected && (() => setIsRestoreShown(true))} />
  );
}
