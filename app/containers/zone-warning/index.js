export function ZoneWarningContainer() {
  return null;
}
