import { useDispatch, useSelector } from 'react-redux';
import { FindLayer } from 'components/finds/find-layer';
import { selectFindMarkers } from 'redux-modules/find-markers';
import { openPressedItems } from 'redux-modules/map-selection';

export function FindLayerContainer() {
  const dispatch = useDispatch();
  const markers = useSelector(selectFindMarkers);
  return <FindLayer markers={markers} onPress={position => dispatch(openPressedItems(position))} />;
}
