import { use, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { MapContext } from './contexts';

export function Camera({ ref, initialViewState, minZoom, maxZoom }) {
  const { map } = use(MapContext);
  const [viewState] = useState(initialViewState);

  useImperativeHandle(
    ref,
    () => ({
      jumpTo: options => map.jumpTo(options),
      easeTo: options => map.easeTo(options),
      zoomTo: (zoom, options) => map.zoomTo(zoom, options),
      fitBounds: (bounds, options) => map.fitBounds(bounds, options)
    }),
    [map]
  );

  useLayoutEffect(() => {
    if (viewState.bounds) {
      map.fitBounds(viewState.bounds, { padding: viewState.padding ?? 0, duration: 0 });
    } else {
      map.jumpTo(viewState);
    }
    map.setMinZoom(minZoom).setMaxZoom(maxZoom);
  }, [map, viewState, minZoom, maxZoom]);

  return null;
}
