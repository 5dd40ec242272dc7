import { SCREENS } from 'config/screens';
import { SHORTCUT_TIMEOUT_MS } from 'listeners/shortcuts';
import { acceptDisclaimer, screenAppeared, showTabs } from 'redux-modules/app';
import { selectMessage } from 'redux-modules/messages';
import { pauseRecording, selectActiveTrack, selectIsSaveSheetOpen } from 'redux-modules/recording';
import { sendToApp } from '../../dev/stand-ins/incoming';
import { createTestDevice, flushPromises } from '../support/test-device';

const POSITION = { lat: 53.98, lon: 26.5 };

async function launchApp({ device = createTestDevice(), isOnboarded = true, ...deviceValues } = {}) {
  Object.entries(deviceValues).forEach(entry => device.deviceState.set(...entry));
  const { store, platform, router } = await device.launchApp({ isOnboarded });
  const withFlush = operation => value => {
    operation(value);
    return flushPromises();
  };
  const app = {
    device,
    store,
    router,
    runShortcut: withFlush(shortcutId => sendToApp(device.deviceState, 'shortcut', shortcutId)),
    showScreen: withFlush(screenName => store.dispatch(screenAppeared(screenName))),
    emitFix: withFlush(platform.location.emitFix),
    getTrack: () => selectActiveTrack(store.getState()),
    getMessageKey: () => selectMessage(store.getState())?.key,
    listOpenScreens: () => router.openScreens.map(screen => screen.name)
  };
  await app.showScreen(isOnboarded ? SCREENS.map : SCREENS.onboarding);
  return app;
}

afterEach(() => jest.useRealTimers());

describe('Start track', () => {
  it('starts on a cold launch without a fix, and is not replayed by the next launch', async () => {
    const app = await launchApp({ 'pendingRequest.shortcut': 'startTrack' });
    expect(app.getTrack().state).toBe('recording');
    expect(app.getMessageKey()).toBe('shortcuts.recordingWithoutPosition');
    expect((await launchApp({ device: app.device })).getTrack().state).toBe('paused');
  });

  it('keeps a recording track and resumes a paused one', async () => {
    const app = await launchApp({ 'pendingRequest.shortcut': 'startTrack' });
    const { id } = app.getTrack();
    await app.runShortcut('startTrack');
    expect(app.getMessageKey()).toBe('shortcuts.alreadyRecording');
    app.store.dispatch(pauseRecording());
    app.device.deviceState.set('isBackgrounded', true);
    await app.runShortcut('startTrack');
    expect(app.getTrack()).toMatchObject({ id, state: 'recording' });
  });

  it('is dropped before the disclaimer is accepted', async () => {
    const app = await launchApp({ isOnboarded: false, 'pendingRequest.shortcut': 'startTrack' });
    expect(app.getMessageKey()).toBe('shortcuts.finishOnboarding');
    await app.store.dispatch(acceptDisclaimer());
    await app.store.dispatch(showTabs());
    await app.showScreen(SCREENS.map);
    expect(app.getTrack()).toBeNull();
  });

  it('uses a location permission that was granted in the background', async () => {
    const app = await launchApp({ 'permission.location': 'blocked' });
    app.device.deviceState.set('isBackgrounded', true);
    app.device.deviceState.set('permission.location', 'granted');
    await app.runShortcut('startTrack');
    expect(app.getTrack().state).toBe('recording');
  });
});

describe('Stop track', () => {
  it('reports that there is nothing to stop', async () => {
    expect((await launchApp({ 'pendingRequest.shortcut': 'stopTrack' })).getMessageKey()).toBe(
      'shortcuts.nothingToStop'
    );
  });

  it('opens the save sheet on the map for the track of a killed process', async () => {
    const { device } = await launchApp({ 'pendingRequest.shortcut': 'startTrack' });
    device.killApp();
    await flushPromises();
    const app = await launchApp({ device, 'pendingRequest.shortcut': 'stopTrack' });
    expect(selectIsSaveSheetOpen(app.store.getState())).toBe(true);
    expect(app.router.selectedTab).toBe(SCREENS.map);
  });
});

describe('Mark find here', () => {
  it('waits for an accurate fix and opens the editor once', async () => {
    const app = await launchApp({ 'pendingRequest.shortcut': 'markFind' });
    await app.runShortcut('markFind');
    await app.emitFix({ ...POSITION, accuracyM: 200 });
    expect(app.getMessageKey()).toBe('shortcuts.waitingForPosition');
    expect(app.listOpenScreens()).toEqual([]);
    await app.emitFix(POSITION);
    expect(app.getMessageKey()).toBeUndefined();
    expect(app.listOpenScreens()).toEqual([SCREENS.findEditor]);
  });

  it('times out without a fix and ignores a later one', async () => {
    jest.useFakeTimers();
    const app = await launchApp({ 'pendingRequest.shortcut': 'markFind' });
    await jest.advanceTimersByTimeAsync(SHORTCUT_TIMEOUT_MS);
    expect(app.getMessageKey()).toBe('location.noPosition');
    await app.emitFix(POSITION);
    expect(app.listOpenScreens()).toEqual([]);
  });

  it('leaves an open editor on screen', async () => {
    const app = await launchApp();
    await app.emitFix(POSITION);
    await app.showScreen(SCREENS.findEditor);
    await app.runShortcut('markFind');
    expect(app.getMessageKey()).toBe('shortcuts.closeScreenFirst');
    expect(app.router).toMatchObject({ openScreens: [], selectedTab: null });
  });
});

it.each([
  ['startTrack', 'denied'],
  ['startTrack', 'approximate'],
  ['markFind', 'blocked']
])('refuses %s when the location permission is %s', async (pendingShortcut, permission) => {
  const app = await launchApp({ 'pendingRequest.shortcut': pendingShortcut, 'permission.location': permission });
  expect(app.getMessageKey()).toBe('shortcuts.locationRequired');
  expect([app.getTrack(), app.listOpenScreens()]).toEqual([null, []]);
});

it('ignores an unknown shortcut', async () => {
  const app = await launchApp();
  const state = app.store.getState();
  for (const shortcutId of ['deleteTrack', 'constructor', 'baravik://startTrack']) {
    await app.runShortcut(shortcutId);
  }
  expect(app.store.getState()).toBe(state);
});
