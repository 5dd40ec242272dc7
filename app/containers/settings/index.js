export function SettingsContainer() {
  return null;
}
