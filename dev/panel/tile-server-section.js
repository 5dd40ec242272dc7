export function TileServerSection() {
  return null;
}
