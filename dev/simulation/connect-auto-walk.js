import { selectActiveTrack, selectIsSaveSheetOpen, selectRestoreOffer } from 'redux-modules/recording';
import { selectGuidanceTarget, selectGuideLine, selectIsShortestWay } from 'redux-modules/guidance';
import { playReturnWalk, playWalk } from './walk-commands';

const selectIsRecordingSheetOpen = state => selectIsSaveSheetOpen(state) || selectRestoreOffer(state) !== null;

/** Changes with the target and the mode of guidance, and is null without a guide line. */
const selectRouteKey = state =>
  selectGuideLine(state) && JSON.stringify([selectGuidanceTarget(state).position, selectIsShortestWay(state)]);

/**
 * Makes the simulated walker follow the app while `isAutoWalkEnabled`: Record starts the walk, Return walks the guide
 * line, and the end of either stops it. The walker also waits while the app asks whether to continue or save a track.
 */
export function connectAutoWalk(device) {
  const { deviceState, gps } = device;
  const { store } = device.app;

  function watchState(selector, onChange) {
    let previousValue = selector(store.getState());
    store.subscribe(() => {
      const value = selector(store.getState());
      if (value !== previousValue) {
        previousValue = value;
        onChange(value);
      }
    });
  }

  const isEnabled = () => deviceState.get('isAutoWalkEnabled', true);
  const stopWalking = () => gps.playRoute([]);

  watchState(selectRouteKey, routeKey => isEnabled() && (routeKey ? playReturnWalk(device) : stopWalking()));
  watchState(
    state => selectActiveTrack(state)?.id,
    trackId => isEnabled() && !selectGuideLine(store.getState()) && (trackId ? playWalk(device) : stopWalking())
  );
  watchState(selectIsRecordingSheetOpen, gps.setRouteSuspended);
  gps.setRouteSuspended(selectIsRecordingSheetOpen(store.getState()));
}
