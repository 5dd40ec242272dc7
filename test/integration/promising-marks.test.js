import { computeDistance } from 'helpers/geo/compute-distance';
import { pauseRecording, resumeRecording, selectActiveTrack, startRecording } from 'redux-modules/recording';
import { unlockWithPasscode } from 'redux-modules/secrets/unlock';
import { updateSetting } from 'redux-modules/settings';
import { dismissWaypoint } from 'redux-modules/waypoints';
import { createFind } from '../support/finds';
import { generateRecording } from '../support/generated-recordings';
import { createStraightRoute } from '../support/routes';
import { backgroundAndReturn, installProtection, PASSCODE } from '../support/secrets';
import { createTestDevice } from '../support/test-device';
import { feedSections, TRACK_START } from '../support/tracks';

const listMarks = ({ database, journal }) =>
  journal.runExclusive(() => database.execute(`SELECT * FROM visible_waypoints WHERE kind = 'promising'`));

async function startRecordingApp(device = createTestDevice()) {
  const app = await device.launchApp();
  app.store.dispatch(updateSetting('stopMinutes', 5));
  app.store.dispatch(startRecording());
  return app;
}

function saveFindAtStart({ journal, store }, fields) {
  return journal.saveFind(createFind({ ...TRACK_START, trackId: selectActiveTrack(store.getState())?.id, ...fields }));
}

describe('promising marks', () => {
  it('marks a stop at its centroid when it reaches stopMinutes', async () => {
    const app = await startRecordingApp();
    feedSections(app, TRACK_START, { eastM: 25 }, { eastM: -50 }, { eastM: 25 }, { durationSec: 190 });
    expect(await listMarks(app)).toEqual([]);
    feedSections(app, TRACK_START, { durationSec: 10 });
    expect(computeDistance((await listMarks(app))[0], TRACK_START)).toBeLessThan(1);
  });

  it('creates another mark only after the user has been over 50 m away', async () => {
    const app = await startRecordingApp();
    feedSections(app, TRACK_START, { durationSec: 320 }, { eastM: 45 }, { eastM: -45 }, { durationSec: 320 });
    expect(await listMarks(app)).toHaveLength(1);
    feedSections(app, TRACK_START, { eastM: 60 }, { eastM: -60 }, { durationSec: 320 });
    expect(await listMarks(app)).toHaveLength(2);
  });

  it('creates one mark for half an hour of drift', async () => {
    const app = await startRecordingApp();
    const options = { seed: 104, durationSec: 1800, speedMps: 0, accuracyM: 25, errorScale: 1 };
    app.platform.location.feedRoute(generateRecording(options).fixes);
    expect(await listMarks(app)).toHaveLength(1);
  });

  it.each([
    ['a walk beyond 30 m', app => feedSections(app, TRACK_START, { eastM: 40 }, { eastM: -40 })],
    ['a pause', ({ store }) => [pauseRecording(), resumeRecording()].forEach(action => store.dispatch(action))],
    ['a lost signal', ({ platform }) => platform.clock.advanceWallTime(160000)],
    [
      'inaccurate fixes',
      ({ platform }) =>
        platform.location.feedRoute(
          createStraightRoute(TRACK_START, { durationSec: 160 }).map(fix => ({ ...fix, accuracyM: 80 }))
        )
    ]
  ])('creates no mark for a stop interrupted by %s', async (name, interruptStop) => {
    const app = await startRecordingApp();
    feedSections(app, TRACK_START, { durationSec: 200 });
    interruptStop(app);
    feedSections(app, TRACK_START, { durationSec: 200 });
    expect(await listMarks(app)).toEqual([]);
  });

  it('does not repeat a dismissed mark after a restart', async () => {
    const device = createTestDevice();
    const app = await startRecordingApp(device);
    feedSections(app, TRACK_START, { durationSec: 320 });
    await app.store.dispatch(dismissWaypoint((await listMarks(app))[0].id));
    const restartedApp = await device.launchApp();
    restartedApp.store.dispatch(resumeRecording());
    feedSections(restartedApp, TRACK_START, { durationSec: 320 });
    expect(await listMarks(restartedApp)).toMatchObject([{ dismissed: 1 }]);
  });

  it('counts a stop across a kill, and dates its mark by the phone while the receiver says 2007', async () => {
    const device = createTestDevice();
    feedSections(await startRecordingApp(device), TRACK_START, { durationSec: 180 });
    const app = await device.launchApp();
    app.platform.clock.advanceWallTime(40000);
    app.store.dispatch(resumeRecording());
    const fixes = createStraightRoute(TRACK_START, { durationSec: 100 });
    app.platform.location.feedRoute(
      fixes.map(fix => ({ ...fix, timestamp: Date.UTC(2007, 0) + fix.elapsedSec * 1000 }))
    );
    const [mark, ...otherMarks] = await listMarks(app);
    expect(otherMarks).toEqual([]);
    expect(app.platform.clock.getWallTimeMs() - mark.createdAt).toBeLessThan(30000);
  });

  it.each([
    [100, []],
    [320, [{ dismissed: 1 }]]
  ])('leaves no mark where a find is saved after %d s', async (durationSec, expectedMarks) => {
    const app = await startRecordingApp();
    feedSections(app, TRACK_START, { durationSec });
    await saveFindAtStart(app);
    feedSections(app, TRACK_START, { durationSec: 320 });
    expect(await listMarks(app)).toMatchObject(expectedMarks);
  });

  it.each([
    ['one mark at an earlier secret find', { trackId: null }, 1],
    ["no mark at this walk's secret find", {}, 0]
  ])('leaves %s, across a kill while locked', async (name, fields, expectedCount) => {
    const device = createTestDevice();
    const app = await startRecordingApp(device);
    await installProtection(app);
    await saveFindAtStart(app, { isSecret: true, ...fields });
    backgroundAndReturn(app);
    await listMarks(app);
    feedSections(app, TRACK_START, { durationSec: 320 });
    expect(await listMarks(app)).toEqual([]);
    const restartedApp = await device.launchApp();
    restartedApp.store.dispatch(resumeRecording());
    feedSections(restartedApp, TRACK_START, { durationSec: 320 });
    await restartedApp.store.dispatch(unlockWithPasscode(PASSCODE));
    expect(await listMarks(restartedApp)).toHaveLength(expectedCount);
  });

  it('deletes the mark of a stop that proves to be interference', async () => {
    const app = await startRecordingApp();
    feedSections(app, { lat: 54.6, lon: 26 }, { durationSec: 320 });
    expect(await listMarks(app)).toHaveLength(1);
    feedSections(app, TRACK_START, { northM: 200 });
    expect(await listMarks(app)).toEqual([]);
  });

  it('saves a mark that a full disk has delayed', async () => {
    const app = await startRecordingApp();
    app.platform.faults.setFaultSelector(() => 'diskFull');
    feedSections(app, TRACK_START, { durationSec: 320 });
    expect(await listMarks(app)).toEqual([]);
    app.platform.faults.setFaultSelector(() => null);
    feedSections(app, TRACK_START, { northM: 100 });
    expect(await listMarks(app)).toHaveLength(1);
  });
});
