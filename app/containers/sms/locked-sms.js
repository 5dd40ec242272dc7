import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';
import { requireUnlock } from 'redux-modules/secrets';

export function LockedSmsContainer({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Screen title={t('sms.title')} onBack={onClose}>
      <EmptyState
        icon="lock-outline"
        title={t('sms.lockedTitle')}
        body={t('sms.lockedBody')}
        actionLabel={t('sms.unlock')}
        onAction={() => dispatch(requireUnlock())}
      />
    </Screen>
  );
}
