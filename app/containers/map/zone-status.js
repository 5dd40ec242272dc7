export function ZoneStatusContainer() {
  return null;
}
