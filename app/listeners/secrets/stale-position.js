import { SECRET_FIND_RADIUS_M } from 'config/constants';
import { computeDistance } from 'helpers/geo/compute-distance';
import { appBackgrounded, journalChanged, secretViewCleared } from 'redux-modules/events';
import { lastPositionCleared, selectRoughPosition, signalInterrupted } from 'redux-modules/location';
import { selectIsLocked } from 'redux-modules/secrets';

/** How long a position near a secret find stays on screen without a signal, so that a short outage keeps the map. */
export const SIGNAL_OUTAGE_TIMEOUT_MS = 120000;

/** While locked, removes the last position and the camera from a secret find once the phone may have left it. */
export function registerStalePositionListener(startListening) {
  // The latest position near a secret find since the view was last cleared.
  let visitedPosition = null;

  startListening({
    predicate: (action, state, previousState) =>
      state.location !== previousState.location || appBackgrounded.match(action) || journalChanged.match(action),
    async effect(action, { cancelActiveListeners, delay, dispatch, getState, extra: { journal } }) {
      const isOutage = signalInterrupted.match(action);
      if (!isOutage) {
        cancelActiveListeners();
      }
      const state = getState();
      const isSecret = position => position !== null && journal.isNearSecretFind([position]);
      const position = selectRoughPosition(state);
      if (!selectIsLocked(state) || isSecret(position)) {
        visitedPosition = selectIsLocked(state) ? position : null;
        return;
      }
      const { lastPosition } = state.location;
      const hasLeft =
        visitedPosition && (!position || computeDistance(visitedPosition, position) > SECRET_FIND_RADIUS_M);
      if (hasLeft || (lastPosition !== position && isSecret(lastPosition))) {
        if (isOutage) {
          await delay(SIGNAL_OUTAGE_TIMEOUT_MS);
        }
        visitedPosition = null;
        dispatch(lastPositionCleared());
        dispatch(secretViewCleared());
      }
    }
  });
}
