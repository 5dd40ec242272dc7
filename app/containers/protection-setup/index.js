export function ProtectionSetupContainer() {
  return null;
}
