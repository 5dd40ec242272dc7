export function OfflineRegionContainer() {
  return null;
}
