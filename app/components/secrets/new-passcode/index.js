import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from 'components/common/screen';
import { Keypad } from 'components/secrets/keypad';
import { KeypadPrompt } from 'components/secrets/keypad-prompt';

/** Asks for a new passcode twice. */
export function NewPasscode({ isBusy, onComplete, onBack }) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState({});
  const { firstEntry, hasMismatch } = progress;

  function submitEntry(passcode) {
    if (passcode === firstEntry) {
      onComplete(passcode);
    } else {
      setProgress(firstEntry ? { hasMismatch: true } : { firstEntry: passcode });
    }
  }

  return (
    <Screen title={t('secrets.setup.passcodeTitle')} onBack={onBack}>
      <Keypad isBusy={isBusy} onSubmit={submitEntry}>
        <KeypadPrompt
          text={firstEntry ? t('secrets.setup.repeatPasscode') : t('secrets.setup.choosePasscode')}
          error={hasMismatch && t('secrets.setup.mismatch')}
        />
      </Keypad>
    </Screen>
  );
}
