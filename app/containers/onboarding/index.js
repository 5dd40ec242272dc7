import { useDispatch, useSelector } from 'react-redux';
import { LocationPrompt } from 'components/onboarding/location-prompt';
import { Welcome } from 'components/onboarding/welcome';
import { acceptDisclaimer, selectIsDisclaimerAccepted, showTabs } from 'redux-modules/app';
import { requestLocationPermission } from 'redux-modules/location';

export function OnboardingContainer() {
  const dispatch = useDispatch();
  const isDisclaimerAccepted = useSelector(selectIsDisclaimerAccepted);
  const finishOnboarding = () => dispatch(showTabs());

  return isDisclaimerAccepted ? (
    <LocationPrompt
      onAllow={() => dispatch(requestLocationPermission()).finally(finishOnboarding)}
      onSkip={finishOnboarding}
    />
  ) : (
    <Welcome onAccept={() => dispatch(acceptDisclaimer())} />
  );
}
