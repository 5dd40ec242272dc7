export function ReturnButtonContainer() {
  return null;
}
