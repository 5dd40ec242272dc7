import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MapContext } from './contexts';
import { listenForPresses } from './press-events';

function getViewState(map, event) {
  return {
    center: map.getCenter().toArray(),
    zoom: map.getZoom(),
    bearing: map.getBearing(),
    bounds: map.getBounds().toArray().flat(),
    userInteraction: Boolean(event.originalEvent)
  };
}

export function MapView({ mapStyle, touchRotate, testID, children, ...handlers }) {
  const containerRef = useRef(null);
  const [context, setContext] = useState(null);
  const emitEvent = useEffectEvent((handlerName, nativeEvent) => handlers[handlerName]?.({ nativeEvent }));
  // Until the camera has mounted, a resize would report the default viewport at 0°, 0°.
  const emitRegionEvent = useEffectEvent(
    (handlerName, event) => context && emitEvent(handlerName, getViewState(context.map, event))
  );

  useEffect(() => {
    const container = containerRef.current;
    const map = new MapLibreMap({
      container,
      style: mapStyle,
      attributionControl: false,
      dragRotate: touchRotate,
      maxPitch: 0,
      trackResize: false,
      fadeDuration: 0
    });
    if (!touchRotate) {
      map.touchZoomRotate.disableRotation();
      map.keyboard.disableRotation();
    }
    const imageUrls = new Map();
    map.setMissingStyleImageResolver(async name => {
      const { data } = await map.loadImage(imageUrls.get(name));
      if (container.isConnected && !map.hasImage(name)) {
        map.addImage(name, data);
      }
    });
    // A lower screen has no size in the browser; on the phone its map keeps the size that it had.
    const resizeObserver = new ResizeObserver(() => container.clientHeight > 0 && map.resize());
    resizeObserver.observe(container);
    const pressHandlers = new Map();
    listenForPresses(map, pressHandlers, (handlerName, nativeEvent) => emitEvent(handlerName, nativeEvent));
    map.on('movestart', event => emitRegionEvent('onRegionWillChange', event));
    map.on('move', event => emitRegionEvent('onRegionIsChanging', event));
    map.on('moveend', event => emitRegionEvent('onRegionDidChange', event));
    map.once('style.load', () => {
      setContext({ map, pressHandlers, imageUrls });
      emitEvent('onDidFinishLoadingStyle', null);
    });
    // Browser tests query the rendered map through its element.
    container.map = map;
    return () => {
      resizeObserver.disconnect();
      // Deferred until the children have removed their layers and sources.
      queueMicrotask(() => map.remove());
    };
  }, [mapStyle, touchRotate]);

  return (
    <div ref={containerRef} data-testid={testID} style={{ flex: 1 }}>
      {context && <MapContext value={context}>{children}</MapContext>}
    </div>
  );
}
