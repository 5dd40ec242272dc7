import { useDispatch, useSelector } from 'react-redux';
import { ZoneLegend } from 'components/zones/zone-legend';
import { selectAreZonesVisible, updateSetting } from 'redux-modules/settings';

export function ZoneLegendContainer() {
  const dispatch = useDispatch();
  const areZonesVisible = useSelector(selectAreZonesVisible);
  return (
    <ZoneLegend
      isLayerVisible={areZonesVisible}
      onLayerVisibilityChange={isVisible => dispatch(updateSetting('zonesVisible', isVisible))}
    />
  );
}
