import { use, useEffect, useLayoutEffect, useState } from 'react';
import { MapContext, SourceContext } from './contexts';

const EMPTY_COLLECTION = { type: 'FeatureCollection', features: [] };

/** Adds the source in a layout effect, so that it exists before its layers' effects run. */
function Source({ id, onPress, children, ...initialSpecification }) {
  const { map, pressHandlers } = use(MapContext);
  const [specification] = useState(initialSpecification);

  useLayoutEffect(() => {
    map.addSource(id, specification);
    return () => {
      map
        .getLayersOrder()
        .filter(layerId => map.getLayer(layerId).source === id)
        .forEach(layerId => map.removeLayer(layerId));
      map.removeSource(id);
    };
  }, [map, id, specification]);

  useEffect(() => {
    if (onPress) {
      pressHandlers.set(id, onPress);
      return () => pressHandlers.delete(id);
    }
  }, [pressHandlers, id, onPress]);

  return <SourceContext value={id}>{children}</SourceContext>;
}

export function GeoJSONSource({ id, data, ...props }) {
  const { map } = use(MapContext);

  useEffect(() => {
    map.getSource(id).setData(typeof data === 'string' ? JSON.parse(data) : data);
  }, [map, id, data]);

  return <Source type="geojson" id={id} data={EMPTY_COLLECTION} {...props} />;
}

export function VectorSource(props) {
  return <Source type="vector" {...props} />;
}

export function RasterSource(props) {
  return <Source type="raster" {...props} />;
}
