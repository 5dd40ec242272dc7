import bboxPolygon from '@turf/bbox-polygon';
import { polygon } from '@turf/helpers';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import border from 'assets/data/overview-border.json';
import featuresJson from 'assets/data/overview-features.json';
import labels from 'assets/data/overview-labels.json';
import { LAYER_ANCHORS } from 'config/map';
import { useMapComponents } from 'hooks/use-platform';
import { ABROAD_LAYERS } from './abroad-layers';
import { FEATURE_LAYERS } from './feature-layers';
import { createLabelLayers, createRiverLabelLayer } from './label-layers';

const [WORLD_RING] = bboxPolygon([-180, -85, 180, 85]).geometry.coordinates;
const [BORDER_RING] = border.geometry.coordinates;

const ABROAD_JSON = JSON.stringify(polygon([WORLD_RING, BORDER_RING]));
const LABELS_JSON = JSON.stringify(labels);

/** The bundled map of Belarus. Land beyond its border is marked as having no radiation data. */
export const OverviewLayers = memo(function OverviewLayers() {
  const { t, i18n } = useTranslation();
  const { GeoJSONSource, Layer } = useMapComponents();
  const { language } = i18n;
  const sources = [
    { id: 'overview-features', data: featuresJson, layers: [...FEATURE_LAYERS, createRiverLabelLayer(language)] },
    { id: 'overview-abroad', data: ABROAD_JSON, layers: ABROAD_LAYERS },
    {
      id: 'overview-labels',
      data: LABELS_JSON,
      layers: createLabelLayers({ language, noDataText: t('zones.mapNoData') })
    }
  ];
  return sources.map(({ id, data, layers }) => (
    <GeoJSONSource key={id} id={id} data={data}>
      {layers.map(layer => (
        <Layer key={layer.id} beforeId={LAYER_ANCHORS.overview} {...layer} />
      ))}
    </GeoJSONSource>
  ));
});
