import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { Notice } from 'components/common/notice';
import { Screen } from 'components/common/screen';
import { Section } from 'components/common/section';
import { Text } from 'components/common/text';
import { RecoveryCodeForm } from 'components/secrets/recovery-code-form';
import { generateRecoveryCode, normalizeRecoveryCode, splitRecoveryCode } from 'helpers/secrets/recovery-code';
import styles from './styles';

/** Shows a new recovery code, then has the user type its last line back. */
export function NewRecoveryCode({ isBusy, onComplete, onBack }) {
  const { t } = useTranslation();
  const [code] = useState(generateRecoveryCode);
  const [step, setStep] = useState('display');
  const lines = splitRecoveryCode(code);

  if (step !== 'display') {
    return (
      <RecoveryCodeForm
        body={t('secrets.recovery.confirmBody')}
        label={t('secrets.recovery.lastLine')}
        error={step === 'mismatch' && t('secrets.recovery.mismatch')}
        isBusy={isBusy}
        onSubmit={text =>
          normalizeRecoveryCode(text) === normalizeRecoveryCode(lines[lines.length - 1])
            ? onComplete(code)
            : setStep('mismatch')
        }
        onBack={() => setStep('display')}
      />
    );
  }
  return (
    <Screen
      title={t('secrets.recovery.title')}
      onBack={onBack}
      tray={<Button label={t('secrets.recovery.written')} onPress={() => setStep('confirm')} />}
    >
      <Section isPadded>
        <Text>{t('secrets.recovery.displayBody')}</Text>
        <View testID="recovery-code" style={styles.code}>
          <Text variant="headline" isCentered style={styles.digits}>
            {lines.join('\n')}
          </Text>
        </View>
        <Notice tone="warning" text={t('secrets.recovery.shownOnce')} />
      </Section>
    </Screen>
  );
}
