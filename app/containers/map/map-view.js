import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { BaseMap } from 'components/map/base-map';
import { OverviewLayers } from 'components/map/overview-layers';
import { openMapSheet, releaseCamera, selectViewport, viewportChanged } from 'redux-modules/map';
import { FindLayerContainer } from './find-layer';
import { MapCameraContainer } from './map-camera';
import { PositionLayerContainer } from './position-layer';
import { RegionLayersContainer } from './region-layers';
import { ReturnLayerContainer } from './return-layer';
import { TrackLayerContainer } from './track-layer';
import { WaypointLayerContainer } from './waypoint-layer';
import { ZoneLayerContainer } from './zone-layer';

export function MapViewContainer() {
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
      onDidFinishLoadingStyle={() => setIsMapLoaded(true)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && dispatch(releaseCamera())}
      onRegionDidChange={({ nativeEvent: { center, zoom, bounds } }) =>
        dispatch(viewportChanged({ center, zoom, bounds }))
      }
      onLongPress={openPointSheet}
    >
      <MapCameraContainer initialViewport={initialViewport} isMapLoaded={isMapLoaded} />
      <OverviewLayers />
      <RegionLayersContainer />
      <ZoneLayerContainer />
      <TrackLayerContainer />
      <ReturnLayerContainer />
      <WaypointLayerContainer />
      <FindLayerContainer />
      <PositionLayerContainer />
    </BaseMap>
  );
}
