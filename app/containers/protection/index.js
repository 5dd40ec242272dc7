export function ProtectionContainer() {
  return null;
}
