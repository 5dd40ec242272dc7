export function ZoneLayerContainer() {
  return null;
}
