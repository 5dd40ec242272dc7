import { DeviceCheckbox, DeviceSelect, PanelSection, useDevice, useDeviceValue } from './controls';
import { requestReset } from '../reset-device';

export function PhoneSection() {
  const { deviceState, pressHardwareBack } = useDevice();
  const [isKeptAwake] = useDeviceValue('isKeptAwake', false);
  const [vibrationCount] = useDeviceValue('vibrationCount', 0);
  return (
    <PanelSection title="Phone">
      <DeviceCheckbox name="isBackgrounded" label="App in background" />
      <DeviceCheckbox name="isDiskFull" label="Disk full" />
      <DeviceCheckbox name="hasCompass" label="Compass" defaultValue />
      <DeviceCheckbox name="isOsOutdated" label="Old OS version" />
      <DeviceSelect
        name="biometrics"
        label="Biometrics"
        options={['accepted', 'cancelled', 'lockedOut', 'unenrolled', 'invalidated']}
      />
      <DeviceSelect name="textScale" label="Text scale" options={[1, 1.3]} />
      <button onClick={pressHardwareBack}>Android back</button>
      <button onClick={() => window.location.reload()}>Kill and relaunch</button>
      <button onClick={() => deviceState.set('keychain', {})}>Erase keychain</button>
      <button onClick={requestReset}>Reset device</button>
      <p>
        Screen kept awake: {isKeptAwake ? 'yes' : 'no'}. Vibrations: {vibrationCount}.
      </p>
    </PanelSection>
  );
}
