export function SecretNoticesContainer() {
  return null;
}
