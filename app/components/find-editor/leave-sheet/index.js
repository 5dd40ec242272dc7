import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Sheet } from 'components/common/sheet';

export function LeaveSheet({ onSave, onDiscard, onCancel }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('editor.leaveTitle')} onDismiss={onCancel}>
      <Button label={t('editor.saveChanges')} onPress={onSave} />
      <Button variant="danger" label={t('editor.discard')} onPress={onDiscard} />
    </Sheet>
  );
}
