import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';
import { RegionStatus } from 'components/region/region-status';
import { listTileSources } from 'helpers/tiles/tile-sources';
import { usePlatform } from 'hooks/use-platform';
import {
  deleteRegion,
  discardDownload,
  downloadRegion,
  selectDisplayedStyle,
  selectDownload,
  selectReadyRegion
} from 'redux-modules/region';
import { RegionPickerContainer } from './region-picker';

/** With `isInitiallyPicking` the screen opens on the choice of a new area although a region is ready. */
export function OfflineRegionContainer({ isInitiallyPicking = false, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isConfigured = listTileSources(usePlatform().config).length > 0;
  const region = useSelector(selectReadyRegion);
  const download = useSelector(selectDownload);
  const mapStyle = useSelector(selectDisplayedStyle);
  // Null, or the props of the picker that the user asked for.
  const [pickerProps, setPickerProps] = useState(isInitiallyPicking ? {} : null);
  const screenProps = { region, mapStyle, onBack: () => onClose() };

  function startDownload(bbox) {
    setPickerProps(null);
    dispatch(downloadRegion(bbox));
  }

  function openPicker() {
    setPickerProps({ initialBbox: download?.bbox });
    if (download) {
      dispatch(discardDownload());
    }
  }

  if (!isConfigured && !region) {
    return (
      <Screen title={t('region.title')} onBack={screenProps.onBack}>
        <EmptyState
          icon="cloud-off-outline"
          title={t('region.unconfiguredTitle')}
          body={t('region.unconfiguredBody')}
        />
      </Screen>
    );
  }
  if (isConfigured && !download && (pickerProps || !region)) {
    return <RegionPickerContainer {...screenProps} {...pickerProps} onDownload={startDownload} />;
  }
  return (
    <RegionStatus
      {...screenProps}
      download={download}
      isConfigured={isConfigured}
      onRetry={() => startDownload(download.bbox)}
      onCancel={region ? () => dispatch(discardDownload()) : openPicker}
      onChooseAnother={openPicker}
      onDelete={() => dispatch(deleteRegion())}
    />
  );
}
