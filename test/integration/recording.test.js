import { computeDistance } from 'helpers/geo/compute-distance';
import { getTrackDurationSec } from 'helpers/tracks/get-track-duration';
import { showTabs } from 'redux-modules/app';
import { selectMessage } from 'redux-modules/messages';
import {
  finishRecording,
  pauseRecording,
  requestStop,
  resumeRecording,
  selectActiveTrack,
  selectHasUnsavedChanges,
  selectInterruptionSec,
  selectIsScreenLockHintShown,
  selectRestoreOffer,
  startRecording
} from 'redux-modules/recording';
import { finishTrack, listPoints, startWalk } from '../support/recording';
import { createStraightRoute, offsetPosition } from '../support/routes';
import { createTestDevice, flushPromises } from '../support/test-device';
import { feedSections, TRACK_START } from '../support/tracks';

describe('recording', () => {
  it('excludes a pause from the distance and the duration', async () => {
    const { app, position } = await startWalk();
    app.store.dispatch(pauseRecording());
    const resumePosition = feedSections(app, position, { eastM: 100 });
    app.store.dispatch(resumeRecording());
    feedSections(app, resumePosition, { northM: 100 }, { durationSec: 50 });
    const track = await finishTrack(app, '  Pine ridge ');
    expect(track.name).toBe('Pine ridge');
    expect(track.distanceM).toBeCloseTo(300, 0);
    expect(getTrackDurationSec(track)).toBe(353);
    expect(track.movingSec).toBeLessThan(325);
    expect(listPoints(app).at(-1).segment).toBe(1);
  });

  it('keeps one active track, and the screen awake only while it records', async () => {
    const { device, app } = await startWalk();
    app.store.dispatch(startRecording());
    expect(app.database.execute('SELECT id FROM tracks')).toHaveLength(1);
    device.deviceState.set('isKeptAwake', false);
    await app.store.dispatch(showTabs());
    expect(device.deviceState.get('isKeptAwake')).toBe(true);
    app.store.dispatch(pauseRecording());
    expect(device.deviceState.get('isKeptAwake')).toBe(false);
  });

  it('does not save a track without points', async () => {
    const app = await createTestDevice().launchApp();
    app.store.dispatch(startRecording());
    await expect(app.store.dispatch(finishRecording())).resolves.toBeNull();
    expect(selectMessage(app.store.getState()).key).toBe('recording.empty');
    expect(app.database.execute('SELECT id FROM tracks')).toEqual([]);
  });

  it('saves once under the default name when Save is pressed twice with a blank one', async () => {
    const { app } = await startWalk();
    const trackIds = await Promise.all([' ', ' '].map(name => app.store.dispatch(finishRecording(name))));
    expect(app.database.execute('SELECT id, name FROM tracks')).toEqual([
      { id: trackIds[0], name: 'Mushroom walk, 12 September' }
    ]);
    expect(trackIds[1]).toBeNull();
  });

  it.each(['INSERT INTO track_points', 'UPDATE tracks', 'COMMIT'])(
    'keeps every committed point after a kill at %s under the save sheet, and continues across the gap',
    async writeKind => {
      const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
      const { device, app, position } = await startWalk();
      app.store.dispatch(requestStop());
      const expectedPoints = listPoints(app);
      app.platform.faults.setFaultSelector(kind => (kind === writeKind ? 'kill' : null));
      const restartPosition = feedSections(app, position, { northM: 300 });
      consoleError.mockRestore();

      const restartedApp = await device.launchApp();
      expect(selectRestoreOffer(restartedApp.store.getState()).interruptionSec).toBeGreaterThanOrEqual(300);
      feedSections(restartedApp, restartPosition, { durationSec: 20 });
      expect(listPoints(restartedApp)).toEqual(expectedPoints);

      restartedApp.store.dispatch(resumeRecording());
      feedSections(restartedApp, restartPosition, { northM: 100 });
      const track = await finishTrack(restartedApp);
      expect(track.distanceM).toBeCloseTo(600, 0);
      expect(getTrackDurationSec(track)).toBe(624);
      expect(listPoints(restartedApp).filter(point => point.isAfterGap)).toHaveLength(1);
    }
  );

  it.each([0, 2])('keeps the start after a kill in the background, %d fixes into the recording', async fixCount => {
    const device = createTestDevice();
    const app = await device.launchApp();
    app.platform.location.jumpTo(TRACK_START);
    app.store.dispatch(startRecording());
    app.platform.location.feedRoute(createStraightRoute(TRACK_START, { northM: 2 }).slice(0, fixCount));
    device.deviceState.set('isBackgrounded', true);
    expect(listPoints(await device.launchApp())).toMatchObject([TRACK_START]);
  });

  it('resumes a track that was killed while paused in a new segment', async () => {
    const { device, app, position } = await startWalk();
    app.store.dispatch(pauseRecording());
    const restartedApp = await device.launchApp();
    expect(selectRestoreOffer(restartedApp.store.getState())).toEqual({ interruptionSec: null });
    restartedApp.store.dispatch(resumeRecording());
    // A second kill, before the new segment has a point.
    const finalApp = await device.launchApp();
    finalApp.store.dispatch(resumeRecording());
    finalApp.platform.clock.advanceWallTime(100000);
    feedSections(finalApp, offsetPosition(position, { eastM: 100 }), { northM: 100 });
    expect((await finishTrack(finalApp)).distanceM).toBeCloseTo(300, 0);
  });

  it('warns once while the disk is full, refuses to finish, and stores every point when space returns', async () => {
    const { device, app, position } = await startWalk();
    app.platform.faults.setFaultSelector(() => 'diskFull');
    const nextPosition = feedSections(app, position, { northM: 300 });
    expect(selectHasUnsavedChanges(app.store.getState())).toBe(true);
    expect(device.deviceState.get('vibrationCount')).toBe(1);
    await app.store.dispatch(finishRecording());
    expect(selectMessage(app.store.getState()).key).toBe('errors.storageFull');
    expect(selectActiveTrack(app.store.getState()).state).toBe('recording');
    expect(computeDistance(app.trackRecorder.listPoints().at(-1), nextPosition)).toBeLessThan(20);

    app.platform.faults.setFaultSelector(() => null);
    feedSections(app, nextPosition, { northM: 100 });
    expect(selectHasUnsavedChanges(app.store.getState())).toBe(false);
    expect((await finishTrack(app)).distanceM).toBeCloseTo(600, 0);
    expect(listPoints(app).every((point, index) => point.seq === index)).toBe(true);
  });

  it('stores the pending points of a paused track when the user comes back from freeing space', async () => {
    const { device, app, position } = await startWalk();
    app.platform.faults.setFaultSelector(() => 'diskFull');
    feedSections(app, position, { northM: 100 });
    app.store.dispatch(pauseRecording());
    device.deviceState.set('isBackgrounded', true);
    app.platform.faults.setFaultSelector(() => null);
    device.deviceState.set('isBackgrounded', false);
    expect(selectHasUnsavedChanges(app.store.getState())).toBe(false);
    expect((await finishTrack(await device.launchApp())).distanceM).toBeCloseTo(300, 0);
  });

  it('shows the screen lock hint for the first recording only, and reports an interruption', async () => {
    const { device, app } = await startWalk();
    expect(selectIsScreenLockHintShown(app.store.getState())).toBe(true);
    await finishTrack(app);
    app.store.dispatch(startRecording());
    await flushPromises();
    expect(selectIsScreenLockHintShown(app.store.getState())).toBe(false);
    device.deviceState.set('isBackgrounded', true);
    app.platform.clock.advanceWallTime(420000);
    device.deviceState.set('isBackgrounded', false);
    expect(selectInterruptionSec(app.store.getState())).toBe(420);
    expect(device.deviceState.get('lastVibration')).toBe('interruption');
  });

  it("neither vibrates nor reports a short trip to one of the app's own dialogs", async () => {
    const { device, app } = await startWalk();
    jest.spyOn(app.platform.appState, 'isSystemDialogOpen').mockReturnValue(true);
    device.deviceState.set('isBackgrounded', true);
    app.platform.clock.advanceWallTime(20000);
    device.deviceState.set('isBackgrounded', false);
    expect(selectInterruptionSec(app.store.getState())).toBeNull();
    expect(device.deviceState.get('vibrationCount', 0)).toBe(0);
  });
});
