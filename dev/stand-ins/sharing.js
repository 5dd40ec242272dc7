export function createSharingStandIn() {
  return {};
}
