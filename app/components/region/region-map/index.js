import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from 'components/common/icon-button';
import { BaseMap } from 'components/map/base-map';
import { OverviewLayers } from 'components/map/overview-layers';
import { VillageLayer } from 'components/map/overview-layers/village-layer';
import { Attribution } from 'components/region/attribution';
import { RegionLayers } from 'components/region/region-layers';
import { ZOOM_LEVELS } from 'config/map';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { useMapComponents } from 'hooks/use-platform';
import styles from './styles';

/**
 * The overview with the ready `region`, which may be null. `children` are further layers and `overlay` covers the map.
 * `controls`, `{ onViewportChange, onCameraIdle, getOwnPosition }`, adds camera buttons, since a pinch is hard in
 * gloves; `initialViewState` must then have a `zoom`, and `getOwnPosition` is null while the position is unknown.
 */
export function RegionMap({ region, mapStyle, initialViewState, controls, overlay, children }) {
  const { t } = useTranslation();
  const { Camera } = useMapComponents();
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  const cameraRef = useRef(null);
  const zoomRef = useRef(initialViewState.zoom);

  function reportViewport({ nativeEvent: { center, zoom } }) {
    zoomRef.current = zoom;
    controls?.onViewportChange({ center, zoom });
  }

  function reportIdleCamera(event) {
    const { center, zoom } = event.nativeEvent;
    reportViewport(event);
    controls?.onCameraIdle({ center, zoom });
  }

  const changeZoom = step => cameraRef.current?.zoomTo(Math.round(zoomRef.current) + step, { duration: 0 });
  const showOwnPosition = () => cameraRef.current?.jumpTo({ center: toCoordinates(controls.getOwnPosition()) });

  return (
    <View style={styles.container}>
      <BaseMap
        testID="region-map"
        onDidFinishLoadingStyle={() => setIsMapLoaded(true)}
        onRegionIsChanging={reportViewport}
        onRegionDidChange={reportIdleCamera}
      >
        <Camera
          ref={cameraRef}
          initialViewState={initialViewState}
          minZoom={ZOOM_LEVELS.min}
          maxZoom={ZOOM_LEVELS.walk}
        />
        <OverviewLayers />
        <VillageLayer />
        {region && <RegionLayers region={region} mapStyle={mapStyle} />}
        {children}
      </BaseMap>
      <View style={styles.attribution}>
        <Attribution region={region} mapStyle={mapStyle} />
      </View>
      {overlay}
      {controls && isMapLoaded && (
        <View style={styles.cameraButtons}>
          <IconButton
            isFloating
            icon="crosshairs"
            label={t('map.locate')}
            disabled={!controls.getOwnPosition}
            onPress={showOwnPosition}
          />
          <IconButton isFloating isRepeatable icon="minus" label={t('map.zoomOut')} onPress={() => changeZoom(-1)} />
          <IconButton isFloating isRepeatable icon="plus" label={t('map.zoomIn')} onPress={() => changeZoom(1)} />
        </View>
      )}
    </View>
  );
}
