import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';

export function BiometricsOffer({ onAnswer, onBack }) {
  const { t } = useTranslation();
  const tray = (
    <>
      <Button label={t('secrets.setup.acceptBiometrics')} onPress={() => onAnswer(true)} />
      <Button variant="secondary" label={t('secrets.setup.declineBiometrics')} onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <Screen title={t('secrets.title')} onBack={onBack} tray={tray}>
      <EmptyState icon="fingerprint" title={t('secrets.biometrics')} body={t('secrets.biometricsWarning')} />
    </Screen>
  );
}
