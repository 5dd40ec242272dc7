import { SCREENS } from 'config/screens';
import { normalizeDegrees } from 'helpers/guidance/bearings';
import { computeDeclination } from 'helpers/guidance/compute-declination';
import { selectActiveScreenName } from 'redux-modules/app';
import { appStarted } from 'redux-modules/events';
import { selectCurrentPosition } from 'redux-modules/location';
import { compassHeadingChanged, selectIsGuidanceCurrent } from 'redux-modules/guidance';

const selectIsCompassNeeded = state =>
  selectIsGuidanceCurrent(state) && selectActiveScreenName(state) !== SCREENS.pocketMode;

async function runCompassWatch({ condition, dispatch, getState, extra }) {
  const { clock, compass } = extra.platform;
  const declinationDeg = computeDeclination(selectCurrentPosition(getState()), clock.getWallTimeMs());
  const unsubscribe = compass.watchHeading(magneticHeadingDeg =>
    dispatch(compassHeadingChanged(normalizeDegrees(magneticHeadingDeg + declinationDeg)))
  );
  try {
    await condition((action, state) => !selectIsCompassNeeded(state));
  } finally {
    unsubscribe();
  }
  dispatch(compassHeadingChanged(null));
}

/** Runs the compass only while there is an arrow to turn. One loop ensures that a watch ends before the next starts. */
export function registerCompassListener(startListening) {
  startListening({
    actionCreator: appStarted,
    async effect(action, listenerApi) {
      while (!listenerApi.signal.aborted) {
        if (selectIsCompassNeeded(listenerApi.getState())) {
          await runCompassWatch(listenerApi);
        } else {
          await listenerApi.condition((nextAction, state) => selectIsCompassNeeded(state));
        }
      }
    }
  });
}
