import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { Screen } from 'components/common/screen';
import { Text } from 'components/common/text';
import { RegionMap } from 'components/region/region-map';
import { SelectionFrame } from 'components/region/selection-frame';
import { useRegionFormatters } from 'components/region/use-region-formatters';
import { extendToGrid, getFrameBbox } from 'helpers/map/selection-frame';
import { planDownload } from 'helpers/tiles/plan-download';

/** The Offline Region screen while an area is chosen. `region` is the ready region or null; `children` are layers. */
export function RegionPicker({
  region,
  mapStyle,
  initialSelection,
  config,
  freeBytes,
  isExtendedToGrid,
  getOwnPosition,
  onCameraIdle,
  onDownload,
  onBack,
  children
}) {
  const { t } = useTranslation();
  const { formatArea, formatSize } = useRegionFormatters();
  const [viewport, setViewport] = useState(initialSelection.viewport);
  const [frame, setFrame] = useState(initialSelection.frame);
  const frameBbox = getFrameBbox(frame, viewport);
  const bbox = isExtendedToGrid ? extendToGrid(frameBbox) : frameBbox;
  const { areaKm2, estimatedBytes, exceededLimit, sources } = planDownload({ bbox, config, freeBytes });

  const tray = (
    <>
      <View>
        <Text variant="title">
          {t('region.estimate', { area: formatArea(areaKm2), size: formatSize(estimatedBytes) })}
        </Text>
        {exceededLimit ? (
          <Text role="alert" variant="caption" color="danger">
            {t(`region.failures.${exceededLimit}`)}
          </Text>
        ) : (
          <Text variant="caption" color="secondaryText">
            {region ? t('region.replacementHint') : t('region.selectionHint')}
            {sources.length === 1 && ` ${t(`region.onlyStyle.${sources[0].style}`)}`}
          </Text>
        )}
      </View>
      <Button
        icon="download"
        label={t('region.download')}
        disabled={Boolean(exceededLimit)}
        onPress={() => onDownload(bbox)}
      />
    </>
  );
  return (
    <Screen title={t('region.title')} isScrollable={false} tray={tray} onBack={onBack}>
      <RegionMap
        region={region}
        mapStyle={mapStyle}
        initialViewState={initialSelection.viewport}
        controls={{ onViewportChange: setViewport, onCameraIdle, getOwnPosition }}
        overlay={<SelectionFrame frame={frame} isInvalid={Boolean(exceededLimit)} onChange={setFrame} />}
      >
        {children}
      </RegionMap>
    </Screen>
  );
}
