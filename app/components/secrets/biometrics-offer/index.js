import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { LoadingState } from 'components/common/loading-state';
import { Screen } from 'components/common/screen';

export function BiometricsOffer({ isBusy, onAnswer, onBack }) {
  const { t } = useTranslation();
  const tray = (
    <>
      <Button label={t('secrets.setup.acceptBiometrics')} disabled={isBusy} onPress={() => onAnswer(true)} />
      <Button
        variant="secondary"
        label={t('secrets.setup.declineBiometrics')}
        disabled={isBusy}
        onPress={() => onAnswer(false)}
      />
    </>
  );
  return (
    <Screen title={t('secrets.title')} onBack={onBack} tray={tray}>
      {isBusy ? (
        <LoadingState />
      ) : (
        <EmptyState icon="fingerprint" title={t('secrets.biometrics')} body={t('secrets.biometricsWarning')} />
      )}
    </Screen>
  );
}
