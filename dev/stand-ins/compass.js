export function createCompassStandIn() {
  return {};
}
