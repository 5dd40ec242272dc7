import { use, useEffect, useState } from 'react';
import { MapContext, SourceContext } from './contexts';

export function Layer({ beforeId, ...specification }) {
  const { map } = use(MapContext);
  const source = use(SourceContext);
  const [initialSpecification] = useState(() => JSON.parse(JSON.stringify({ source, ...specification })));
  const { id, paint = {}, layout = {}, filter } = specification;

  useEffect(() => {
    map.addLayer(initialSpecification, beforeId);
    return () => {
      if (map.getLayer(id)) {
        map.removeLayer(id);
      }
    };
  }, [map, id, initialSpecification, beforeId]);

  // MapLibre GL JS ignores a value equal to the current one.
  useEffect(() => {
    Object.entries(paint).forEach(([name, value]) => map.setPaintProperty(id, name, value));
    Object.entries(layout).forEach(([name, value]) => map.setLayoutProperty(id, name, value));
    map.setFilter(id, filter);
  });

  return null;
}
