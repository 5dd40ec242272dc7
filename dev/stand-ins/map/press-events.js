const HITBOX_RADIUS_PX = 22;
const LONG_PRESS_DELAY_MS = 500;

const toPressEvent = ({ lngLat, point }) => ({ lngLat: lngLat.toArray(), point: [point.x, point.y] });

/** A press reaches only the topmost pressable source and then bubbles to the map, as on the phone. */
export function listenForPresses(map, pressHandlers, emitEvent) {
  let longPressTimeoutId;
  let isLongPress = false;

  function startLongPress(event) {
    isLongPress = false;
    clearTimeout(longPressTimeoutId);
    longPressTimeoutId = setTimeout(() => {
      isLongPress = true;
      emitEvent('onLongPress', toPressEvent(event));
    }, LONG_PRESS_DELAY_MS);
  }

  ['mousedown', 'touchstart'].forEach(type => map.on(type, startLongPress));
  ['mouseup', 'touchend', 'dragstart', 'touchmove'].forEach(type =>
    map.on(type, () => clearTimeout(longPressTimeoutId))
  );

  map.on('click', event => {
    if (isLongPress) {
      return;
    }
    const { x, y } = event.point;
    const hitbox = [
      [x - HITBOX_RADIUS_PX, y - HITBOX_RADIUS_PX],
      [x + HITBOX_RADIUS_PX, y + HITBOX_RADIUS_PX]
    ];
    const hitFeatures = map.queryRenderedFeatures(hitbox).filter(feature => pressHandlers.has(feature.source));
    const sourceId = hitFeatures[0]?.source;
    let isPropagating = true;
    pressHandlers.get(sourceId)?.({
      nativeEvent: { ...toPressEvent(event), features: hitFeatures.filter(feature => feature.source === sourceId) },
      stopPropagation() {
        isPropagating = false;
      }
    });
    if (isPropagating) {
      emitEvent('onPress', toPressEvent(event));
    }
  });
}
