export function SmsContainer() {
  return null;
}
