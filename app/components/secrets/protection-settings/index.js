import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';
import { LoadingState } from 'components/common/loading-state';
import { Row } from 'components/common/row';
import { Screen } from 'components/common/screen';
import { Section } from 'components/common/section';
import { Stack } from 'components/common/stack';
import { SwitchRow } from 'components/common/switch-row';
import { Text } from 'components/common/text';

export function ProtectionSettings({
  isProtected,
  isBiometricsEnabled,
  isBusy,
  notices,
  onEnable,
  onDisable,
  onChangePasscode,
  onChangeBiometrics,
  onChangeRecoveryCode,
  onBack
}) {
  const { t } = useTranslation();
  const [isConfirmingDisable, setIsConfirmingDisable] = useState(false);

  function confirmDisable() {
    setIsConfirmingDisable(false);
    onDisable();
  }

  return (
    <Screen title={t('secrets.title')} onBack={onBack}>
      {notices}
      <Section>
        <SwitchRow
          title={t('secrets.settings.protect')}
          value={isProtected}
          disabled={isBusy}
          onChange={isEnabled => (isEnabled ? onEnable() : setIsConfirmingDisable(true))}
        />
      </Section>
      <Stack isPadded>
        <Text variant="caption" color="secondaryText">
          {t('secrets.settings.explanation')}
        </Text>
      </Stack>
      {isProtected && (
        <Section>
          <Row
            icon="dialpad"
            title={t('secrets.settings.changePasscode')}
            trailingIcon="chevron-right"
            disabled={isBusy}
            onPress={onChangePasscode}
          />
          <Row
            icon="key-outline"
            title={t('secrets.settings.changeRecoveryCode')}
            trailingIcon="chevron-right"
            disabled={isBusy}
            onPress={onChangeRecoveryCode}
          />
          <SwitchRow
            icon="fingerprint"
            title={t('secrets.biometrics')}
            subtitle={t('secrets.biometricsWarning')}
            value={isBiometricsEnabled}
            disabled={isBusy}
            onChange={onChangeBiometrics}
          />
        </Section>
      )}
      {isBusy && <LoadingState />}
      {isConfirmingDisable && (
        <ConfirmationSheet
          title={t('secrets.settings.disableTitle')}
          body={t('secrets.settings.disableBody')}
          confirmLabel={t('secrets.settings.disable')}
          onConfirm={confirmDisable}
          onCancel={() => setIsConfirmingDisable(false)}
        />
      )}
    </Screen>
  );
}
