export function AboutContainer() {
  return null;
}
