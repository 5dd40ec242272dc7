import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { IconButton } from 'components/common/icon-button';
import { Screen } from 'components/common/screen';
import { Keypad } from 'components/secrets/keypad';
import { KeypadPrompt } from 'components/secrets/keypad-prompt';
import { LockoutCountdown } from 'components/secrets/lockout-countdown';

export function PasscodeUnlock({ error, lockoutEndMs, isBusy, onSubmit, onBiometrics, onRecover, onBack }) {
  const { t } = useTranslation();
  // A third attempt starts its lockout before the check, and a correct passcode ends it again.
  const isLockedOut = lockoutEndMs !== null && !isBusy;
  return (
    <Screen
      title={t('secrets.title')}
      onBack={onBack}
      actions={
        onBiometrics && (
          <IconButton
            icon="fingerprint"
            color="accent"
            label={t('secrets.unlock.useBiometrics')}
            onPress={onBiometrics}
          />
        )
      }
      tray={<Button variant="text" label={t('secrets.unlock.forgot')} onPress={onRecover} />}
    >
      {isLockedOut ? (
        <LockoutCountdown endMs={lockoutEndMs} />
      ) : (
        <Keypad isBusy={isBusy} onSubmit={onSubmit}>
          <KeypadPrompt text={t('secrets.unlock.prompt')} error={error} />
        </Keypad>
      )}
    </Screen>
  );
}
