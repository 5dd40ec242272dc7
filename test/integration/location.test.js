import { POSITION_TIMEOUT_MS } from 'helpers/location/position-filter';
import { selectCurrentPosition, selectLastPosition, selectLocationStatus } from 'redux-modules/location';
import { createTestDevice, flushPromises } from '../support/test-device';

const POSITION = { lat: 53.98, lon: 26.5 };

afterEach(() => jest.useRealTimers());

describe('location watch', () => {
  it('drops a fix when accuracyM exceeds 50', async () => {
    const { store, platform } = await createTestDevice().launchApp();
    platform.location.emitFix({ ...POSITION, accuracyM: 51 });
    expect(selectCurrentPosition(store.getState())).toBeNull();
    expect(selectLocationStatus(store.getState())).toBe('weak');
  });

  it('drops a stale first fix and its repeats, and accepts later ones under a wrong wall clock', async () => {
    const { store, platform } = await createTestDevice().launchApp();
    const timestamp = platform.clock.getWallTimeMs() - 3600000;
    platform.location.emitFix({ ...POSITION, timestamp });
    platform.location.emitFix({ ...POSITION, timestamp });
    expect(selectCurrentPosition(store.getState())).toBeNull();
    [1000, 2000, 3000].forEach(offsetMs => platform.location.emitFix({ ...POSITION, timestamp: timestamp + offsetMs }));
    expect(selectCurrentPosition(store.getState())).toMatchObject(POSITION);
  });

  it('reports a lost signal and keeps the last position for drawing only', async () => {
    jest.useFakeTimers();
    const { store, platform } = await createTestDevice().launchApp();
    platform.location.jumpTo(POSITION);
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
    expect(selectLocationStatus(store.getState())).toBe('lost');
    expect(selectCurrentPosition(store.getState())).toBeNull();
    expect(selectLastPosition(store.getState())).toMatchObject(POSITION);
  });

  it('expires the position 30 s after the last accurate fix, whatever inaccurate ones follow', async () => {
    jest.useFakeTimers();
    const { store, platform } = await createTestDevice().launchApp();
    platform.location.jumpTo(POSITION);
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS - 1000);
    platform.location.emitFix({ ...POSITION, accuracyM: 80 });
    await jest.advanceTimersByTimeAsync(1000);
    expect(selectCurrentPosition(store.getState())).toBeNull();
    expect(selectLocationStatus(store.getState())).toBe('weak');
  });

  it('reports disabled location services and recovers with a new watch', async () => {
    jest.useFakeTimers();
    const { store, platform } = await createTestDevice().launchApp();
    platform.location.disableService();
    await jest.advanceTimersByTimeAsync(10000);
    expect(selectLocationStatus(store.getState())).toBe('disabled');
    expect(platform.location.getWatchCount()).toBe(1);
    platform.location.jumpTo(POSITION);
    expect(selectLocationStatus(store.getState())).toBe('good');
  });

  it('watches only in the foreground, and checks the permission again on return', async () => {
    const device = createTestDevice();
    const { store, platform } = await device.launchApp();
    device.deviceState.set('isBackgrounded', true);
    await flushPromises();
    expect(platform.location.getWatchCount()).toBe(0);
    device.deviceState.set('permission.location', 'approximate');
    device.deviceState.set('isBackgrounded', false);
    await flushPromises();
    expect(platform.location.getWatchCount()).toBe(1);
    expect(selectLocationStatus(store.getState())).toBe('approximate');
  });
});
