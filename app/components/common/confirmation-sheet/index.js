import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';

/** Asks before a destructive action. */
export function ConfirmationSheet({ title, body, confirmLabel, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onDismiss={onCancel}>
      <Text>{body}</Text>
      <Button variant="danger" label={confirmLabel ?? t('common.delete')} onPress={onConfirm} />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
