export function WaypointLayerContainer() {
  return null;
}
