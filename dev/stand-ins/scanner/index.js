export function createScannerStandIns() {
  return { classifier: { isSupported: () => false } };
}
