export function OverviewLayers() {
  return null;
}
