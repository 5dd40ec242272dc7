import {
  goToTarget,
  selectCurrentReading,
  selectGuidanceStatus,
  selectGuidanceTarget,
  selectGuideLine,
  selectHiddenStarts,
  startReturn
} from 'redux-modules/guidance';
import { finishRecording, pauseRecording, selectActiveTrack, startRecording } from 'redux-modules/recording';
import { lockSecrets } from 'redux-modules/secrets/session';
import { unlockWithBiometrics } from 'redux-modules/secrets/unlock';
import { createFind } from '../support/finds';
import { launchGuidanceApp } from '../support/guidance';
import { createPolyline } from '../support/return-tracks';
import { backgroundAndReturn, installProtection, readDiskBytes } from '../support/secrets';
import { flushPromises } from '../support/test-device';
import { waitForState } from '../support/wait-for-state';

let driver;

const toPosition = corner => createPolyline(corner)[0];
const getState = () => driver.app.store.getState().guidance;
const getDistanceM = () => driver.selectValue(selectCurrentReading).distanceM;
const saveSecretFind = corner => driver.app.journal.saveFind(createFind({ ...toPosition(corner), isSecret: true }));

/** SQLite stores a REAL as a big-endian double. */
function isOnDisk({ lat }) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(lat);
  return readDiskBytes(driver.device).includes(bytes);
}

const expectNoCoordinates = () => expect(JSON.stringify(getState())).not.toMatch(/"lat"|boletus|Pine/);

async function unlockAndResume() {
  await driver.dispatch(unlockWithBiometrics());
  await waitForState(driver.app.store, selectGuideLine);
}

/** Records 400 m north, past a secret find at its corner, and 300 m east. Resolves to the track's id. */
async function recordSecretWalk() {
  driver.dispatch(startRecording());
  driver.walkThrough('0,0 0,400');
  await saveSecretFind('0,400');
  driver.walkThrough('0,400 300,400');
  return driver.selectValue(selectActiveTrack).id;
}

beforeEach(async () => {
  driver = await launchGuidanceApp();
  await installProtection(driver.app);
});

describe.each([
  ['find', async () => goToTarget({ findId: (await saveSecretFind('300,-300')).id })],
  ['point', async () => (await saveSecretFind('300,-250')) && goToTarget(toPosition('300,-300'))],
  ['track', async () => (await recordSecretWalk()) && startReturn(await driver.dispatch(finishRecording('Pine ridge')))]
])('guidance to a secret %s', (type, createAction) => {
  beforeEach(async () => {
    driver.dispatch(await createAction());
    driver.jumpTo('300,400');
    await waitForState(driver.app.store, selectGuideLine);
  });

  it('keeps only its arrow and distance past a lock, until the background', async () => {
    expect(driver.selectValue(selectGuidanceTarget).position).toBeDefined();
    driver.dispatch(lockSecrets());
    driver.walkThrough('300,400 295,400');
    expect(getDistanceM()).toBeCloseTo(700, -1.5);
    expectNoCoordinates();
    expect(isOnDisk(toPosition('300,-300'))).toBe(false);

    backgroundAndReturn(driver.app);
    driver.jumpTo('300,400');
    expect(getState()).toMatchObject({ status: 'suspended', reading: null });
    await unlockAndResume();
    expect(getDistanceM()).toBeCloseTo(700, -1.5);
  });

  it('resumes after a kill and an unlock', async () => {
    await driver.restartApp();
    driver.jumpTo('300,400');
    expect(getState()).toMatchObject({ status: 'suspended', reading: null });
    await unlockAndResume();
    expect(getDistanceM()).toBeCloseTo(700, -1.5);
  });
});

it('draws nothing of a secret track whose points were being read at the lock', async () => {
  await recordSecretWalk();
  const trackId = await driver.dispatch(finishRecording());
  const points = await driver.app.journal.readTrackPoints(trackId);
  jest.spyOn(driver.app.journal, 'readTrackPoints').mockResolvedValue(points);
  driver.dispatch(startReturn(trackId));
  driver.dispatch(lockSecrets());
  await flushPromises();
  expectNoCoordinates();
});

describe('while locked', () => {
  beforeEach(() => driver.dispatch(lockSecrets()));

  it('a pressed point does not reveal a secret find', async () => {
    await saveSecretFind('0,400');
    driver.jumpTo('0,0');
    driver.dispatch(goToTarget(toPosition('0,400')));
    expect(driver.selectValue(selectGuideLine)).toHaveLength(1);
  });

  it('a point leaves the disk and the store when a secret find is made beside it', async () => {
    driver.jumpTo('0,350');
    driver.dispatch(goToTarget(toPosition('0,400')));
    expect(isOnDisk(toPosition('0,400'))).toBe(true);
    await saveSecretFind('0,350');
    expect(isOnDisk(toPosition('0,400'))).toBe(false);
    expectNoCoordinates();
    await unlockAndResume();
    expect(getDistanceM()).toBeCloseTo(50);
  });

  it('an ordinary target does not give away a last position at a secret find', async () => {
    await saveSecretFind('0,400');
    driver.jumpTo('0,400');
    driver.dispatch(goToTarget(toPosition('0,0')));
    backgroundAndReturn(driver.app);
    expect(getState()).toMatchObject({ status: 'active', reading: null, line: [] });
  });

  it('Return along the recording pauses while it is hidden, and needs no unlock near it', async () => {
    driver.dispatch(startReturn(await recordSecretWalk()));
    driver.dispatch(pauseRecording());
    expect(getDistanceM()).toBeCloseTo(700, -1.5);
    driver.walkThrough('300,400 6500,400');
    expect(driver.selectValue(selectGuidanceStatus)).toBe('suspended');
    expectNoCoordinates();
    driver.walkThrough('6500,400 4300,400');
    expect(getDistanceM()).toBeCloseTo(4700, -2);
  });

  it('saving a secret track turns its return into a straight arrow, which survives a kill until the start', async () => {
    driver.dispatch(startReturn(await recordSecretWalk()));
    await driver.dispatch(finishRecording('Pine ridge'));
    expect(getDistanceM()).toBeCloseTo(500, -1);
    await driver.restartApp();
    driver.walkThrough('300,400 60,80');
    expect(getDistanceM()).toBeCloseTo(100, -1);
    expect(driver.selectValue(selectGuidanceTarget).details).toEqual({});
    driver.walkThrough('60,80 0,10');
    expect(getState()).toMatchObject({ status: 'arrived', hiddenStarts: [] });
  });

  it('a finished track that becomes secret on the way back leaves the straight arrow too', async () => {
    driver.dispatch(startRecording());
    driver.walkThrough('0,0 0,400 300,400');
    driver.dispatch(startReturn(await driver.dispatch(finishRecording())));
    await saveSecretFind('300,400');
    expect(getDistanceM()).toBeCloseTo(500, -1);
  });

  it.each([
    ['12 hours pass', () => driver.advanceTime(12 * 3600000)],
    ['the start becomes secret', () => saveSecretFind('0,50')]
  ])('the straight arrow is offered after a kill, until %s', async (name, changeState) => {
    const trackId = await recordSecretWalk();
    await driver.dispatch(finishRecording());
    await driver.restartApp();
    expect(driver.selectValue(selectHiddenStarts)).toMatchObject([{ trackId }]);
    driver.jumpTo('300,400');
    driver.dispatch(startReturn(trackId));
    const { position } = driver.selectValue(selectGuidanceTarget);
    expect(isOnDisk(position)).toBe(true);

    await changeState();
    driver.jumpTo('300,400');
    expect(getState()).toMatchObject({ status: 'suspended', hiddenStarts: [] });
    expect(isOnDisk(position)).toBe(false);
  });

  it('the straight arrow is offered for a track that is saved after a kill, before the first fix', async () => {
    const trackId = await recordSecretWalk();
    await driver.restartApp();
    await driver.dispatch(finishRecording());
    expect(driver.selectValue(selectHiddenStarts)).toMatchObject([{ trackId }]);
  });

  it('a secret start is not offered', async () => {
    await saveSecretFind('50,0');
    await recordSecretWalk();
    await driver.dispatch(finishRecording());
    expect(driver.selectValue(selectHiddenStarts)).toEqual([]);
  });

  it('a start that is reached without guidance is offered no longer', async () => {
    await recordSecretWalk();
    await driver.dispatch(finishRecording());
    driver.walkThrough('300,400 0,10');
    expect(driver.selectValue(selectHiddenStarts)).toEqual([]);
  });
});
