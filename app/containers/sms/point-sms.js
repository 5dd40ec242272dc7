import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsLocked } from 'redux-modules/secrets';
import { LockedSmsContainer } from './locked-sms';
import { SmsFormContainer } from './sms-form';

/** A `position` chosen while secret finds were on the map may be one of them, so a lock hides it. */
export function PointSmsContainer({ position, onClose }) {
  const { t } = useTranslation();
  const isLocked = useSelector(selectIsLocked);
  const [wasChosenUnlocked] = useState(!isLocked);
  return isLocked && wasChosenUnlocked ? (
    <LockedSmsContainer onClose={onClose} />
  ) : (
    <SmsFormContainer position={position} messageTitle={t('sms.messageTitles.point')} onClose={onClose} />
  );
}
