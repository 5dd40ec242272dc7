import { memo } from 'react';
import villagesJson from 'assets/data/overview-villages.json';
import { useMapComponents } from 'hooks/use-platform';
import { VILLAGE_LAYERS } from './label-layers';

/** The overview's villages. Mount it after `OverviewLayers`, from `VILLAGE_MIN_ZOOM`, so that a launch skips it. */
export const VillageLayer = memo(function VillageLayer() {
  const { GeoJSONSource, Layer } = useMapComponents();
  return (
    <GeoJSONSource id="overview-villages" data={villagesJson}>
      {VILLAGE_LAYERS.map(layer => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});
