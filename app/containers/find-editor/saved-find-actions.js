import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';
import { IconButton } from 'components/common/icon-button';

/** The top bar's SMS and Delete buttons. `onDelete` is called after the confirmation. */
export function SavedFindActionsContainer({ onSendSms, onDelete }) {
  const { t } = useTranslation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    onDelete();
  }

  return (
    <>
      <IconButton icon="message-arrow-right-outline" label={t('editor.sendSms')} onPress={onSendSms} />
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t('editor.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title={t('editor.deleteTitle')}
          body={t('editor.deleteBody')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
