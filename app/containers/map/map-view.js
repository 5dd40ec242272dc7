import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { BaseMap } from 'components/map/base-map';
import { OverviewLayers } from 'components/map/overview-layers';
import { PointLayer } from 'components/map/point-layer';
import { openMapSheet, releaseCamera, selectMapSheet, selectViewport, viewportChanged } from 'redux-modules/map';
import { FindLayerContainer } from './find-layer';
import { GuideLayerContainer } from './guidance-layer';
import { MapCameraContainer } from './map-camera';
import { GridLayerContainer } from './map-scale';
import { PositionLayerContainer } from './position-layer';
import { RegionLayersContainer } from './region-layers';
import { TrackLayerContainer } from './track-layer';
import { WaypointLayerContainer } from './waypoint-layer';
import { ZoneLayerContainer } from './zone-layer';

function PointLayerContainer() {
  const position = useSelector(state => selectMapSheet(state)?.position);
  return position && <PointLayer position={position} />;
}

export function MapViewContainer({ cameraPadding }) {
  const dispatch = useDispatch();
  const store = useStore();
  // Read before the map mounts: it reports a viewport at 0°, 0° until its camera exists.
  const [initialViewport] = useState(() => selectViewport(store.getState()));
  const [isMapLoaded, setIsMapLoaded] = useState(false);

  function openPointSheet({ nativeEvent }) {
    const [lon, lat] = nativeEvent.lngLat;
    dispatch(openMapSheet({ type: 'point', position: { lat, lon } }));
  }

  return (
    <BaseMap
      testID="map"
      touchRotate
      onDidFinishLoadingStyle={() => setIsMapLoaded(true)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && dispatch(releaseCamera())}
      onRegionDidChange={({ nativeEvent: { center, zoom, bearing, bounds } }) =>
        dispatch(viewportChanged({ center, zoom, bearing, bounds }))
      }
      onLongPress={openPointSheet}
    >
      <MapCameraContainer {...cameraPadding} initialViewport={initialViewport} isMapLoaded={isMapLoaded} />
      <OverviewLayers />
      <GridLayerContainer />
      <RegionLayersContainer />
      <ZoneLayerContainer />
      <TrackLayerContainer />
      <GuideLayerContainer />
      <WaypointLayerContainer />
      <FindLayerContainer />
      <PositionLayerContainer />
      <PointLayerContainer />
    </BaseMap>
  );
}
