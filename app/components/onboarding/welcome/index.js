import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';
import { Disclaimer } from 'components/onboarding/disclaimer';

export function Welcome({ onAccept, onRestore }) {
  const { t } = useTranslation();
  const tray = (
    <>
      <Button label={t('onboarding.accept')} onPress={onAccept} />
      {onRestore && <Button variant="text" label={t('transfer.restore.action')} onPress={onRestore} />}
    </>
  );
  return (
    <Screen tray={tray}>
      <EmptyState title={t('common.appName')} body={t('onboarding.tagline')} />
      <Disclaimer />
    </Screen>
  );
}
