export function TouchLockContainer() {
  return null;
}
