import { readFileSync } from 'node:fs';
import { render } from '@testing-library/react-native';
import { createPlatform } from 'platform/create-platform';
import { createLibraries } from '../../support/phone-libraries';

function createPhone(os, deviceValues, libraryOverrides) {
  const libraries = { ...createLibraries(os, deviceValues), ...libraryOverrides };
  return { ...createPlatform(libraries), deviceState: libraries.deviceState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores keep-awake within 10 s of the iOS camera, until it is disabled', async () => {
  const { keepAwake, imagePicker, deviceState } = createPhone('ios', { pickerResponse: { didCancel: true } });
  keepAwake.setEnabled(true);
  await imagePicker.pickPhotos({ source: 'camera', maxCount: 1 });
  expect(deviceState.get('isKeptAwake')).toBe(false);
  jest.advanceTimersByTime(10000);
  expect(deviceState.get('isKeptAwake')).toBe(true);
  keepAwake.setEnabled(false);
  jest.advanceTimersByTime(10000);
  expect(deviceState.get('isKeptAwake')).toBe(false);
});

it('gives each vibration pattern its own pulse count', () => {
  const { vibration, deviceState } = createPhone('ios');
  ['confirmation', undefined, 'interruption'].forEach(pattern => vibration.vibrate(pattern));
  expect(deviceState.get('pulseCounts')).toEqual([1, 2, 4]);
});

it('reports each battery change once, and no unknown level', async () => {
  const { battery, deviceState } = createPhone('ios', { batteryPercent: -100 });
  const onStatus = jest.fn();
  const unsubscribe = battery.watchStatus(onStatus);
  for (const percent of [21, 21, 20]) {
    deviceState.set('batteryPercent', percent);
    await jest.advanceTimersByTimeAsync(30000);
  }
  unsubscribe();
  expect(onStatus.mock.calls.map(([status]) => status.percent)).toEqual([21, 20]);
  expect(jest.getTimerCount()).toBe(0);
});

it('reads an Android clip without text as empty', async () => {
  expect(await createPhone('android').clipboard.readText()).toBe('');
});

it('attributes a background event to the composer for 3 s, and not at all when it fails to open', async () => {
  const { sms, appState, deviceState } = createPhone('android');
  const openComposer = () => sms.openComposer({ phoneNumber: '112', body: '' });
  await openComposer();
  expect(appState.isSystemDialogOpen()).toBe(true);
  jest.advanceTimersByTime(3000);
  expect(appState.isSystemDialogOpen()).toBe(false);
  deviceState.set('hasSmsApp', false);
  await expect(openComposer()).rejects.toThrow('Could not open');
  expect(appState.isSystemDialogOpen()).toBe(false);
});

it('opens the Android date dialog once across renders, and reports to the latest callback', () => {
  const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn(async () => true) };
  const { Picker } = createPhone('android', {}, { DateTimePickerAndroid }).dateTimePicker;
  const [onChange, onDismiss] = [jest.fn(), jest.fn()];
  const view = render(<Picker mode="date" value={new Date(0)} />);
  view.rerender(<Picker mode="date" value={new Date(0)} onChange={onChange} onDismiss={onDismiss} />);
  const [[options]] = DateTimePickerAndroid.open.mock.calls;
  options.onValueChange({}, new Date(1000));
  view.unmount();
  options.onDismiss();
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onChange.mock.calls).toEqual([[new Date(1000)]]);
  expect(onDismiss).not.toHaveBeenCalled();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

it.each([
  ['android', 'android/app/src/main/java/by/baravik/app/BaravikModule.kt', /@ReactMethod\s+fun (?!\w+Listener)(\w+)/g],
  ['ios', 'ios/Baravik/BaravikModule.swift', /@objc func (\w+)/g],
  ['ios', 'ios/Baravik/BaravikModuleExports.m', /RCT_EXTERN_METHOD\((\w+)/g]
])('fakes on %s exactly the methods of %s', (os, filePath, pattern) => {
  const methodNames = [...readFileSync(filePath, 'utf8').matchAll(pattern)].map(match => match[1]);
  expect(Object.keys(createLibraries(os).BaravikModule).sort()).toEqual(methodNames.sort());
});
