export function FindsContainer() {
  return null;
}
