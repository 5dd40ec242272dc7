import { createLocationAdapter } from 'platform/location';
import { createPermissionsAdapter } from 'platform/permissions';
import { createShortcutsAdapter } from 'platform/shortcuts';
import { triggerShortcut } from '../../../dev/stand-ins/shortcuts';
import { createFakeLibraries } from '../../fakes/libraries';
import { createTestDevice, flushPromises } from '../../support/test-device';

function createLibraries(os, deviceValues = {}) {
  const device = createTestDevice();
  Object.entries(deviceValues).forEach(entry => device.deviceState.set(...entry));
  return { ...createFakeLibraries(device, os), deviceState: device.deviceState };
}

function startWatch(libraries) {
  const handlers = { onFix: jest.fn(), onServiceDisabled: jest.fn() };
  const clearWatch = createLocationAdapter(libraries).watchPosition(handlers);
  return { ...handlers, ...libraries.Geolocation.listWatches()[0], clearWatch };
}

describe('location adapter', () => {
  it.each([
    [30, true],
    [31, false]
  ])('on API level %i sets forceLocationManager to %s', (osVersion, forceLocationManager) => {
    const { options } = startWatch({ ...createLibraries('android'), osVersion });
    expect(options).toMatchObject({ forceLocationManager, enableHighAccuracy: true, showLocationDialog: false });
  });

  it('drops a negative accuracy, and maps an unknown speed and course to null', () => {
    const { onPosition, onFix } = startWatch(createLibraries('ios'));
    const coords = { latitude: 53.9, longitude: 27.5, speed: -1, heading: -1 };
    onPosition({ coords: { ...coords, accuracy: -1 }, timestamp: 1000.4 });
    onPosition({ coords: { ...coords, accuracy: 8 }, timestamp: 2000.4 });
    expect(onFix.mock.calls).toEqual([[{ lat: 53.9, lon: 27.5, accuracyM: 8, timestamp: 2000, courseDeg: null }]]);
  });

  it.each([
    ['android', { isGpsEnabled: true }, { code: 2 }, false],
    ['android', { isGpsEnabled: true }, { code: 5 }, true],
    ['android', { isGpsEnabled: false }, null, true],
    ['ios', {}, { code: 2, message: 'Unable to retrieve location' }, false],
    ['ios', {}, { code: 2, message: 'Location service is turned off' }, true]
  ])('on %s with %j and error %j reports a disabled service: %s', async (os, deviceValues, error, isDisabled) => {
    const { onError, onServiceDisabled } = startWatch(createLibraries(os, deviceValues));
    if (error) {
      onError(error);
    }
    await flushPromises();
    expect(onServiceDisabled).toHaveBeenCalledTimes(Number(isDisabled));
  });

  it('clears watch 0 and reports nothing afterwards', async () => {
    const libraries = createLibraries('android', { isGpsEnabled: false });
    const { clearWatch, onServiceDisabled } = startWatch(libraries);
    clearWatch();
    await flushPromises();
    expect(libraries.Geolocation.listWatches()).toEqual([]);
    expect(onServiceDisabled).not.toHaveBeenCalled();
  });
});

describe('location adapter without Google services', () => {
  const position = { coords: { latitude: 53.9, longitude: 27.5, accuracy: 6, speed: 1, heading: 90 }, timestamp: 1000 };
  let libraries;
  let deviceState;

  beforeEach(() => {
    libraries = createLibraries('android', { hasGoogleServices: false });
    ({ deviceState } = libraries);
  });

  it.each([
    [30, 1, null],
    [31, 0, 2000]
  ])('on API level %i starts %i library watches and GPS updates at %s ms', (osVersion, watchCount, intervalMs) => {
    startWatch({ ...libraries, osVersion });
    expect(libraries.Geolocation.listWatches()).toHaveLength(watchCount);
    expect(deviceState.get('gpsIntervalMs')).toBe(intervalMs);
  });

  it('delivers fixes of the GPS provider until the watch is cleared', () => {
    const { onFix, clearWatch } = startWatch(libraries);
    deviceState.set('gpsPosition', position);
    clearWatch();
    deviceState.set('gpsPosition', { ...position, timestamp: 3000 });
    expect(onFix.mock.calls).toEqual([[{ lat: 53.9, lon: 27.5, accuracyM: 6, timestamp: 1000, courseDeg: 90 }]]);
    expect(deviceState.get('gpsIntervalMs')).toBeNull();
  });

  it('reports a disabled service when GPS is switched off during the watch', async () => {
    const { onServiceDisabled } = startWatch(libraries);
    await flushPromises();
    expect(onServiceDisabled).not.toHaveBeenCalled();
    deviceState.set('isGpsEnabled', false);
    await flushPromises();
    expect(onServiceDisabled).toHaveBeenCalledTimes(1);
  });

  it('reports a disabled service when startGpsUpdates rejects', async () => {
    libraries.BaravikModule.startGpsUpdates = () => Promise.reject(new Error('provider "gps" does not exist'));
    const { onServiceDisabled } = startWatch(libraries);
    await flushPromises();
    expect(onServiceDisabled).toHaveBeenCalledTimes(1);
  });

  it('keeps delivering shortcuts after the watch is cleared', async () => {
    const onShortcut = jest.fn();
    createShortcutsAdapter(libraries).watchShortcuts(onShortcut);
    startWatch(libraries).clearWatch();
    triggerShortcut(deviceState, 'startTrack');
    await flushPromises();
    expect(onShortcut.mock.calls).toEqual([['startTrack']]);
  });
});

it.each([
  ['android', {}, 'granted'],
  ['android', { 'android.permission.ACCESS_FINE_LOCATION': 'denied' }, 'approximate'],
  ['ios', { locationAccuracy: 'reduced' }, 'approximate'],
  ['ios', { 'ios.permission.LOCATION_WHEN_IN_USE': 'blocked' }, 'blocked']
])('on %s with %j the location permission is %s', async (os, deviceValues, expectedStatus) => {
  const permissions = createPermissionsAdapter(createLibraries(os, deviceValues));
  expect(await permissions.checkPermission('location')).toBe(expectedStatus);
});

it("reports a refusal at iOS's prompt as denied, and later requests as blocked", async () => {
  const libraries = createLibraries('ios', {});
  let status = 'denied';
  libraries.Permissions.checkMultiple = async ([name]) => ({ [name]: status });
  libraries.Permissions.requestMultiple = async ([name]) => ({ [name]: (status = 'blocked') });
  const permissions = createPermissionsAdapter(libraries);
  expect(await permissions.requestPermission('contacts')).toBe('denied');
  expect(await permissions.requestPermission('contacts')).toBe('blocked');
});
