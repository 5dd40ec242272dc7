import { computeDistance } from 'helpers/geo/compute-distance';
import { isFixAccurate } from 'helpers/geo/is-fix-accurate';
import { MAX_FIX_INTERVAL_MS } from 'helpers/tracks/signal-gap';
import { findNearbyLevel } from 'helpers/zones/find-nearby-level';
import { getLevelRank, isWarningLevel } from 'helpers/zones/zone-levels';
import { fixReceived } from 'redux-modules/events';
import { selectLastPosition } from 'redux-modules/location';
import { selectCurrentZone, selectWarnedLevel, warningLevelEntered, warningLevelLeft } from 'redux-modules/zones';

/** A level counts as left only at this distance, so neither GPS noise nor a walk along its edge repeats the warning. */
const HYSTERESIS_DISTANCE_M = 300;

/** After a longer unobserved move the user is in another forest, which the last warning did not cover. */
const RELOCATION_DISTANCE_M = 5000;

function isRelocation(from, to) {
  return to.timestamp - from.timestamp > MAX_FIX_INTERVAL_MS && computeDistance(from, to) > RELOCATION_DISTANCE_M;
}

function updateEntryWarning({ payload: position }, { dispatch, getOriginalState, getState, extra }) {
  const previousPosition = selectLastPosition(getOriginalState());
  if (previousPosition && isRelocation(previousPosition, position)) {
    dispatch(warningLevelLeft(null));
  }
  const level = selectCurrentZone(getState())?.level;
  const warnedRank = getLevelRank(selectWarnedLevel(getState()));

  if (isWarningLevel(level) && getLevelRank(level) > warnedRank) {
    dispatch(warningLevelEntered(level));
    extra.platform.vibration.vibrate();
  } else if (getLevelRank(level) < warnedRank) {
    const nearbyLevel = findNearbyLevel(position, HYSTERESIS_DISTANCE_M);
    if (getLevelRank(nearbyLevel) < warnedRank) {
      dispatch(warningLevelLeft(isWarningLevel(nearbyLevel) ? nearbyLevel : null));
    }
  }
}

/** Warns on entering 'elevated' and each higher level, whether or not the layer is shown. */
export function registerZoneListeners(startListening) {
  startListening({
    predicate: action => fixReceived.match(action) && isFixAccurate(action.payload),
    effect: updateEntryWarning
  });
}
