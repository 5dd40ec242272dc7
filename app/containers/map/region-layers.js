import { useSelector } from 'react-redux';
import { RegionLayers } from 'components/region/region-layers';
import { selectDisplayedStyle, selectReadyRegion } from 'redux-modules/region';

export function RegionLayersContainer() {
  const region = useSelector(selectReadyRegion);
  const mapStyle = useSelector(selectDisplayedStyle);
  return region && <RegionLayers region={region} mapStyle={mapStyle} />;
}
