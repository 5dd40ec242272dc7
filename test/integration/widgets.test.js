import { SUMMARY_THROTTLE_MS } from 'listeners/widgets';
import { finishRecording, pauseRecording, resumeRecording, startRecording } from 'redux-modules/recording';
import { updateSetting } from 'redux-modules/settings';
import { createFind } from '../support/finds';
import { createStraightRoute } from '../support/routes';
import { protectSecrets } from '../support/secrets';
import { createTestDevice, flushPromises } from '../support/test-device';

const ORIGIN = { lat: 53.98, lon: 26.5 };

async function launchApp() {
  const device = createTestDevice();
  const summaries = [];
  device.deviceState.subscribe('widgetSummary', summary => summaries.push(summary));
  return { ...(await device.launchApp()), device, summaries };
}

const saveFind = ({ journal }, find) => journal.saveFind(find);

afterEach(() => jest.useRealTimers());

describe('widget summary', () => {
  it('names the last ordinary find and counts the season in the chosen language, even while unlocked', async () => {
    const app = await launchApp();
    const { store, summaries } = app;
    await saveFind(app, createFind({ foundAt: Date.UTC(2026, 8, 10) }));
    await saveFind(app, createFind({ foundAt: Date.UTC(2026, 6, 1) }));
    await protectSecrets(app);
    await saveFind(app, createFind({ isSecret: true, speciesId: 'amanita_phalloides' }));
    expect(app.database.execute('SELECT id FROM visible_finds WHERE isSecret')).toHaveLength(1);
    store.dispatch(updateSetting('language', 'ru'));
    expect(summaries).toEqual([
      { seasonCount: 'Autumn: 0 finds', lastFind: 'Your last find will appear here', recording: null },
      { seasonCount: 'Autumn: 1 find', lastFind: 'Last find: Cep, 10 September 2026', recording: null },
      { seasonCount: 'Осень: 1 находка', lastFind: 'Последняя находка: Белый гриб, 10 сентября 2026', recording: null }
    ]);
  });

  it('drops a find as soon as it becomes secret', async () => {
    const app = await launchApp();
    const find = createFind();
    await saveFind(app, find);
    await saveFind(app, { ...find, isSecret: true });
    expect(app.summaries).toHaveLength(3);
    expect(app.summaries[2]).toEqual(app.summaries[0]);
  });

  it('repeats a failed write at the next event', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const app = await launchApp();
    const find = createFind();
    await saveFind(app, find);
    jest.spyOn(app.platform.widgets, 'writeSummary').mockRejectedValueOnce(new Error('writeSummary failed'));
    await saveFind(app, { ...find, isSecret: true });
    await flushPromises();
    app.deviceState.set('isBackgrounded', true);
    expect(app.summaries.at(-1)).toEqual(app.summaries[0]);
  });

  it('throttles the distance, and flushes it on background', async () => {
    jest.useFakeTimers();
    const { device, platform, store, summaries } = await launchApp();
    const route = createStraightRoute(ORIGIN, { northM: 600 });
    store.dispatch(startRecording());
    platform.location.feedRoute(route.slice(0, 151));
    await jest.advanceTimersByTimeAsync(SUMMARY_THROTTLE_MS);
    platform.location.feedRoute(route.slice(151));
    device.deviceState.set('isBackgrounded', true);
    const distancesM = summaries.slice(1).map(summary => parseInt(summary.recording.distance, 10));
    expect(distancesM).toEqual([0, expect.closeTo(300, -2), expect.closeTo(600, -2)]);
  });

  it('leaves a pause out of the timer and ends with the track', async () => {
    const { platform, store, summaries } = await launchApp();
    const startedAt = platform.clock.getWallTimeMs();
    store.dispatch(startRecording());
    platform.clock.advanceWallTime(50000);
    store.dispatch(pauseRecording());
    expect(summaries.at(-1).recording).toMatchObject({ status: 'Paused', elapsedTime: '0:00:50', timerStartMs: null });
    platform.clock.advanceWallTime(600000);
    store.dispatch(resumeRecording());
    expect(summaries.at(-1).recording.timerStartMs).toBe(startedAt + 600000);
    await store.dispatch(finishRecording('Walk'));
    await flushPromises();
    expect(summaries.at(-1).recording).toBeNull();
  });

  it('says that recording is interrupted, with a stopped timer, while the app is in the background', async () => {
    const { deviceState, store, summaries } = await launchApp();
    store.dispatch(startRecording());
    deviceState.set('isBackgrounded', true);
    expect(summaries.at(-1).recording).toMatchObject({ status: 'Recording interrupted', timerStartMs: null });
    deviceState.set('isBackgrounded', false);
    expect(summaries.at(-1).recording).toMatchObject({ status: 'On a walk', timerStartMs: expect.any(Number) });
  });

  it('ends the live activity of a killed process at the next launch, and restarts it on resume', async () => {
    const { device, store, summaries } = await launchApp();
    store.dispatch(startRecording());
    const relaunchedApp = await device.launchApp();
    relaunchedApp.store.dispatch(resumeRecording());
    expect(summaries.map(summary => summary.recording !== null)).toEqual([false, true, false, true]);
  });
});
