import { SCREENS } from 'config/screens';
import { SHORTCUT_TIMEOUT_MS } from 'listeners/shortcuts';
import { acceptDisclaimer, screenAppeared, showTabs } from 'redux-modules/app';
import { selectMessage } from 'redux-modules/messages';
import { pauseRecording, selectActiveTrack } from 'redux-modules/recording';
import { sendToApp } from '../../dev/stand-ins/incoming';
import { createStraightRoute } from '../support/routes';
import { createTestDevice, flushPromises } from '../support/test-device';

const POSITION = { lat: 55.2, lon: 28.5 };
const DISTANT_POSITION = { lat: 54.7, lon: 28.5 };

async function launchApp({ device = createTestDevice(), isOnboarded = true, shortcutId, ...deviceValues } = {}) {
  device.killApp();
  await flushPromises();
  sendToApp(device.deviceState, 'shortcut', shortcutId);
  Object.entries(deviceValues).forEach(entry => device.deviceState.set(...entry));
  const { database, journal, store, platform, router } = await device.launchApp({ isOnboarded });
  const withFlush = operation => value => {
    operation(value);
    return flushPromises();
  };
  const app = {
    device,
    clock: platform.clock,
    journal,
    store,
    router,
    runShortcut: withFlush(shortcutId => sendToApp(device.deviceState, 'shortcut', shortcutId)),
    showScreen: withFlush(screenName => store.dispatch(screenAppeared(screenName))),
    emitFix: withFlush(platform.location.emitFix),
    jumpTo: withFlush(platform.location.jumpTo),
    feedRoute: withFlush(platform.location.feedRoute),
    getTrack: () => selectActiveTrack(store.getState()),
    getMessageKey: () => selectMessage(store.getState())?.key,
    getVibrations: () => [device.deviceState.get('vibrationCount'), device.deviceState.get('lastVibration')],
    listFinds: () => database.execute('SELECT speciesId, lat, lon FROM finds'),
    listTracks: () => database.execute("SELECT name, distanceM FROM tracks WHERE state = 'finished'")
  };
  await app.showScreen(isOnboarded ? SCREENS.map : SCREENS.onboarding);
  return app;
}

afterEach(() => jest.useRealTimers());

describe('Start track', () => {
  it('starts on a cold launch without a fix, and is not replayed by the next launch', async () => {
    const app = await launchApp({ shortcutId: 'startTrack' });
    expect(app.getTrack().state).toBe('recording');
    expect(app.getMessageKey()).toBe('shortcuts.recordingWithoutPosition');
    expect(app.getVibrations()).toEqual([1, 'confirmation']);
    expect(app.router.selectedTab).toBe(SCREENS.map);
    expect((await launchApp({ device: app.device })).getTrack().state).toBe('paused');
  });

  it('keeps a recording track and resumes a paused one', async () => {
    const app = await launchApp({ shortcutId: 'startTrack' });
    const { id } = app.getTrack();
    await app.runShortcut('startTrack');
    expect(app.getMessageKey()).toBe('shortcuts.alreadyRecording');
    app.store.dispatch(pauseRecording());
    app.device.deviceState.set('isBackgrounded', true);
    await app.runShortcut('startTrack');
    expect(app.getTrack()).toMatchObject({ id, state: 'recording' });
  });

  describe('after a walk that was never stopped', () => {
    async function leaveTrackUnfinished(hourCount) {
      const app = await launchApp({ shortcutId: 'startTrack' });
      await app.feedRoute(createStraightRoute(POSITION, { northM: 100 }));
      app.device.deviceState.set('isBackgrounded', true);
      app.clock.advanceWallTime(hourCount * 3600000);
      return app;
    }

    function expectNewTrack(app) {
      expect(app.listTracks()).toMatchObject([{ distanceM: expect.closeTo(100, -1.5) }]);
      expect(app.getTrack()).toMatchObject({ state: 'recording' });
    }

    it('starts a new track on the next day, on a cold launch', async () => {
      const { device } = await leaveTrackUnfinished(20);
      expectNewTrack(await launchApp({ device, shortcutId: 'startTrack', isBackgrounded: false }));
    });

    it('starts a new track on the next day, while the old one is still being stored', async () => {
      const app = await leaveTrackUnfinished(20);
      let releaseJournal;
      app.journal.runExclusive(() => new Promise(resolve => (releaseJournal = resolve)));
      await app.runShortcut('startTrack');
      releaseJournal();
      await flushPromises();
      expectNewTrack(app);
      expect(app.getMessageKey()).toBe('shortcuts.recordingWithoutPosition');
      expect(app.getVibrations()[1]).toBe('confirmation');
    });

    it('starts a new track when the first position is in another forest', async () => {
      const app = await leaveTrackUnfinished(2);
      await app.runShortcut('startTrack');
      expect(app.getVibrations()[1]).toBe('confirmation');
      await app.feedRoute(createStraightRoute(DISTANT_POSITION, { northM: 100 }));
      expectNewTrack(app);
    });

    it('starts nothing there when the app is opened without the shortcut', async () => {
      const app = await leaveTrackUnfinished(2);
      await app.runShortcut('startTrack');
      for (const isBackgrounded of [true, false]) {
        app.device.deviceState.set('isBackgrounded', isBackgrounded);
        await flushPromises();
      }
      await app.feedRoute(createStraightRoute(DISTANT_POSITION, { northM: 100 }));
      expect(app.getTrack()).toBeNull();
    });
  });

  it('is dropped before the disclaimer is accepted', async () => {
    const app = await launchApp({ isOnboarded: false, shortcutId: 'startTrack' });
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
  it('warns that there is nothing to stop', async () => {
    const app = await launchApp({ shortcutId: 'stopTrack' });
    expect(app.getMessageKey()).toBe('shortcuts.nothingToStop');
    expect(app.getVibrations()).toEqual([1, 'warning']);
  });

  it.each([SCREENS.map, SCREENS.findEditor, SCREENS.pocketMode])('saves the track from %s', async screenName => {
    const app = await launchApp({ shortcutId: 'startTrack' });
    await app.feedRoute(createStraightRoute(POSITION, { northM: 500 }));
    await app.showScreen(screenName);
    await app.runShortcut('stopTrack');
    expect(app.getTrack()).toBeNull();
    expect(app.listTracks()).toEqual([
      { name: expect.stringContaining('12 September'), distanceM: expect.closeTo(500, -1.5) }
    ]);
    expect(app.getVibrations()).toEqual([2, 'confirmation']);
  });

  it('saves the track of a killed process', async () => {
    const { device, feedRoute } = await launchApp({ shortcutId: 'startTrack' });
    await feedRoute(createStraightRoute(POSITION, { northM: 100 }));
    expect((await launchApp({ device, shortcutId: 'stopTrack' })).listTracks()).toHaveLength(1);
  });

  it('does not confirm a track without points', async () => {
    const app = await launchApp({ shortcutId: 'startTrack' });
    await app.runShortcut('stopTrack');
    expect(app.listTracks()).toEqual([]);
    expect(app.getVibrations()).toEqual([2, 'warning']);
  });
});

describe('Mark find here', () => {
  const EXPECTED_FIND = {
    speciesId: 'unknown',
    lat: expect.closeTo(POSITION.lat, 4),
    lon: expect.closeTo(POSITION.lon, 4)
  };

  it('waits for a trusted position, through other shortcuts, and saves one unknown mushroom', async () => {
    const app = await launchApp({ shortcutId: 'markFind' });
    await app.runShortcut('markFind');
    await app.emitFix({ ...POSITION, accuracyM: 200 });
    expect(app.getMessageKey()).toBe('shortcuts.waitingForPosition');
    expect(app.listFinds()).toEqual([]);
    await app.runShortcut('startTrack');
    await app.jumpTo(POSITION);
    expect(app.listFinds()).toEqual([EXPECTED_FIND]);
    expect(app.getVibrations()).toEqual([2, 'confirmation']);
  });

  it.each([
    ['the timeout', () => jest.advanceTimersByTimeAsync(SHORTCUT_TIMEOUT_MS)],
    ['the background', app => app.device.deviceState.set('isBackgrounded', true)]
  ])('warns when %s ends the wait, and ignores a later position', async (description, endWait) => {
    jest.useFakeTimers();
    const app = await launchApp({ shortcutId: 'markFind' });
    await endWait(app);
    await flushPromises();
    expect(app.getMessageKey()).toBe('shortcuts.findNotMarked');
    app.device.deviceState.set('isBackgrounded', false);
    await flushPromises();
    await app.jumpTo(POSITION);
    expect(app.listFinds()).toEqual([]);
    expect(app.getVibrations()).toEqual([1, 'warning']);
  });

  it('saves over an open editor and leaves it on screen', async () => {
    const app = await launchApp();
    await app.jumpTo(POSITION);
    await app.showScreen(SCREENS.findEditor);
    await app.runShortcut('markFind');
    expect(app.listFinds()).toEqual([EXPECTED_FIND]);
    expect(app.router).toMatchObject({ openScreens: [], selectedTab: null });
  });
});

it.each([
  ['startTrack', 'denied'],
  ['startTrack', 'approximate'],
  ['markFind', 'blocked']
])('refuses %s when the location permission is %s', async (shortcutId, permission) => {
  const app = await launchApp({ shortcutId, 'permission.location': permission });
  expect(app.getMessageKey()).toBe('shortcuts.locationRequired');
  expect([app.getTrack(), app.listFinds()]).toEqual([null, []]);
  expect(app.getVibrations()).toEqual([1, 'warning']);
});

it('ignores an unknown shortcut', async () => {
  const app = await launchApp();
  const state = app.store.getState();
  for (const shortcutId of ['deleteTrack', 'constructor', 'baravik://startTrack']) {
    await app.runShortcut(shortcutId);
  }
  expect(app.store.getState()).toBe(state);
});
