import { findNearbyLevel } from 'helpers/zones/find-nearby-level';
import { getLevelRank, isWarningLevel } from 'helpers/zones/zone-levels';
import { fixReceived } from 'redux-modules/events';
import { selectCurrentPosition } from 'redux-modules/location';
import { selectCurrentZone, selectWarnedLevel, warningLevelEntered, warningLevelLeft } from 'redux-modules/zones';

/** A level counts as left only at this distance, so neither GPS noise nor a walk along its edge repeats the warning. */
const HYSTERESIS_DISTANCE_M = 300;

function updateEntryWarning(action, { dispatch, getState, extra }) {
  const state = getState();
  const position = selectCurrentPosition(state);
  const level = selectCurrentZone(state)?.level;
  const warnedRank = getLevelRank(selectWarnedLevel(state));

  if (isWarningLevel(level) && getLevelRank(level) > warnedRank) {
    dispatch(warningLevelEntered(level));
    extra.platform.vibration.vibrate();
  } else if (position && getLevelRank(level) < warnedRank) {
    const nearbyLevel = findNearbyLevel(position, HYSTERESIS_DISTANCE_M);
    if (getLevelRank(nearbyLevel) < warnedRank) {
      dispatch(warningLevelLeft(isWarningLevel(nearbyLevel) ? nearbyLevel : null));
    }
  }
}

/** Warns on entering 'elevated' and each higher level, on any screen and whether or not the layer is shown. */
export function registerZoneListeners(startListening) {
  startListening({ actionCreator: fixReceived, effect: updateEntryWarning });
}
