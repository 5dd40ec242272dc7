import { SCREENS } from 'config/screens';
import { computeDistance } from 'helpers/geo/compute-distance';
import { screenAppeared } from 'redux-modules/app';
import {
  endGuidance,
  goToTarget,
  selectCurrentReading,
  selectGuidanceStatus,
  selectGuidanceTarget,
  selectGuideLine,
  selectIsShortestWay,
  selectReading,
  setShortestWay,
  startReturn
} from 'redux-modules/guidance';
import { selectHeadingDeg } from 'redux-modules/heading';
import { selectCameraTarget } from 'redux-modules/map';
import { dismissMessage, selectMessage } from 'redux-modules/messages';
import { finishRecording, selectActiveTrack, startRecording } from 'redux-modules/recording';
import { createDatabase } from 'storage/database';
import { applyMigrations } from 'storage/journal/open-database';
import { MIGRATIONS } from 'storage/migrations';
import { createFind } from '../support/finds';
import { launchGuidanceApp } from '../support/guidance';
import { createPolyline, LOOP_TRACK, storeFinishedTrack } from '../support/return-tracks';
import { createStraightRoute } from '../support/routes';
import { backgroundAndReturn } from '../support/secrets';
import { createTestDevice, flushPromises } from '../support/test-device';

const [DISTANT_POSITION] = createPolyline('60000,0');

let driver;

const getStatus = () => driver.selectValue(selectGuidanceStatus);
const expectDistance = expectedM =>
  expect(driver.selectValue(selectCurrentReading).distanceM).toBeCloseTo(expectedM, -1.5);
const feedSection = (corner, section) =>
  driver.app.platform.location.feedRoute(createStraightRoute(createPolyline(corner)[0], section));
const startLoopReturn = () => driver.dispatch(startReturn(storeFinishedTrack(driver.app, LOOP_TRACK)));
const returnAlongRecording = () => driver.dispatch(startReturn(driver.selectValue(selectActiveTrack).id));

function recordWalk(corners) {
  driver.dispatch(startRecording());
  driver.walkThrough(corners);
}

beforeEach(async () => {
  driver = await launchGuidanceApp();
});

afterEach(() => jest.useRealTimers());

describe('Return', () => {
  it('draws the track until there is a fix, follows the user, vibrates off the line and ends on arrival', async () => {
    startLoopReturn();
    expect(driver.selectValue(selectGuideLine).flat().at(-1)).toMatchObject(LOOP_TRACK[0]);
    expect(driver.selectValue(selectReading)).toBeNull();
    expect(driver.selectValue(selectCameraTarget).bounds).toHaveLength(4);
    driver.walkThrough('0,200 70,200');
    expect(driver.selectValue(selectCameraTarget).isFollowing).toBe(true);
    expect(driver.selectValue(selectReading).ground).toBe('offTrack');
    expect(driver.getVibrationCount()).toBe(1);
    driver.walkThrough('70,200 0,15 0,60');
    expect(getStatus()).toBe('arrived');
    expect(driver.getVibrationCount()).toBe(2);
    driver.walkThrough('0,60 0,80');
    expect(getStatus()).toBe('idle');
    await driver.restartApp();
    expect(getStatus()).toBe('idle');
  });

  it.each([
    ['guidance.alreadyAtStart', LOOP_TRACK],
    ['guidance.emptyTrack', []]
  ])('shows %s instead of starting', (key, points) => {
    driver.jumpTo('10,10');
    driver.dispatch(startReturn(storeFinishedTrack(driver.app, points)));
    expect(getStatus()).toBe('idle');
    expect(driver.selectValue(selectMessage)).toEqual({ key });
  });

  it.each([
    ['a restart', () => driver.restartApp()],
    ['the background', () => backgroundAndReturn(driver.app)]
  ])('resumes after %s for 24 hours from its start, and no longer', async (name, reopenApp) => {
    startLoopReturn();
    driver.advanceTime(24 * 3600000);
    await reopenApp();
    expect(getStatus()).toBe('active');
    driver.advanceTime(1);
    await reopenApp();
    expect(getStatus()).toBe('idle');
  });

  it('restores its mode and its end after restarts', async () => {
    startLoopReturn();
    driver.dispatch(setShortestWay(true));
    await driver.restartApp();
    driver.jumpTo('-100,300');
    expect(driver.selectValue(selectIsShortestWay)).toBe(true);
    expectDistance(400);
    driver.dispatch(endGuidance());
    await driver.restartApp();
    expect(getStatus()).toBe('idle');
  });

  it('continues a return that journal format 1 stored', async () => {
    const device = createTestDevice();
    await device.startProcess(async ({ clock, databaseDriver }) => {
      const database = createDatabase(await databaseDriver.openDatabase('journal.db'));
      applyMigrations(database, MIGRATIONS.slice(0, 1));
      const startedAt = clock.getWallTimeMs();
      const trackId = storeFinishedTrack({ database, platform: { clock } }, LOOP_TRACK);
      database.insertRow('active_return', {
        id: 1,
        trackId,
        startedAt,
        lastSeq: 140,
        isShortest: 1,
        fullRemainingM: 900
      });
      await database.close();
    });
    const { platform, store } = await device.launchApp();
    platform.location.jumpTo(createPolyline('-100,300')[0]);
    expect(selectCurrentReading(store.getState()).distanceM).toBeCloseTo(400, -1.5);
  });

  it('keeps its route while the recording grows and stops, and ends when the track is deleted', async () => {
    recordWalk('0,0 0,300');
    returnAlongRecording();
    driver.walkThrough('0,300 100,300');
    const trackId = await driver.dispatch(finishRecording('Pine ridge'));
    expect(driver.selectValue(selectGuidanceTarget).details.name).toBe('Pine ridge');
    await driver.restartApp();
    driver.walkThrough('100,300 120,300');
    expect(driver.selectValue(selectReading).ground).toBe('offTrack');
    await driver.app.journal.deleteTrack(trackId);
    expect(getStatus()).toBe('idle');
  });

  it('reroutes along a recorded detour when the user retraces it', () => {
    recordWalk('0,0 0,300');
    returnAlongRecording();
    driver.walkThrough('0,300 200,300 200,100');
    expect(driver.selectValue(selectReading).ground).toBe('offTrack');
    driver.walkThrough('200,100 200,150');
    expect(driver.selectValue(selectReading).ground).toBe('recorded');
    expectDistance(640);
  });

  it('is ended by the next Record', async () => {
    recordWalk('0,0 0,300');
    returnAlongRecording();
    driver.walkThrough('0,300 0,28');
    await driver.dispatch(finishRecording());
    driver.jumpTo('3000,0');
    expect(getStatus()).toBe('active');
    driver.dispatch(startRecording());
    expect(getStatus()).toBe('idle');
  });

  it('ends when the user drives off from near the start, still recording', () => {
    recordWalk('0,0 0,300');
    returnAlongRecording();
    driver.walkThrough('0,300 0,28');
    feedSection('0,28', { eastM: 3000, durationSec: 180 });
    expect(getStatus()).toBe('idle');
  });

  it('leads to where the walk began after a drive', () => {
    recordWalk('0,0 0,100');
    feedSection('0,100', { eastM: 4000, durationSec: 240 });
    driver.walkThrough('4000,100 4000,400');
    returnAlongRecording();
    const { position } = driver.selectValue(selectGuidanceTarget);
    expect(computeDistance(position, createPolyline('4000,100')[0])).toBeLessThan(20);
    expectDistance(300);
  });

  it('keeps guiding on a full disk and reports it once', () => {
    const trackId = storeFinishedTrack(driver.app, LOOP_TRACK);
    driver.app.platform.faults.setFaultSelector(() => 'diskFull');
    driver.dispatch(startReturn(trackId));
    expect(driver.selectValue(selectMessage)).toEqual({ key: 'errors.storageFull' });
    driver.dispatch(dismissMessage());
    driver.dispatch(setShortestWay(true));
    driver.walkThrough('0,200 0,100');
    expectDistance(100);
    expect(driver.selectValue(selectMessage)).toBeNull();
  });
});

describe('under interference', () => {
  it('has no direction, keeps its last distance, and goes on after a fix at the start', () => {
    recordWalk('0,0 0,300');
    returnAlongRecording();
    driver.walkThrough('0,300 0,150');
    driver.app.platform.location.emitFix(LOOP_TRACK[0]);
    feedSection('60000,0', { durationSec: 40 });
    expect(driver.selectValue(selectCurrentReading)).toBeNull();
    expect(driver.selectValue(selectReading).distanceM).toBeCloseTo(150, -1);
    driver.walkThrough('0,150 0,100');
    expectDistance(100);
    expect(driver.getVibrationCount()).toBe(0);
  });

  it('includes the ground walked until the position is trusted again', () => {
    recordWalk('0,0 0,300');
    feedSection('60000,0', { durationSec: 240 });
    returnAlongRecording();
    driver.walkThrough('200,300 180,300');
    expect(driver.selectValue(selectReading).ground).toBe('gap');
    expectDistance(480);
  });

  it('resumes when the positions of its arrival prove false', () => {
    recordWalk('0,0 0,300');
    returnAlongRecording();
    driver.walkThrough('0,300 0,150');
    driver.advanceTime(60000);
    feedSection('0,0', { durationSec: 6 });
    expect(getStatus()).toBe('arrived');
    feedSection('0,150', { durationSec: 60 });
    expectDistance(150);
  });

  it('ends without an arrival when its start proves false', () => {
    driver.app.platform.location.jumpTo(DISTANT_POSITION);
    recordWalk('60000,0 60000,30');
    returnAlongRecording();
    driver.walkThrough('0,0 0,300');
    expect(driver.selectValue(selectMessage)).toEqual({ key: 'guidance.startLost' });
    expect(driver.getVibrationCount()).toBe(0);
    returnAlongRecording();
    expectDistance(300);
  });
});

describe('Go here', () => {
  const [POSITION] = createPolyline('300,400');
  const TARGET_FACTORIES = {
    point: () => POSITION,
    find: async ({ journal }) => ({ findId: (await journal.saveFind(createFind(POSITION))).id }),
    waypoint: async ({ journal }) => ({
      waypointId: (await journal.saveWaypoint({ id: 'mark', kind: 'promising', createdAt: 0, ...POSITION })).id
    }),
    trackStart: app => ({ trackId: storeFinishedTrack(app, createPolyline('300,400 900,400')) })
  };

  it.each(Object.keys(TARGET_FACTORIES))(
    'leads to a %s during a recording and after a kill, and vibrates there',
    async type => {
      driver.jumpTo('0,0');
      driver.dispatch(startRecording());
      driver.dispatch(goToTarget(await TARGET_FACTORIES[type](driver.app)));
      expectDistance(500);
      await driver.restartApp();
      driver.walkThrough('0,0 300,0 300,375');
      expect(driver.selectValue(selectGuidanceTarget)).toMatchObject({ type, position: POSITION });
      expect(driver.getVibrationCount()).toBe(0);
      driver.walkThrough('300,375 300,386');
      expect(getStatus()).toBe('arrived');
      expect(driver.getVibrationCount()).toBe(1);
    }
  );

  it('outlasts Record, follows a find that is moved, and ends when it is deleted', async () => {
    const find = await driver.app.journal.saveFind(createFind(POSITION));
    driver.jumpTo('0,0');
    driver.dispatch(goToTarget({ findId: find.id }));
    driver.dispatch(startRecording());
    await driver.app.journal.saveFind({ ...find, ...createPolyline('0,200')[0] });
    expectDistance(200);
    await driver.app.journal.deleteFind(find.id);
    expect(getStatus()).toBe('idle');
  });
});

describe('direction', () => {
  it('is unknown at rest, follows the course, then the corrected compass, and is dropped in the background', async () => {
    driver.dispatch(screenAppeared(SCREENS.map));
    driver.jumpTo('-300,300');
    await flushPromises();
    expect(driver.selectValue(selectHeadingDeg)).toBeNull();
    driver.walkThrough('-300,300 -280,300');
    expect(driver.selectValue(selectHeadingDeg)).toBeCloseTo(90);
    driver.device.deviceState.set('magneticHeadingDeg', 355);
    expect(driver.selectValue(selectHeadingDeg)).toBeCloseTo(4, 0);

    backgroundAndReturn(driver.app);
    driver.advanceTime(60000);
    await flushPromises();
    driver.jumpTo('-280,300');
    expect(driver.selectValue(selectHeadingDeg)).toBeNull();
  });

  it('is withdrawn 15 s after the last trusted fix', async () => {
    jest.useFakeTimers();
    startLoopReturn();
    driver.walkThrough('-300,300 -280,300');
    await jest.advanceTimersByTimeAsync(14000);
    driver.app.platform.location.emitFix({ ...createPolyline('-280,300')[0], accuracyM: 120 });
    expectDistance(1380);
    await jest.advanceTimersByTimeAsync(1000);
    driver.dispatch(setShortestWay(true));
    expect(driver.selectValue(selectCurrentReading)).toBeNull();
    driver.walkThrough('-270,300');
    expectDistance(570);
  });
});
