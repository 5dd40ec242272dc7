import { DeviceSelect, PanelSection, useDeviceValue } from './controls';

const STATUSES = ['granted', 'denied', 'blocked'];

export function PermissionsSection() {
  const [settingsOpenCount] = useDeviceValue('settingsOpenCount', 0);
  return (
    <PanelSection title="Permissions">
      <DeviceSelect name="permission.location" label="Location" options={[...STATUSES, 'approximate']} />
      <DeviceSelect name="permission.camera" label="Camera" options={STATUSES} />
      <DeviceSelect name="permission.microphone" label="Microphone" options={STATUSES} />
      <DeviceSelect name="permission.contacts" label="Contacts" options={STATUSES} />
      {settingsOpenCount > 0 && <p>The app opened the system settings. Change the permission here.</p>}
    </PanelSection>
  );
}
