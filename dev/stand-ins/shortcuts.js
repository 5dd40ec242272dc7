export function createShortcutsStandIn() {
  return {};
}
