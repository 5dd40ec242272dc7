export function ReturnPanelContainer() {
  return null;
}
