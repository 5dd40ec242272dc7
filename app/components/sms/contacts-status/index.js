import { useTranslation } from 'react-i18next';
import { LoadingState } from 'components/common/loading-state';
import { Notice } from 'components/common/notice';
import { Stack } from 'components/common/stack';

const ACTION_KEYS = { denied: 'sms.allowContacts', failed: 'common.retry' };

/** Says why no contact is listed. `status` is 'loading', 'denied', 'failed', 'empty' or 'noMatches'. */
export function ContactsStatus({ status, onRetry }) {
  const { t } = useTranslation();
  const actionKey = ACTION_KEYS[status];
  return status === 'loading' ? (
    <LoadingState />
  ) : (
    <Stack isPadded>
      <Notice
        icon="account-box-outline"
        text={t(`sms.contactStatuses.${status}`)}
        actionLabel={actionKey && t(actionKey)}
        onAction={actionKey && onRetry}
      />
    </Stack>
  );
}
