export function RegionLayersContainer() {
  return null;
}
