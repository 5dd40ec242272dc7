import { computeSunsetTime } from 'helpers/guidance/sunset';
import { goToTarget } from 'redux-modules/guidance';
import { finishRecording, startRecording } from 'redux-modules/recording';
import { dismissWalkWarning, selectWalkWarning } from 'redux-modules/walk-warnings';
import { launchGuidanceApp } from '../support/guidance';
import { flushPromises } from '../support/test-device';
import { TRACK_START } from '../support/tracks';

const MINUTE_MS = 60000;

let driver;

const getWarningType = () => driver.selectValue(selectWalkWarning)?.type;
const getWallTimeMs = () => driver.app.platform.clock.getWallTimeMs();

function advanceToSunset(offsetMinutes) {
  driver.advanceTime(computeSunsetTime(TRACK_START, getWallTimeMs()) + offsetMinutes * MINUTE_MS - getWallTimeMs());
}

async function startWalk() {
  driver.dispatch(startRecording());
  await flushPromises();
}

beforeEach(async () => {
  driver = await launchGuidanceApp();
});

it('puts the midsummer sunset in Minsk at 21:45, and finds none in a polar day', () => {
  const timeMs = Date.UTC(2026, 5, 21, 4);
  const sunsetAt = computeSunsetTime({ lat: 53.9, lon: 27.56 }, timeMs);
  expect(Math.abs(sunsetAt - Date.UTC(2026, 5, 21, 18, 45))).toBeLessThan(2 * MINUTE_MS);
  expect(computeSunsetTime({ lat: 69, lon: 33 }, timeMs)).toBeNull();
});

it('warns once per walk at 20% battery, unless it is charging', async () => {
  const setPercent = percent => driver.device.deviceState.set('batteryPercent', percent);
  await startWalk();
  setPercent(21);
  driver.device.deviceState.set('isCharging', true);
  setPercent(20);
  expect(getWarningType()).toBeUndefined();
  driver.device.deviceState.set('isCharging', false);
  expect(getWarningType()).toBe('battery');
  driver.dispatch(dismissWalkWarning());
  setPercent(10);
  expect(getWarningType()).toBeUndefined();
  expect(driver.getVibrationCount()).toBe(1);

  await driver.dispatch(finishRecording());
  await startWalk();
  expect(getWarningType()).toBe('battery');
});

it('repeats neither warning after a relaunch', async () => {
  advanceToSunset(-35);
  driver.device.deviceState.set('batteryPercent', 15);
  await startWalk();
  driver.walkThrough('0,0 0,500');
  expect(driver.getVibrationCount()).toBe(2);
  await driver.restartApp();
  driver.walkThrough('0,500 0,700');
  expect(driver.getVibrationCount()).toBe(2);
  expect(getWarningType()).toBeUndefined();
});

it.each([
  ['the shortest way back', () => startWalk()],
  ['the way to a target', () => driver.dispatch(goToTarget(TRACK_START))]
])('warns once when %s at 3 km/h would end within 30 minutes of sunset', async (name, startGuidanceOrWalk) => {
  await startGuidanceOrWalk();
  await flushPromises();
  // 1,000 m back take 20 minutes; the loop does not count.
  driver.walkThrough('0,30 0,500 300,500 300,200 0,500 0,1000');
  advanceToSunset(-52);
  driver.jumpTo('0,1000');
  expect(getWarningType()).toBeUndefined();
  advanceToSunset(-49);
  driver.walkThrough('0,1000 0,1300');
  expect(getWarningType()).toBe('sunset');
  expect(driver.getVibrationCount()).toBe(1);
});

it.each([
  ['beside the start', -20, '0,0 0,80 0,0'],
  ['on a walk that began in the dark', 60, '0,0 0,500']
])('does not warn of the sunset %s', async (name, offsetMinutes, corners) => {
  advanceToSunset(offsetMinutes);
  await startWalk();
  driver.walkThrough(corners);
  expect(getWarningType()).toBeUndefined();
});
