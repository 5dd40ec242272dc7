export function ZoneLegendContainer() {
  return null;
}
