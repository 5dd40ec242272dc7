/** Returns a map source's press handler, which consumes the event and passes its `{ lat, lon }` to `onPress`. */
export function createPressHandler(onPress) {
  return event => {
    event.stopPropagation();
    const [lon, lat] = event.nativeEvent.lngLat;
    onPress({ lat, lon });
  };
}
