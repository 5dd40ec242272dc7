export function MapStyleSwitchContainer() {
  return null;
}
