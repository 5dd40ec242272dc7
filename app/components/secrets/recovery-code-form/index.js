import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Screen } from 'components/common/screen';
import { Section } from 'components/common/section';
import { Text } from 'components/common/text';
import { TextField } from 'components/common/text-field';
import { MAX_FONT_SCALE, spacing, typography } from 'config/theme';
import { formatRecoveryCode, normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from 'helpers/secrets/recovery-code';

const MAX_TEXT_LENGTH = 100;

/** A multiline field grows by itself only on a phone. */
const computeMinHeight = text => text.split('\n').length * typography.body.lineHeight * MAX_FONT_SCALE + spacing.lg;

/** Asks for the recovery code or a part of it. */
export function RecoveryCodeForm({ body, label, error, isBusy, shouldClearCompleteCode, onSubmit, onBack, children }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // A partial code stays, because the user may be copying it from another app.
  if (shouldClearCompleteCode && normalizeRecoveryCode(text).length >= RECOVERY_CODE_LENGTH) {
    setText('');
  }
  return (
    <Screen
      title={t('secrets.recovery.title')}
      onBack={onBack}
      tray={<Button label={t('common.continue')} isBusy={isBusy} onPress={() => onSubmit(text)} />}
    >
      <Section isPadded>
        <Text>{body}</Text>
        <TextField
          multiline
          label={label}
          value={text}
          error={error}
          contentStyle={{ minHeight: computeMinHeight(text) }}
          maxLength={MAX_TEXT_LENGTH}
          keyboardType="number-pad"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={typedText => setText(formatRecoveryCode(normalizeRecoveryCode(typedText)))}
        />
        {children}
      </Section>
    </Screen>
  );
}
