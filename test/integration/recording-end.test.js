import { computeDistance } from 'helpers/geo/compute-distance';
import { getTrackDurationSec } from 'helpers/tracks/get-track-duration';
import {
  dismissRestoreOffer,
  resumeRecording,
  selectActiveTrack,
  selectAutoFinish,
  selectRestoreOffer,
  selectWalkStart
} from 'redux-modules/recording';
import { finishTrack, listPoints, startWalk, waitForWrites } from '../support/recording';
import { offsetPosition } from '../support/routes';
import { flushPromises } from '../support/test-device';
import { feedSections } from '../support/tracks';

const HOUR_MS = 3600000;

async function expectFinishedAtLastPoint(app, reason) {
  await waitForWrites(app);
  const track = app.database.queryRow('SELECT * FROM tracks');
  expect(selectAutoFinish(app.store.getState())).toMatchObject({ trackId: track.id, reason });
  expect(selectRestoreOffer(app.store.getState())).toBeNull();
  expect(track).toMatchObject({ state: 'finished', endedAt: listPoints(app).at(-1).t });
  expect(Math.abs(track.distanceM - 195)).toBeLessThan(6);
  expect(Math.abs(getTrackDurationSec(track) - 198)).toBeLessThan(4);
}

describe('the end of a walk', () => {
  it('finishes a killed track 20 hours later', async () => {
    const { device, app } = await startWalk();
    app.platform.clock.advanceWallTime(20 * HOUR_MS);
    await expectFinishedAtLastPoint(await device.launchApp(), 'timeout');
  });

  it('finishes a track after 12 hours in the background', async () => {
    const { device, app } = await startWalk();
    device.deviceState.set('isBackgrounded', true);
    app.platform.clock.advanceWallTime(12 * HOUR_MS);
    device.deviceState.set('isBackgrounded', false);
    await expectFinishedAtLastPoint(app, 'timeout');
  });

  it.each([false, true])('finishes a track whose next position is 20 km away; killed: %s', async isKilled => {
    const { device, app: firstApp, position } = await startWalk();
    const app = isKilled ? await device.launchApp() : firstApp;
    app.platform.location.jumpTo(offsetPosition(position, { eastM: 20000 }));
    await expectFinishedAtLastPoint(app, 'relocation');
  });

  it('adds no time to a killed track that is continued in another forest before the first fix', async () => {
    const { device, app: firstApp, position } = await startWalk();
    firstApp.platform.clock.advanceWallTime(HOUR_MS);
    const app = await device.launchApp();
    app.store.dispatch(resumeRecording());
    app.platform.location.jumpTo(offsetPosition(position, { eastM: 40000 }));
    await expectFinishedAtLastPoint(app, 'relocation');
  });

  it('continues a track whose next position is 6 km away after two hours', async () => {
    const { app, position } = await startWalk();
    app.platform.clock.advanceWallTime(2 * HOUR_MS);
    feedSections(app, offsetPosition(position, { eastM: 6000 }), { northM: 100 });
    expect((await finishTrack(app)).distanceM).toBeCloseTo(300, 0);
  });

  it('adds nothing to a killed track whose sheet was closed, and offers it again at the next launch', async () => {
    const { device, position } = await startWalk();
    const app = await device.launchApp();
    const expectedTrack = app.database.queryRow('SELECT * FROM tracks');
    app.store.dispatch(dismissRestoreOffer());
    feedSections(app, position, { northM: 600 });
    const finalApp = await device.launchApp();
    expect(finalApp.database.queryRow('SELECT * FROM tracks')).toEqual(expectedTrack);
    expect(selectRestoreOffer(finalApp.store.getState()).interruptionSec).toBeGreaterThan(600);
  });

  it('counts a drive as a pause, and moves the start to where the next walk begins', async () => {
    const { app, position } = await startWalk();
    const parkingPosition = feedSections(app, position, { eastM: 12000, durationSec: 720 });
    expect(selectActiveTrack(app.store.getState()).isDriving).toBe(true);
    feedSections(app, parkingPosition, { northM: 100 });
    expect(computeDistance(selectWalkStart(app.store.getState()), parkingPosition)).toBeLessThan(5);
    const track = await finishTrack(app);
    expect(track.distanceM).toBeCloseTo(300, -1);
    expect(getTrackDurationSec(track)).toBeCloseTo(300, -1);
  });

  it.each([1, -1, 13])('keeps the duration when the clock steps by %d h on the way and at the end', async hours => {
    const { app, position } = await startWalk();
    app.platform.clock.advanceWallTime(hours * HOUR_MS);
    feedSections(app, position, { northM: 200 });
    app.platform.clock.advanceWallTime(hours * HOUR_MS);
    const track = await finishTrack(app);
    expect(track.distanceM).toBeCloseTo(400, 0);
    expect(getTrackDurationSec(track)).toBeCloseTo(402, -1);
  });

  it('continues after a kill that follows a backward clock step', async () => {
    const { device, app, position } = await startWalk();
    app.platform.clock.advanceWallTime(-HOUR_MS);
    const killPosition = feedSections(app, position, { northM: 100 });
    const restartedApp = await device.launchApp();
    restartedApp.platform.clock.advanceWallTime(800000);
    restartedApp.store.dispatch(resumeRecording());
    await flushPromises();
    feedSections(restartedApp, offsetPosition(killPosition, { northM: 800 }), { northM: 100 });
    expect((await finishTrack(restartedApp)).distanceM).toBeCloseTo(1200, 0);
  });
});
