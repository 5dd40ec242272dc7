import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { createRegionSources } from 'helpers/map/create-region-sources';
import { useMapComponents, usePlatform } from 'hooks/use-platform';

export const RegionLayers = memo(function RegionLayers({ region, mapStyle }) {
  const { i18n } = useTranslation();
  const { GeoJSONSource, VectorSource, RasterSource, Layer } = useMapComponents();
  const { getAbsolutePath } = usePlatform().files;
  const sourceComponents = { geojson: GeoJSONSource, vector: VectorSource, raster: RasterSource };
  const sources = createRegionSources({ region, mapStyle, language: i18n.language, getAbsolutePath });

  return sources.map(({ type, layers, ...source }) => {
    const Source = sourceComponents[type];
    return (
      <Source key={source.id} {...source}>
        {layers.map(layer => (
          <Layer key={layer.id} {...layer} />
        ))}
      </Source>
    );
  });
});
