export function TrackPanelContainer() {
  return null;
}
