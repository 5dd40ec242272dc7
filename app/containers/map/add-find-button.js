import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MapButton } from 'components/map/map-button';
import { addFindHere } from 'redux-modules/find-editor/open-editor';
import { selectIsLocationDenied } from 'redux-modules/location';

export function AddFindButtonContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLocationDenied = useSelector(selectIsLocationDenied);
  return (
    <MapButton
      icon="basket-plus"
      fillColor="find"
      label={t('map.addFind')}
      disabled={isLocationDenied}
      onPress={() => dispatch(addFindHere())}
    />
  );
}
