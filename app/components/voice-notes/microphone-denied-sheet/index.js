import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';

export function MicrophoneDeniedSheet({ onOpenSettings, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('voiceNotes.deniedTitle')} onDismiss={onDismiss}>
      <Text>{t('voiceNotes.deniedBody')}</Text>
      <Button label={t('common.openSettings')} onPress={onOpenSettings} />
      <Button variant="text" label={t('common.notNow')} onPress={onDismiss} />
    </Sheet>
  );
}
