import { useTranslation } from 'react-i18next';
import { Button } from 'components/common/button';
import { Notice } from 'components/common/notice';
import { Screen } from 'components/common/screen';
import { DownloadLayer } from 'components/region/download-layer';
import { DownloadTray } from 'components/region/download-tray';
import { RegionMap } from 'components/region/region-map';
import { RegionSummary } from 'components/region/region-summary';

const BOUNDS_PADDING = { top: 32, right: 32, bottom: 32, left: 32 };

/** The Offline Region screen with a ready `region`, a `download`, or both. */
export function RegionStatus({ region, download, mapStyle, isConfigured, onDelete, onBack, ...actions }) {
  const { t } = useTranslation();
  const { bbox } = download ?? region;

  function renderTray() {
    if (!isConfigured) {
      return <Notice text={t('region.unconfiguredBody')} />;
    }
    return download ? (
      <DownloadTray download={download} hasReadyRegion={Boolean(region)} {...actions} />
    ) : (
      <Button variant="secondary" label={t('region.chooseAnother')} onPress={actions.onChooseAnother} />
    );
  }

  return (
    <Screen title={t('region.title')} isScrollable={false} tray={renderTray()} onBack={onBack}>
      {region && !download?.partialResult && (
        <RegionSummary region={region} isPrevious={Boolean(download)} onDelete={onDelete} />
      )}
      {/* Each status has a tray of another height, so the bounds are fitted again. */}
      <RegionMap
        key={download?.status}
        region={region}
        mapStyle={mapStyle}
        initialViewState={{ bounds: bbox, padding: BOUNDS_PADDING }}
      >
        {download && <DownloadLayer bbox={bbox} />}
      </RegionMap>
    </Screen>
  );
}
