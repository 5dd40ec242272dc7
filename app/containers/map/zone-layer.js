import { useDispatch, useSelector } from 'react-redux';
import { ZoneLayer } from 'components/zones/zone-layer';
import { openMapSheet } from 'redux-modules/map';
import { selectAreZonesVisible } from 'redux-modules/settings';

export function ZoneLayerContainer() {
  const dispatch = useDispatch();
  const areZonesVisible = useSelector(selectAreZonesVisible);
  return areZonesVisible && <ZoneLayer onPress={position => dispatch(openMapSheet({ type: 'zone', position }))} />;
}
