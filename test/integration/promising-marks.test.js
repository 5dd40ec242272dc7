import { computeDistance } from 'helpers/geo/compute-distance';
import { pauseRecording, resumeRecording, startRecording } from 'redux-modules/recording';
import { updateSetting } from 'redux-modules/settings';
import { dismissWaypoint } from 'redux-modules/waypoints';
import { generateRecording } from '../support/generated-recordings';
import { createStraightRoute } from '../support/routes';
import { createTestDevice } from '../support/test-device';
import { feedSections, TRACK_START } from '../support/tracks';

const listMarks = ({ database }) => database.execute(`SELECT * FROM waypoints WHERE kind = 'promising'`);

async function startRecordingApp(device = createTestDevice()) {
  const app = await device.launchApp();
  app.store.dispatch(updateSetting('stopMinutes', 5));
  app.store.dispatch(startRecording());
  return app;
}

describe('promising marks', () => {
  it('marks a stop at its centroid when it reaches stopMinutes', async () => {
    const app = await startRecordingApp();
    feedSections(app, TRACK_START, { eastM: 25 }, { eastM: -50 }, { eastM: 25 }, { durationSec: 190 });
    expect(listMarks(app)).toEqual([]);
    feedSections(app, TRACK_START, { durationSec: 10 });
    expect(computeDistance(listMarks(app)[0], TRACK_START)).toBeLessThan(1);
  });

  it('creates another mark only after the user has been over 50 m away', async () => {
    const app = await startRecordingApp();
    feedSections(app, TRACK_START, { durationSec: 320 }, { eastM: 45 }, { eastM: -45 }, { durationSec: 320 });
    expect(listMarks(app)).toHaveLength(1);
    feedSections(app, TRACK_START, { eastM: 60 }, { eastM: -60 }, { durationSec: 320 });
    expect(listMarks(app)).toHaveLength(2);
  });

  it('creates one mark for half an hour of drift', async () => {
    const app = await startRecordingApp();
    const options = { seed: 104, durationSec: 1800, speedMps: 0, accuracyM: 25, errorScale: 1 };
    app.platform.location.feedRoute(generateRecording(options).fixes);
    expect(listMarks(app)).toHaveLength(1);
  });

  it.each([
    ['a fix beyond 30 m', app => feedSections(app, TRACK_START, { eastM: 40 }, { eastM: -40 })],
    ['a pause', ({ store }) => [pauseRecording(), resumeRecording()].forEach(action => store.dispatch(action))],
    ['a lost signal', ({ platform }) => platform.clock.advanceWallTime(120000)],
    [
      'inaccurate fixes',
      ({ platform }) =>
        platform.location.feedRoute(
          createStraightRoute(TRACK_START, { durationSec: 120 }).map(fix => ({ ...fix, accuracyM: 80 }))
        )
    ]
  ])('creates no mark for a stop interrupted by %s', async (name, interruptStop) => {
    const app = await startRecordingApp();
    feedSections(app, TRACK_START, { durationSec: 200 });
    interruptStop(app);
    feedSections(app, TRACK_START, { durationSec: 200 });
    expect(listMarks(app)).toEqual([]);
  });

  it('does not repeat a dismissed mark after a restart', async () => {
    const device = createTestDevice();
    const app = await startRecordingApp(device);
    feedSections(app, TRACK_START, { durationSec: 320 });
    await app.store.dispatch(dismissWaypoint(listMarks(app)[0].id));
    const restartedApp = await device.launchApp();
    restartedApp.store.dispatch(resumeRecording());
    feedSections(restartedApp, TRACK_START, { durationSec: 320 });
    expect(listMarks(restartedApp)).toMatchObject([{ dismissed: 1 }]);
  });
});
