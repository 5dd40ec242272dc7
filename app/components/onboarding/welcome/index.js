import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';
import { Disclaimer } from 'components/onboarding/disclaimer';

export function Welcome({ onAccept }) {
  const { t } = useTranslation();
  return (
    <Screen tray={<Button label={t('onboarding.accept')} onPress={onAccept} />}>
      <EmptyState title={t('common.appName')} body={t('onboarding.tagline')} />
      <Disclaimer />
    </Screen>
  );
}
