import { selectCameraTarget } from 'redux-modules/map';
import { dismissMessage, selectMessage } from 'redux-modules/messages';
import { finishRecording, selectActiveTrack, startRecording } from 'redux-modules/recording';
import {
  endReturn,
  selectGuidance,
  selectHeadingDeg,
  selectIsGuidanceCurrent,
  selectIsShortestReturn,
  selectReturnRoute,
  selectReturnStatus,
  setShortestReturn,
  startReturn
} from 'redux-modules/guidance';
import { selectIsLocked } from 'redux-modules/secrets';
import { lockSecrets } from 'redux-modules/secrets/session';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { deleteTrack } from 'redux-modules/tracks';
import { RETURN_WINDOW_MS } from 'storage/tracks/track-visibility';
import { saveNewFind } from '../support/finds';
import { createPolyline, LOOP_TRACK, storeFinishedTrack } from '../support/return-tracks';
import { protectSecrets } from '../support/secrets';
import { createTestDevice, flushPromises } from '../support/test-device';

let device;
let app;

const select = selector => selector(app.store.getState());
const dispatch = action => app.store.dispatch(action);
const getVibrationCount = () => device.deviceState.get('vibrationCount', 0);

function walkThrough(cornerList) {
  const fixes = createPolyline(cornerList, 5).map((position, index) => ({ ...position, elapsedSec: index * 4 }));
  app.platform.location.feedRoute(fixes);
}

async function restartApp() {
  app = await device.launchApp();
}

function startLoopReturn(trackFields) {
  const trackId = storeFinishedTrack(app, LOOP_TRACK, trackFields);
  dispatch(startReturn(trackId));
  return trackId;
}

beforeEach(() => {
  device = createTestDevice();
  return restartApp();
});

afterEach(() => jest.useRealTimers());

it('waits for a fix, vibrates off the line, and ends on arrival', async () => {
  startLoopReturn({ isAwaitingReturn: true });
  expect(select(selectReturnRoute).at(-1)).toMatchObject(LOOP_TRACK[0]);
  expect(select(selectGuidance)).toBeNull();
  expect(select(selectCameraTarget).bounds).toHaveLength(4);
  walkThrough('0,200 70,200');
  expect(select(selectCameraTarget).isFollowing).toBe(true);
  expect(select(selectGuidance).isOffRoute).toBe(true);
  expect(getVibrationCount()).toBe(1);
  walkThrough('70,200 0,15');
  expect(select(selectReturnStatus)).toBe('arrived');
  expect(getVibrationCount()).toBe(2);
  expect(app.database.queryRow('SELECT isAwaitingReturn FROM tracks').isAwaitingReturn).toBe(0);
  await restartApp();
  expect(select(selectReturnStatus)).toBe('idle');
});

it('withdraws the arrival notice beyond 50 m from the start', () => {
  startLoopReturn();
  walkThrough('0,40 0,15 0,45');
  expect(select(selectReturnStatus)).toBe('arrived');
  walkThrough('0,55');
  expect(select(selectReturnStatus)).toBe('idle');
});

it.each([
  ['a restart', restartApp],
  ['the background', () => [true, false].forEach(value => device.deviceState.set('isBackgrounded', value))]
])('resumes after %s for 24 hours from its start, and no longer', async (name, reopenApp) => {
  startLoopReturn();
  app.platform.clock.advanceWallTime(24 * 3600000);
  await reopenApp();
  expect(select(selectReturnStatus)).toBe('active');
  app.platform.clock.advanceWallTime(1);
  await reopenApp();
  expect(select(selectReturnStatus)).toBe('idle');
});

it.each([
  ['guidance.alreadyAtStart', LOOP_TRACK],
  ['guidance.emptyTrack', []]
])('shows %s instead of starting', (key, points) => {
  walkThrough('10,10');
  dispatch(startReturn(storeFinishedTrack(app, points)));
  expect(select(selectReturnStatus)).toBe('idle');
  expect(select(selectMessage)).toEqual({ key });
});

it('restores the progress at a crossing, the mode and the end of a return after restarts', async () => {
  startLoopReturn();
  walkThrough('-300,300 0,300');
  await restartApp();
  walkThrough('0,300');
  expect(select(selectGuidance).fullDistanceM).toBeCloseTo(1100);
  dispatch(setShortestReturn(true));
  await restartApp();
  expect(select(selectIsShortestReturn)).toBe(true);
  dispatch(endReturn());
  await restartApp();
  expect(select(selectReturnStatus)).toBe('idle');
});

it('keeps its route while the recording grows and stops, and ends when the track is deleted', async () => {
  dispatch(startRecording());
  walkThrough('0,0 0,300');
  const trackId = select(selectActiveTrack).id;
  dispatch(startReturn(trackId));
  const route = select(selectReturnRoute);
  walkThrough('0,300 0,200');
  dispatch(finishRecording('Walk'));
  expect(select(selectGuidance).fullDistanceM).toBeCloseTo(200, -1.5);
  await restartApp();
  expect(select(selectReturnRoute)).toEqual(route);
  await dispatch(deleteTrack(trackId));
  expect(select(selectReturnStatus)).toBe('idle');
});

it('keeps guiding on a full disk and reports it once', () => {
  const trackId = storeFinishedTrack(app, LOOP_TRACK);
  app.platform.faults.setFaultSelector(() => 'diskFull');
  dispatch(startReturn(trackId));
  expect(select(selectMessage)).toEqual({ key: 'errors.storageFull' });
  dispatch(dismissMessage());
  walkThrough('0,200 0,100');
  expect(select(selectGuidance).fullDistanceM).toBeCloseTo(100);
  expect(select(selectMessage)).toBeNull();
});

describe('heading', () => {
  it('is unknown at rest, follows the course, then the corrected compass, and is dropped in the background', async () => {
    startLoopReturn();
    walkThrough('-300,300');
    await flushPromises();
    expect(select(selectHeadingDeg)).toBeNull();
    walkThrough('-300,300 -280,300');
    expect(select(selectHeadingDeg)).toBeCloseTo(90);
    device.deviceState.set('magneticHeadingDeg', 355);
    expect(select(selectHeadingDeg)).toBeCloseTo(4, 0);

    device.deviceState.set('isBackgrounded', true);
    await flushPromises();
    device.deviceState.set('magneticHeadingDeg', 10);
    device.deviceState.set('isBackgrounded', false);
    await flushPromises();
    walkThrough('-100,300');
    expect(select(selectIsGuidanceCurrent)).toBe(true);
    expect(select(selectHeadingDeg)).toBeNull();
  });

  it('is withdrawn 15 s after the last accurate fix', async () => {
    jest.useFakeTimers();
    startLoopReturn();
    walkThrough('-300,300 -280,300');
    await jest.advanceTimersByTimeAsync(14000);
    app.platform.location.emitFix({ ...LOOP_TRACK[0], accuracyM: 120 });
    expect(select(selectHeadingDeg)).toBeCloseTo(90);
    await jest.advanceTimersByTimeAsync(1000);
    expect(select(selectHeadingDeg)).toBeNull();
    expect(select(selectIsGuidanceCurrent)).toBe(false);
    walkThrough('-270,300');
    expect(select(selectIsGuidanceCurrent)).toBe(true);
  });
});

describe('a track with a secret find', () => {
  const SUSPENDED_STATE = { status: 'suspended', route: null, guidance: null };

  beforeEach(async () => {
    await protectSecrets(app);
    dispatch(startRecording());
    walkThrough('0,0 0,300');
    await saveNewFind(app, { isSecret: true });
    dispatch(startReturn(select(selectActiveTrack).id));
    dispatch(lockSecrets());
  });

  it('keeps guiding while locked, during the recording and after it stops away from the start', async () => {
    expect(select(selectReturnStatus)).toBe('active');
    dispatch(finishRecording('Walk'));
    await restartApp();
    walkThrough('0,200');
    expect(select(selectIsLocked)).toBe(true);
    expect(select(selectGuidance).fullDistanceM).toBeCloseTo(200, -1.5);
  });

  it('leaves the store whenever it is hidden, and resumes on unlock', async () => {
    dispatch(finishRecording('Walk'));
    app.platform.clock.advanceWallTime(RETURN_WINDOW_MS);
    await restartApp();
    walkThrough('0,200');
    expect(app.store.getState().guidance).toMatchObject(SUSPENDED_STATE);
    await dispatch(unlockWithBiometrics());
    expect(select(selectGuidance).fullDistanceM).toBeCloseTo(200, -1.5);
    dispatch(lockSecrets());
    expect(app.store.getState().guidance).toMatchObject(SUSPENDED_STATE);
  });
});
