export function FindLayerContainer() {
  return null;
}
