import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';

export function DeleteTrackSheet({ name, ...props }) {
  const { t } = useTranslation();
  return <ConfirmationSheet title={t('tracks.deleteTitle')} body={t('tracks.deleteBody', { name })} {...props} />;
}
