export function ReturnLayerContainer() {
  return null;
}
