import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectMapViewKey } from 'redux-modules/map';
import { selectIsLocked } from 'redux-modules/secrets';
import { LockedSmsContainer } from './locked-sms';
import { SmsFormContainer } from './sms-form';

/** `position` may be a secret place, so it is hidden once the map has been cleared of them. */
export function PointSmsContainer({ position, onClose }) {
  const { t } = useTranslation();
  const isLocked = useSelector(selectIsLocked);
  const viewKey = useSelector(selectMapViewKey);
  const [initialViewKey] = useState(viewKey);
  return isLocked && viewKey !== initialViewKey ? (
    <LockedSmsContainer onClose={onClose} />
  ) : (
    <SmsFormContainer position={position} messageTitle={t('sms.messageTitles.point')} onClose={onClose} />
  );
}
