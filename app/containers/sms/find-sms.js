import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from 'components/common/notice';
import { selectIsLocked, selectSecretFinds } from 'redux-modules/secrets';
import { loadOrdinaryFind } from 'redux-modules/find-records';
import { LockedSmsContainer } from './locked-sms';
import { SmsFormContainer } from './sms-form';

/** A secret find is selected on each render and never copied, so a lock removes it from the screen. */
export function FindSmsContainer({ findId, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLocked = useSelector(selectIsLocked);
  const secretFinds = useSelector(selectSecretFinds);
  const ordinaryFind = useMemo(() => dispatch(loadOrdinaryFind(findId)), [dispatch, findId]);
  const find = ordinaryFind ?? secretFinds.find(({ id }) => id === findId);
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
