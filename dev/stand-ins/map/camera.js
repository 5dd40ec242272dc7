import { use, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { MapContext } from './contexts';

export function Camera({ ref, initialViewState, minZoom, maxZoom }) {
  const { map } = use(MapContext);
  const [viewState] = useState(initialViewState);

  useImperativeHandle(
    ref,
    () => ({
      jumpTo: options => map.jumpTo(options),
      easeTo: ({ zoom = map.getZoom(), ...options }) => map.easeTo({ zoom, ...options }),
      zoomTo: (zoom, options) => map.zoomTo(zoom, options),
      // On the phone a stop's padding replaces the camera's; MapLibre GL JS would add the two.
      fitBounds: (bounds, options) =>
        map.setPadding({ top: 0, right: 0, bottom: 0, left: 0 }).fitBounds(bounds, options)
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
