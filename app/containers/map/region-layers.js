import { useSelector } from 'react-redux';
import { VILLAGE_MIN_ZOOM } from 'components/map/overview-layers/label-layers';
import { VillageLayer } from 'components/map/overview-layers/village-layer';
import { RegionLayers } from 'components/region/region-layers';
import { selectViewport } from 'redux-modules/map';
import { selectDisplayedStyle, selectReadyRegion } from 'redux-modules/region';

/** The detail above the overview: its villages, and the downloaded region. */
export function RegionLayersContainer() {
  const region = useSelector(selectReadyRegion);
  const mapStyle = useSelector(selectDisplayedStyle);
  const areVillagesShown = useSelector(state => selectViewport(state)?.zoom >= VILLAGE_MIN_ZOOM);
  return (
    <>
      {areVillagesShown && <VillageLayer />}
      {region && <RegionLayers region={region} mapStyle={mapStyle} />}
    </>
  );
}
