import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';

export function LocationPrompt({ onAllow, onSkip }) {
  const { t } = useTranslation();
  const tray = (
    <>
      <Button label={t('onboarding.allowLocation')} onPress={onAllow} />
      <Button variant="text" label={t('common.notNow')} onPress={onSkip} />
    </>
  );
  return (
    <Screen tray={tray}>
      <EmptyState
        icon="map-marker-radius-outline"
        title={t('onboarding.locationTitle')}
        body={t('onboarding.locationBody')}
      />
    </Screen>
  );
}
