export function createScannerFakes() {
  return { classifier: { isSupported: () => false } };
}
