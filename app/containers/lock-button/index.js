export function LockButtonContainer() {
  return null;
}
