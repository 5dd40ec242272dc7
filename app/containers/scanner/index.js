export function ScannerContainer() {
  return null;
}
