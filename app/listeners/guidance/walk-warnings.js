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
  walkWarningRaised
} from 'redux-modules/walk-warnings';
import { subscribeWhile } from './subscribe-while';

const LOW_BATTERY_PERCENT = 20;

/** The walking time of one metre at 3 km/h. */
const WALKING_MS_PER_M = 1200;
const SUNSET_MARGIN_MS = 30 * 60000;

/** A shorter way back needs no warning. */
const MIN_WAY_BACK_M = 100;

const CHECK_INTERVAL_MS = 60000;

/** Walking away at 6 km/h uses up the time in hand this many times as fast as standing still. */
const MAX_SLACK_RATE = 3;

const selectIsWalking = state => selectActiveTrack(state) !== null || selectIsGuidanceActive(state);

function raiseWarning({ dispatch, getState, extra }, warning) {
  if (!selectWasWarningRaised(getState(), warning.type)) {
    dispatch(walkWarningRaised(warning));
    extra.platform.vibration.vibrate();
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

  return function checkSunset() {
    const nowMs = extra.platform.clock.getWallTimeMs();
    const position = selectLastPosition(getState());
    if (
      !position ||
      Math.abs(nowMs - lastCheckAt) < CHECK_INTERVAL_MS ||
      selectWasWarningRaised(getState(), 'sunset')
    ) {
      return;
    }
    lastCheckAt = nowMs;
    const sunsetAt = computeSunsetTime(position, nowMs);
    // A walk that began in the dark needs no warning.
    if (sunsetAt > (selectActiveTrack(getState())?.startedAt ?? nowMs)) {
      const availableMs = sunsetAt - SUNSET_MARGIN_MS - nowMs;
      const wayBackM = measureWayBack(position, nowMs, availableMs);
      if (wayBackM >= MIN_WAY_BACK_M && wayBackM * WALKING_MS_PER_M >= availableMs) {
        raiseWarning(listenerApi, { type: 'sunset', sunsetAt });
      }
    }
  };
}

export function registerWalkWarningListeners(startListening) {
  let checkSunset = null;

  subscribeWhile(startListening, selectIsWalking, listenerApi => {
    const { dispatch, extra } = listenerApi;
    checkSunset = createSunsetCheck(listenerApi);
    // Without a signal no position triggers the check.
    const intervalId = setInterval(checkSunset, CHECK_INTERVAL_MS);
    const stopBatteryWatch = extra.platform.battery.watchStatus(({ percent, isCharging }) => {
      dispatch(batteryLevelReported(percent));
      if (percent <= LOW_BATTERY_PERCENT && !isCharging) {
        raiseWarning(listenerApi, { type: 'battery' });
      }
    });
    return () => {
      checkSunset = null;
      clearInterval(intervalId);
      stopBatteryWatch();
      dispatch(walkEnded());
    };
  });

  startListening({ actionCreator: positionAccepted, effect: () => checkSunset?.() });
}
