export function TouchLockButtonContainer() {
  return null;
}
