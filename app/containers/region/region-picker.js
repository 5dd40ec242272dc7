import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { FindLayer } from 'components/finds/find-layer';
import { RegionPicker } from 'components/region/region-picker';
import { ZoneLayer } from 'components/zones/zone-layer';
import { PositionLayerContainer } from 'containers/map/position-layer';
import { useJournalQuery } from 'containers/use-journal-query';
import { toCoordinates } from 'helpers/geo/to-coordinates';
import { getInitialSelection } from 'helpers/map/get-initial-selection';
import { getFrameBbox } from 'helpers/map/selection-frame';
import { usePlatform } from 'hooks/use-platform';
import { selectIsForeground } from 'redux-modules/app';
import { queryFindMarkers } from 'redux-modules/find-markers';
import { selectLastPosition, selectRoughPosition } from 'redux-modules/location';
import { selectViewport } from 'redux-modules/map';
import { reportError } from 'redux-modules/messages';
import { selectIsProtected } from 'redux-modules/secrets';

/** Finds are loaded this many points around the centre, which exceeds the view. */
const MARKER_FRAME = { left: -400, top: -600, right: 400, bottom: 600 };

const queryNearbyMarkers = viewport =>
  queryFindMarkers({ zoom: viewport.zoom, bounds: getFrameBbox(MARKER_FRAME, viewport) });

/** An area is mostly chosen indoors, where a rough position is the only one. */
const selectOwnPosition = state => selectRoughPosition(state) ?? selectLastPosition(state);

function selectInitialCenter(state) {
  const position = selectOwnPosition(state);
  return selectViewport(state)?.center ?? (position && toCoordinates(position));
}

/** Opens over the optional `initialBbox`, and otherwise near the centre of the main map. Remount it on a lock. */
export function RegionPickerContainer({ initialBbox, ...props }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { config, files } = usePlatform();
  const isForeground = useSelector(selectIsForeground);
  const isProtected = useSelector(selectIsProtected);
  const hasPosition = useSelector(state => selectOwnPosition(state) !== null);
  const [initialSelection] = useState(() => getInitialSelection(initialBbox, selectInitialCenter(store.getState())));
  const [freeBytes, setFreeBytes] = useState(Infinity);
  const [markerViewport, setMarkerViewport] = useState(initialSelection.viewport);
  const markers = useJournalQuery(queryNearbyMarkers, markerViewport);

  // Measured again on each return to the app, because the user may have left to free some space.
  useEffect(() => {
    if (isForeground) {
      files.getFreeBytes().then(setFreeBytes, error => dispatch(reportError(error)));
    }
  }, [dispatch, files, isForeground]);

  return (
    <RegionPicker
      {...props}
      config={config}
      freeBytes={freeBytes}
      initialSelection={initialSelection}
      isExtendedToGrid={isProtected}
      getOwnPosition={hasPosition ? () => selectOwnPosition(store.getState()) : null}
      onCameraIdle={setMarkerViewport}
    >
      <ZoneLayer mapStyle={props.mapStyle} />
      <FindLayer markers={markers} />
      <PositionLayerContainer />
    </RegionPicker>
  );
}
