export function createHttpStandIn() {
  return {};
}
