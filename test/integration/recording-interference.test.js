import { computeDistance } from 'helpers/geo/compute-distance';
import {
  selectCurrentPosition,
  selectLastPosition,
  selectLocationStatus,
  selectRoughPosition
} from 'redux-modules/location';
import {
  pauseRecording,
  resumeRecording,
  selectActiveTrackLine,
  selectAutoFinish,
  selectWalkStart,
  startRecording
} from 'redux-modules/recording';
import { SAMPLE_POSITIONS } from '../../dev/simulation/sample-positions';
import { finishTrack, listPoints, startWalk, waitForWrites } from '../support/recording';
import { offsetPosition } from '../support/routes';
import { createTestDevice } from '../support/test-device';
import { feedSections, TRACK_START } from '../support/tracks';

const feedInterference = (app, durationSec, eastM = 60000) =>
  feedSections(app, offsetPosition(TRACK_START, { eastM }), { durationSec });

/** Walks on north from `startNorthM`, and checks that the saved track holds that line alone. */
async function expectCleanTrack(app, startNorthM, expectedDistanceM = startNorthM + 100) {
  feedSections(app, offsetPosition(TRACK_START, { northM: startNorthM }), { northM: 100 });
  await waitForWrites(app);
  expect(selectWalkStart(app.store.getState())).toMatchObject(TRACK_START);
  expect(selectActiveTrackLine(app.store.getState()).start).toMatchObject(TRACK_START);
  expect((await finishTrack(app)).distanceM).toBeCloseTo(expectedDistanceM, 0);
  expect(listPoints(app).filter(point => point.lon !== TRACK_START.lon)).toEqual([]);
}

describe('interference', () => {
  it('leaves the position true and the phone silent through ten isolated fixes in a prohibited zone', async () => {
    const { device, app, position } = await startWalk();
    for (let index = 0; index < 10; index += 1) {
      app.platform.location.emitFix(SAMPLE_POSITIONS.prohibited);
      expect(computeDistance(selectCurrentPosition(app.store.getState()), position)).toBe(0);
      app.platform.location.emitFix(position);
    }
    expect(device.deviceState.get('vibrationCount', 0)).toBe(0);
  });

  it('withholds every position but the last trusted one while it lasts', async () => {
    const { app, position } = await startWalk();
    const receivedAt = app.platform.clock.getWallTimeMs();
    feedInterference(app, 40);
    const state = app.store.getState();
    expect(selectLocationStatus(state)).toBe('disturbed');
    expect([selectCurrentPosition(state), selectRoughPosition(state)]).toEqual([null, null]);
    expect(selectLastPosition(state)).toMatchObject({ lat: position.lat, receivedAt });
    await expectCleanTrack(app, 240);
  });

  it('stays out of the track when it starts during a pause', async () => {
    const { app } = await startWalk();
    app.store.dispatch(pauseRecording());
    feedInterference(app, 100);
    app.store.dispatch(resumeRecording());
    feedInterference(app, 100);
    await expectCleanTrack(app, 300, 300);
  });

  it('is recognised at a relaunch, by the stored track', async () => {
    const app = await (await startWalk()).device.launchApp();
    app.store.dispatch(resumeRecording());
    feedInterference(app, 600);
    expect(selectLocationStatus(app.store.getState())).toBe('disturbed');
    await expectCleanTrack(app, 700);
  });

  it('is remembered at a relaunch, though a vehicle could have reached it by then', async () => {
    const { device, app: firstApp } = await startWalk();
    feedInterference(firstApp, 600, 15000);
    const app = await device.launchApp();
    app.store.dispatch(resumeRecording());
    feedInterference(app, 100, 15000);
    expect(selectLocationStatus(app.store.getState())).toBe('disturbed');
    await expectCleanTrack(app, 800);
  });

  it.each([
    [1, 'disturbed'],
    [11, 'good']
  ])('leaves a relaunch without a track after %d minutes %s', async (minutes, expectedStatus) => {
    const { device, app: firstApp } = await startWalk();
    await finishTrack(firstApp);
    feedInterference(firstApp, 40);
    firstApp.platform.clock.advanceWallTime(minutes * 60000);
    const app = await device.launchApp();
    feedInterference(app, 40);
    expect(selectLocationStatus(app.store.getState())).toBe(expectedStatus);
  });

  it('gives back a start that it had outweighed, also across a kill', async () => {
    const device = createTestDevice();
    const firstApp = await device.launchApp();
    firstApp.platform.location.jumpTo(TRACK_START);
    firstApp.store.dispatch(startRecording());
    feedInterference(firstApp, 400);
    expect(selectLocationStatus(firstApp.store.getState())).toBe('good');
    const app = await device.launchApp();
    app.store.dispatch(resumeRecording());
    await expectCleanTrack(app, 400);
  });

  it('reopens a track that it had finished by passing for a drive', async () => {
    const { app } = await startWalk();
    app.platform.clock.advanceWallTime(600000);
    feedInterference(app, 100, 15000);
    await waitForWrites(app);
    expect(selectAutoFinish(app.store.getState()).reason).toBe('relocation');
    await expectCleanTrack(app, 800);
  });
});
