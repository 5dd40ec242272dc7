import { createLocationAdapter } from 'platform/location';
import { createPermissionsAdapter } from 'platform/permissions';
import { createFakeLibraries } from '../../fakes/libraries';
import { createTestDevice, flushPromises } from '../../support/test-device';

function createLibraries(os, deviceValues = {}) {
  const device = createTestDevice();
  Object.entries(deviceValues).forEach(entry => device.deviceState.set(...entry));
  return createFakeLibraries(device, os);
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
    expect(onFix.mock.calls).toEqual([
      [{ lat: 53.9, lon: 27.5, accuracyM: 8, timestamp: 2000, speedMps: null, courseDeg: null }]
    ]);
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

it.each([
  ['android', {}, 'granted'],
  ['android', { 'android.permission.ACCESS_FINE_LOCATION': 'denied' }, 'approximate'],
  ['ios', { locationAccuracy: 'reduced' }, 'approximate'],
  ['ios', { 'ios.permission.LOCATION_WHEN_IN_USE': 'blocked' }, 'blocked']
])('on %s with %j the location permission is %s', async (os, deviceValues, expectedStatus) => {
  const permissions = createPermissionsAdapter(createLibraries(os, deviceValues));
  expect(await permissions.checkPermission('location')).toBe(expectedStatus);
});
