export function ProtectionRowContainer() {
  return null;
}
