import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from 'components/common/icon-button';
import { selectIsLocationDenied } from 'redux-modules/location';
import { followPosition, selectIsCameraFollowing } from 'redux-modules/map';

export function LocateButtonContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFollowing = useSelector(selectIsCameraFollowing);
  const isLocationDenied = useSelector(selectIsLocationDenied);
  return (
    <IconButton
      isFloating
      icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
      color={isFollowing ? 'track' : 'text'}
      label={t('map.locate')}
      disabled={isLocationDenied}
      onPress={() => dispatch(followPosition())}
    />
  );
}
