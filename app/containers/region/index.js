import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from 'components/common/empty-state';
import { Screen } from 'components/common/screen';
import { RegionStatus } from 'components/region/region-status';
import { listTileSources } from 'helpers/tiles/tile-sources';
import { usePlatform } from 'hooks/use-platform';
import { selectMapViewKey } from 'redux-modules/map';
import {
  acceptPartialDownload,
  deleteRegion,
  discardDownload,
  downloadRegion,
  failureSeen,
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
  const viewKey = useSelector(selectMapViewKey);
  // Null, or the props of the picker that the user asked for.
  const [pickerProps, setPickerProps] = useState(isInitiallyPicking ? {} : null);
  const screenProps = { region, mapStyle, onBack: () => onClose() };

  // A failure counts as seen when the user leaves this screen.
  useEffect(() => () => void dispatch(failureSeen()), [dispatch]);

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
    // A lock changes the key, which discards a camera that may be on a secret find.
    return <RegionPickerContainer key={viewKey} {...screenProps} {...pickerProps} onDownload={startDownload} />;
  }
  return (
    <RegionStatus
      {...screenProps}
      download={download}
      isConfigured={isConfigured}
      onAccept={() => dispatch(acceptPartialDownload())}
      onRetry={() => startDownload(download.bbox)}
      onCancel={region ? () => dispatch(discardDownload()) : openPicker}
      onChooseAnother={openPicker}
      onDelete={() => dispatch(deleteRegion())}
    />
  );
}
