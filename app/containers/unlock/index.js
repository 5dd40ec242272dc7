export function UnlockContainer() {
  return null;
}
