import { DeviceCheckbox, DeviceSelect, PanelSection, useDevice, useDeviceValue } from './controls';
import { requestReset } from '../reset-device';

export function PhoneSection() {
  const { deviceState, pressHardwareBack } = useDevice();
  const [isKeptAwake] = useDeviceValue('isKeptAwake', false);
  const [vibrationCount] = useDeviceValue('vibrationCount', 0);
  const [lastVibration] = useDeviceValue('lastVibration');
  const [isDimmed] = useDeviceValue('isDimmed', false);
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
      <DeviceSelect name="batteryPercent" label="Battery, %" options={[80, 100, 50, 21, 20, 10, 5]} />
      <DeviceCheckbox name="isCharging" label="Charging" />
      <button onClick={pressHardwareBack}>Android back</button>
      <button onClick={() => window.location.reload()}>Kill and relaunch</button>
      <button onClick={() => deviceState.set('keychain', {})}>Erase keychain</button>
      <button onClick={requestReset}>Reset device</button>
      <p>
        Screen kept awake: {isKeptAwake ? 'yes' : 'no'}. Brightness: {isDimmed ? 'minimum' : 'normal'}. Vibrations:{' '}
        {vibrationCount}.{lastVibration && ` Last pattern: ${lastVibration}.`}
      </p>
    </PanelSection>
  );
}
