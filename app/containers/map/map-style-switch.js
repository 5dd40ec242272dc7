import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Row } from 'components/common/row';
import { MapStyleSwitch } from 'components/region/map-style-switch';
import { SCREENS } from 'config/screens';
import { listTileSources } from 'helpers/tiles/tile-sources';
import { usePlatform } from 'hooks/use-platform';
import { useRouter } from 'hooks/use-router';
import { closeMapSheet } from 'redux-modules/map';
import { selectDisplayedStyle, selectReadyRegion } from 'redux-modules/region';
import { updateSetting } from 'redux-modules/settings';

export function MapStyleSwitchContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const router = useRouter();
  const tileSources = listTileSources(usePlatform().config);
  const region = useSelector(selectReadyRegion);
  const selectedStyle = useSelector(selectDisplayedStyle);

  function getStyleState(style) {
    if (region?.archives[style]) {
      return 'ready';
    }
    return tileSources.some(source => source.style === style) ? 'missing' : 'unavailable';
  }

  function openRegionScreen() {
    dispatch(closeMapSheet());
    router.pushScreen(SCREENS.offlineRegion);
  }

  return (
    <>
      <MapStyleSwitch
        selectedStyle={selectedStyle}
        getStyleState={getStyleState}
        onChange={style => dispatch(updateSetting('mapStyle', style))}
      />
      {!region && tileSources.length > 0 && (
        <Row icon="download" title={t('region.downloadMap')} trailingIcon="chevron-right" onPress={openRegionScreen} />
      )}
    </>
  );
}
