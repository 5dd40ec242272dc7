export function TracksContainer() {
  return null;
}
