export function TrackLayerContainer() {
  return null;
}
