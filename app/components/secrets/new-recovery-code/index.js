import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { EmptyState } from 'components/common/empty-state';
import { Notice } from 'components/common/notice';
import { Screen } from 'components/common/screen';
import { Section } from 'components/common/section';
import { Text } from 'components/common/text';
import { RecoveryCodeForm } from 'components/secrets/recovery-code-form';
import { formatRecoveryCode, normalizeRecoveryCode, RECOVERY_LINE_LENGTH } from 'helpers/secrets/recovery-code';
import { useHardwareBack } from 'hooks/use-hardware-back';
import styles from './styles';

/** Shows `code`, which is null while it loads, then has the user type its last line back. */
export function NewRecoveryCode({ code, canPostpone, isBusy, onConfirm, onBack }) {
  const { t } = useTranslation();
  const [step, setStep] = useState('display');
  const goBack = () => (step === 'display' ? onBack() : setStep('display'));
  useHardwareBack(goBack);

  if (step !== 'display') {
    return (
      <RecoveryCodeForm
        body={t('secrets.recovery.confirmBody')}
        label={t('secrets.recovery.lastLine')}
        error={step === 'mismatch' && t('secrets.recovery.mismatch')}
        isBusy={isBusy}
        onSubmit={text =>
          [code, code.slice(-RECOVERY_LINE_LENGTH)].includes(normalizeRecoveryCode(text))
            ? onConfirm()
            : setStep('mismatch')
        }
        onBack={goBack}
      />
    );
  }
  return (
    <Screen
      title={t('secrets.recovery.title')}
      onBack={goBack}
      tray={
        <>
          <Button label={t('secrets.recovery.written')} disabled={!code} onPress={() => setStep('confirm')} />
          {canPostpone && <Button variant="text" label={t('secrets.recovery.postpone')} onPress={goBack} />}
        </>
      }
    >
      <Section isPadded>
        <Text>{t('secrets.recovery.displayBody')}</Text>
        {code && (
          <View testID="recovery-code" style={styles.code}>
            <Text variant="headline" isCentered style={styles.digits}>
              {formatRecoveryCode(code)}
            </Text>
          </View>
        )}
        <Notice tone="warning" text={t('secrets.recovery.shownOnce')} />
      </Section>
    </Screen>
  );
}

export function LockedRecoveryCode({ onUnlock, onBack }) {
  const { t } = useTranslation();
  useHardwareBack(onBack);
  return (
    <Screen title={t('secrets.recovery.title')} onBack={onBack}>
      <EmptyState
        icon="lock-outline"
        title={t('secrets.recovery.hiddenTitle')}
        body={t('secrets.recovery.hiddenBody')}
        actionLabel={t('secrets.recovery.show')}
        onAction={onUnlock}
      />
    </Screen>
  );
}
