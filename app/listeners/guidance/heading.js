import { SCREENS } from 'config/screens';
import { normalizeDegrees } from 'helpers/guidance/bearings';
import { computeDeclination } from 'helpers/guidance/compute-declination';
import { addToCourseHistory, estimateCourse } from 'helpers/guidance/estimate-course';
import { selectActiveScreenName } from 'redux-modules/app';
import { headingCleared, compassTurned, courseEstimated, selectHasCompassHeading } from 'redux-modules/heading';
import { positionAccepted, selectCurrentPosition } from 'redux-modules/location';
import { subscribeWhile } from './subscribe-while';

const SCREENS_WITH_ARROWS = [SCREENS.map, SCREENS.pocketMode];

const selectIsHeadingNeeded = state =>
  selectCurrentPosition(state) !== null && SCREENS_WITH_ARROWS.includes(selectActiveScreenName(state));

function watchCompass({ dispatch, getState, extra }) {
  const { clock, compass } = extra.platform;
  const declinationDeg = computeDeclination(selectCurrentPosition(getState()), clock.getWallTimeMs());
  const unsubscribe = compass.watchHeading(magneticHeadingDeg =>
    dispatch(compassTurned(normalizeDegrees(magneticHeadingDeg + declinationDeg)))
  );
  return () => {
    unsubscribe();
    dispatch(headingCleared());
  };
}

/** Runs the compass while a screen has an arrow to turn, and estimates the course on a phone without one. */
export function registerHeadingListeners(startListening) {
  let courseHistory = [];

  subscribeWhile(startListening, selectIsHeadingNeeded, watchCompass);

  startListening({
    predicate: (action, state) =>
      positionAccepted.match(action) && selectIsHeadingNeeded(state) && !selectHasCompassHeading(state),
    effect({ payload: position }, { dispatch }) {
      courseHistory = addToCourseHistory(courseHistory, position);
      dispatch(courseEstimated(estimateCourse(courseHistory)));
    }
  });
}
