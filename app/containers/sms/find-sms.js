import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from 'components/common/notice';
import { useJournalQuery } from 'containers/use-journal-query';
import { selectIsLocked } from 'redux-modules/secrets';
import { loadFind } from 'redux-modules/find-records';
import { LockedSmsContainer } from './locked-sms';
import { SmsFormContainer } from './sms-form';

export function FindSmsContainer({ findId, onClose }) {
  const { t } = useTranslation();
  const isLocked = useSelector(selectIsLocked);
  const find = useJournalQuery(loadFind, findId);
  return !find && isLocked ? (
    <LockedSmsContainer onClose={onClose} />
  ) : (
    <SmsFormContainer
      position={find}
      messageTitle={t('sms.messageTitles.find')}
      notices={!find && <Notice tone="warning" text={t('sms.findUnavailable')} />}
      onClose={onClose}
    />
  );
}
