import { computeDistance } from 'helpers/geo/compute-distance';
import { computeReturnDistances } from 'helpers/guidance/compute-return-distances';
import { computeSunsetTime } from 'helpers/guidance/sunset';
import { selectIsGuidanceActive, selectIsReturning, selectReading } from 'redux-modules/guidance';
import { positionAccepted, selectLastPosition } from 'redux-modules/location';
import { selectActiveTrack, selectWalkStart } from 'redux-modules/recording';
import {
  batteryLevelReported,
  selectWasWarningRaised,
  walkEnded,
  walkWarningRaised,
  walkWarningsRestored
} from 'redux-modules/walk-warnings';
import { readGuidanceRecord, readWarnedWalkId, writeWarnedWalkId } from 'storage/guidance';
import { subscribeWhile } from './subscribe-while';

const WARNING_TYPES = ['battery', 'sunset'];

const LOW_BATTERY_PERCENT = 20;

/** The walking time of one metre at 3 km/h. */
const WALKING_MS_PER_M = 1200;
const SUNSET_MARGIN_MS = 30 * 60000;

/** A shorter way back needs no warning. */
const MIN_WAY_BACK_M = 100;

const CHECK_INTERVAL_MS = 60000;

/** Walking away at 6 km/h shortens the slack before the warning this many times as fast as standing still. */
const MAX_SLACK_RATE = 3;

const selectIsWalking = state => selectActiveTrack(state) !== null || selectIsGuidanceActive(state);

const getWalkId = ({ getState, extra }) =>
  selectActiveTrack(getState())?.id ?? String(readGuidanceRecord(extra.database)?.startedAt ?? crypto.randomUUID());

/** Resolves to the types already raised on this walk. After a storage error, here or in a write, a warning repeats. */
async function listRaisedTypes(listenerApi) {
  const { keyValueStorage } = listenerApi.extra.platform;
  const walkId = getWalkId(listenerApi);
  const results = await Promise.allSettled(WARNING_TYPES.map(type => readWarnedWalkId(keyValueStorage, type)));
  return WARNING_TYPES.filter((type, index) => results[index].value === walkId);
}

function raiseWarning(listenerApi, warning) {
  const { dispatch, getState, extra } = listenerApi;
  if (!selectWasWarningRaised(getState(), warning.type)) {
    dispatch(walkWarningRaised(warning));
    extra.platform.vibration.vibrate();
    writeWarnedWalkId(extra.platform.keyValueStorage, warning.type, getWalkId(listenerApi)).catch(() => {});
  }
}

/** Returns the check of one walk. The way back is the guided one, or else the shortest along the recording. */
function createSunsetCheck(listenerApi) {
  const { getState, extra } = listenerApi;
  // The shortest way takes a search of the whole track, so it is reused for as long as it cannot become too long.
  let search = { distanceM: 0, validUntil: -Infinity };
  let lastCheckAt = -Infinity;

  function measureWayBack(position, nowMs, availableMs) {
    const state = getState();
    const walkStart = selectWalkStart(state);
    if (selectIsReturning(state) || !walkStart) {
      return selectReading(state)?.distanceM ?? 0;
    }
    if (computeDistance(position, walkStart) < MIN_WAY_BACK_M) {
      return 0;
    }
    if (nowMs >= search.validUntil) {
      const distanceM = computeReturnDistances(extra.trackRecorder.listPoints(), position).shortestReturnDistanceM;
      search = { distanceM, validUntil: nowMs + (availableMs - distanceM * WALKING_MS_PER_M) / MAX_SLACK_RATE };
    }
    return search.distanceM;
  }

  function runCheck() {
    const nowMs = extra.platform.clock.getWallTimeMs();
    const position = selectLastPosition(getState());
    lastCheckAt = nowMs;
    if (!position || selectWasWarningRaised(getState(), 'sunset')) {
      return;
    }
    const sunsetAt = computeSunsetTime(position, nowMs);
    // A walk that began in the dark needs no warning.
    if (sunsetAt > (selectActiveTrack(getState())?.startedAt ?? nowMs)) {
      const availableMs = sunsetAt - SUNSET_MARGIN_MS - nowMs;
      const wayBackM = measureWayBack(position, nowMs, availableMs);
      if (wayBackM >= MIN_WAY_BACK_M && wayBackM * WALKING_MS_PER_M >= availableMs) {
        raiseWarning(listenerApi, { type: 'sunset', sunsetAt });
      }
    }
  }

  return { runCheck, isDue: () => Math.abs(extra.platform.clock.getWallTimeMs() - lastCheckAt) >= CHECK_INTERVAL_MS };
}

function watchBattery(listenerApi) {
  return listenerApi.extra.platform.battery.watchStatus(({ percent, isCharging }) => {
    listenerApi.dispatch(batteryLevelReported(percent));
    if (percent <= LOW_BATTERY_PERCENT && !isCharging) {
      raiseWarning(listenerApi, { type: 'battery' });
    }
  });
}

export function registerWalkWarningListeners(startListening) {
  let sunsetCheck = null;

  subscribeWhile(startListening, selectIsWalking, async listenerApi => {
    listenerApi.dispatch(walkWarningsRestored(await listRaisedTypes(listenerApi)));
    sunsetCheck = createSunsetCheck(listenerApi);
    // Without a signal no position triggers the check.
    const intervalId = setInterval(sunsetCheck.runCheck, CHECK_INTERVAL_MS);
    const stopBatteryWatch = watchBattery(listenerApi);
    return () => {
      sunsetCheck = null;
      clearInterval(intervalId);
      stopBatteryWatch();
      listenerApi.dispatch(walkEnded());
    };
  });

  startListening({
    predicate: action => positionAccepted.match(action) && sunsetCheck?.isDue(),
    effect: () => sunsetCheck.runCheck()
  });
}
