export function createSmsStandIn() {
  return {};
}
