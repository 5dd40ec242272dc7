import { createLocationAdapter } from 'platform/location';
import { createPermissionsAdapter } from 'platform/permissions';
import { flushPromises } from '../../support/test-device';
import { createLibraries } from '../../support/phone-libraries';

const COORDS = { latitude: 53.9, longitude: 27.5, accuracy: 8, speed: 1.2, heading: 0 };

function startWatch(os, deviceValues) {
  const libraries = createLibraries(os, deviceValues);
  const handlers = { onFix: jest.fn(), onServiceDisabled: jest.fn() };
  const clearWatch = createLocationAdapter(libraries).watchPosition(handlers);
  return { ...handlers, clearWatch, deviceState: libraries.deviceState };
}

describe.each(['android', 'ios'])('location adapter on %s', os => {
  it('delivers fixes until the watch is cleared', () => {
    const { deviceState, onFix, clearWatch } = startWatch(os);
    expect(deviceState.get('gpsIntervalMs')).toBe(os === 'android' ? 2000 : null);
    deviceState.set('gpsPosition', { coords: COORDS, timestamp: 1000.4 });
    clearWatch();
    deviceState.set('gpsPosition', { coords: COORDS, timestamp: 3000 });
    expect(onFix.mock.calls).toEqual([
      [{ lat: 53.9, lon: 27.5, accuracyM: 8, timestamp: 1000, speedMps: 1.2, courseDeg: 0 }]
    ]);
    expect(deviceState.get('gpsIntervalMs')).toBeNull();
  });

  it('drops a negative accuracy, and maps an unknown speed and course to null', () => {
    const { deviceState, onFix } = startWatch(os);
    deviceState.set('gpsPosition', { coords: { ...COORDS, accuracy: -1 }, timestamp: 1000 });
    deviceState.set('gpsPosition', { coords: { ...COORDS, speed: -1, heading: -1 }, timestamp: 2000 });
    expect(onFix.mock.calls).toMatchObject([[{ timestamp: 2000, speedMps: null, courseDeg: null }]]);
  });

  it('reports a disabled service, and not a lost signal', async () => {
    const { deviceState, onServiceDisabled } = startWatch(os);
    deviceState.set('gpsError', { code: 2, message: 'Unable to retrieve location' });
    await flushPromises();
    expect(onServiceDisabled).not.toHaveBeenCalled();
    deviceState.set('isLocationEnabled', false);
    await flushPromises();
    expect(onServiceDisabled).toHaveBeenCalledTimes(1);
  });

  it('reports a service that is disabled from the start, unless the watch is cleared first', async () => {
    const [activeWatch, clearedWatch] = [1, 2].map(() => startWatch(os, { isLocationEnabled: false }));
    clearedWatch.clearWatch();
    await flushPromises();
    expect(activeWatch.onServiceDisabled).toHaveBeenCalledTimes(1);
    expect(clearedWatch.onServiceDisabled).not.toHaveBeenCalled();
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
  const permissions = createPermissionsAdapter(createLibraries('ios', { permissionStatus: 'denied' }));
  expect(await permissions.requestPermission('contacts')).toBe('denied');
  expect(await permissions.requestPermission('contacts')).toBe('blocked');
});
