import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from 'components/common/notice';
import { LocationNoticeContainer } from 'containers/map/location-notice';
import { useFormatters } from 'hooks/use-formatters';
import { selectCurrentPosition, selectLastPosition } from 'redux-modules/location';
import { SmsFormContainer } from './sms-form';

/** Follows the position. Without a signal it offers the last known one with its time, which still helps a search. */
export function CurrentPositionSmsContainer({ onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const position = useSelector(selectLastPosition);
  const isCurrent = useSelector(selectCurrentPosition) !== null;
  const notices = (
    <>
      <LocationNoticeContainer />
      {position && !isCurrent && (
        <Notice
          tone="danger"
          icon="clock-alert-outline"
          text={t('sms.outdatedPosition', {
            date: formatDate(position.timestamp),
            time: formatTime(position.timestamp)
          })}
        />
      )}
    </>
  );
  return (
    <SmsFormContainer
      position={position}
      messageTitle={t('sms.messageTitles.currentPosition')}
      notices={(!position || !isCurrent) && notices}
      onClose={onClose}
    />
  );
}
