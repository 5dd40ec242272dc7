import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from 'components/common/icon-button';
import { BaseMap } from 'components/map/base-map';
import { OverviewLayers } from 'components/map/overview-layers';
import { Attribution } from 'components/region/attribution';
import { RegionLayers } from 'components/region/region-layers';
import { ZOOM_LEVELS } from 'config/map';
import { useMapComponents } from 'hooks/use-platform';
import styles from './styles';

/**
 * The overview with the ready `region`, which may be null. `children` are further layers and `overlay` covers the map.
 * With `onViewportChange`, `initialViewState` must have a `zoom`, and buttons change it: a pinch is hard in gloves.
 */
export function RegionMap({ region, mapStyle, initialViewState, onViewportChange, overlay, children }) {
  const { t } = useTranslation();
  const { Camera } = useMapComponents();
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  const cameraRef = useRef(null);
  const zoomRef = useRef(initialViewState.zoom);

  function reportViewport({ nativeEvent: { center, zoom } }) {
    zoomRef.current = zoom;
    onViewportChange?.({ center, zoom });
  }

  const changeZoom = step => cameraRef.current?.zoomTo(Math.round(zoomRef.current) + step, { duration: 0 });

  return (
    <View style={styles.container}>
      <BaseMap
        testID="region-map"
        onDidFinishLoadingStyle={() => setIsMapLoaded(true)}
        onRegionIsChanging={reportViewport}
        onRegionDidChange={reportViewport}
      >
        <Camera
          ref={cameraRef}
          initialViewState={initialViewState}
          minZoom={ZOOM_LEVELS.min}
          maxZoom={ZOOM_LEVELS.walk}
        />
        <OverviewLayers />
        {region && <RegionLayers region={region} mapStyle={mapStyle} />}
        {children}
      </BaseMap>
      <View style={styles.attribution}>
        <Attribution region={region} mapStyle={mapStyle} />
      </View>
      {overlay}
      {onViewportChange && isMapLoaded && (
        <View style={styles.zoomButtons}>
          <IconButton isFloating icon="minus" label={t('region.zoomOut')} onPress={() => changeZoom(-1)} />
          <IconButton isFloating icon="plus" label={t('region.zoomIn')} onPress={() => changeZoom(1)} />
        </View>
      )}
    </View>
  );
}
