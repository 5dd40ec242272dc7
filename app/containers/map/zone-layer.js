import { useDispatch, useSelector } from 'react-redux';
import { ZoneLayer } from 'components/zones/zone-layer';
import { openMapSheet } from 'redux-modules/map';
import { selectDisplayedStyle } from 'redux-modules/region';
import { selectAreZonesVisible } from 'redux-modules/settings';

export function ZoneLayerContainer() {
  const dispatch = useDispatch();
  const areZonesVisible = useSelector(selectAreZonesVisible);
  const mapStyle = useSelector(selectDisplayedStyle);
  return (
    areZonesVisible && (
      <ZoneLayer mapStyle={mapStyle} onPress={position => dispatch(openMapSheet({ type: 'zone', position }))} />
    )
  );
}
