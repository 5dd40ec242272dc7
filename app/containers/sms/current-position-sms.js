import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from 'components/common/notice';
import { LocationNoticeContainer } from 'containers/map/location-notice';
import { useFormatters } from 'hooks/use-formatters';
import { selectCurrentPosition, selectLastPosition, selectRoughPosition } from 'redux-modules/location';
import { SmsFormContainer } from './sms-form';

/** Follows the position at any accuracy. Without one it sends the last, with its time, which still helps a search. */
export function CurrentPositionSmsContainer(props) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isAccurate = useSelector(state => selectCurrentPosition(state) !== null);
  const roughPosition = useSelector(selectRoughPosition);
  const lastPosition = useSelector(selectLastPosition);
  const outdatedTime = !roughPosition &&
    lastPosition && { date: formatDate(lastPosition.receivedAt), time: formatTime(lastPosition.receivedAt) };
  const notices = (
    <>
      <LocationNoticeContainer />
      {outdatedTime && <Notice tone="danger" icon="clock-alert-outline" text={t('sms.outdatedPosition')} />}
    </>
  );
  return (
    <SmsFormContainer
      {...props}
      position={roughPosition ?? lastPosition}
      note={outdatedTime && t('sms.outdatedNote', outdatedTime)}
      messageTitle={t('sms.messageTitles.currentPosition')}
      notices={!isAccurate && notices}
    />
  );
}
