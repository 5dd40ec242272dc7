import { useDispatch, useSelector } from 'react-redux';
import { LocationNotice } from 'components/location-notice';
import {
  enableLocation,
  selectCurrentPosition,
  selectLastPosition,
  selectLocationStatus
} from 'redux-modules/location';

const STATUSES_WITH_BUTTON = ['denied', 'approximate', 'disabled'];

export function LocationNoticeContainer() {
  const dispatch = useDispatch();
  const status = useSelector(selectLocationStatus);
  const hasButton = STATUSES_WITH_BUTTON.includes(status);
  const receivedAt = useSelector(state =>
    hasButton || selectCurrentPosition(state) ? null : (selectLastPosition(state)?.receivedAt ?? null)
  );
  return (
    status !== 'good' && (
      <LocationNotice
        key={receivedAt}
        status={status}
        receivedAt={receivedAt}
        onEnable={hasButton ? () => dispatch(enableLocation()) : undefined}
      />
    )
  );
}
