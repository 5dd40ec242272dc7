import { computeDistance } from 'helpers/geo/compute-distance';
import { fixReceived } from 'redux-modules/events';
import { selectCurrentPosition } from 'redux-modules/location';
import { endReturn, returnArrived, selectHasArrived } from 'redux-modules/guidance';

const DEPARTURE_DISTANCE_M = 50;

/** Withdraws the arrival notice once the user has left the start again. */
export function registerArrivalListener(startListening) {
  let startPosition = null;

  startListening({
    actionCreator: returnArrived,
    effect({ payload }) {
      startPosition = payload;
    }
  });

  startListening({
    predicate: (action, state) => fixReceived.match(action) && selectHasArrived(state),
    effect(action, { dispatch, getState }) {
      const position = selectCurrentPosition(getState());
      if (position && computeDistance(startPosition, position) > DEPARTURE_DISTANCE_M) {
        dispatch(endReturn());
      }
    }
  });
}
