import { use, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { MapContext } from './contexts';

/** The phone reduces a padding that leaves no room; MapLibre GL JS would not move the camera. */
function clipPadding(padding, map) {
  const factor = Math.min(1, (0.9 * map.getCanvas().height) / map.getPixelRatio() / (padding.top + padding.bottom));
  return { ...padding, top: factor * padding.top, bottom: factor * padding.bottom };
}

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
        map
          .setPadding({ top: 0, right: 0, bottom: 0, left: 0 })
          .fitBounds(bounds, { ...options, padding: clipPadding(options.padding, map) })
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
