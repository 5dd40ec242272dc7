import { useDispatch, useSelector } from 'react-redux';
import { FindLayer } from 'components/finds/find-layer';
import { openFindMarker, selectFindMarkers } from 'redux-modules/find-markers';

export function FindLayerContainer() {
  const dispatch = useDispatch();
  const markers = useSelector(selectFindMarkers);
  return <FindLayer markers={markers} onMarkerPress={marker => dispatch(openFindMarker(marker))} />;
}
