import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { IconButton } from 'components/common/icon-button';
import { openMapSheet } from 'redux-modules/map';

export function LayersButtonContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <IconButton
      isFloating
      icon="layers-outline"
      label={t('map.layers')}
      onPress={() => dispatch(openMapSheet({ type: 'layers' }))}
    />
  );
}
