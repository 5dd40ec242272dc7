import { isAnyOf } from '@reduxjs/toolkit';
import { isFixAccurate } from 'helpers/geo/is-fix-accurate';
import { appForegrounded, appStarted, fixReceived, journalChanged } from 'redux-modules/events';
import { selectActiveTrack } from 'redux-modules/recording';
import {
  endReturn,
  guidanceExpired,
  guidanceUpdated,
  returnArrived,
  selectIsGuidanceActive,
  setShortestReturn,
  startReturn
} from 'redux-modules/guidance';
import { trackDeleted } from 'redux-modules/tracks';
import { registerArrivalListener } from './arrival';
import { registerCompassListener } from './compass';
import { createReturnController } from './create-return-controller';

/** Shorter than the position's own timeout: in this time a walker almost reaches the vertex that the arrow shows. */
const GUIDANCE_TIMEOUT_MS = 15000;

export function registerGuidanceListeners(startListening) {
  const controller = createReturnController();

  startListening({ actionCreator: appStarted, effect: (action, listenerApi) => controller.restoreReturn(listenerApi) });

  startListening({
    actionCreator: appForegrounded,
    effect: (action, listenerApi) => controller.resumeReturn(listenerApi)
  });

  startListening({
    actionCreator: startReturn,
    effect: ({ payload: trackId }, listenerApi) => controller.beginReturn(trackId, listenerApi)
  });

  startListening({
    actionCreator: setShortestReturn,
    effect: ({ payload: isShortest }, listenerApi) => controller.setMode(isShortest, listenerApi)
  });

  startListening({
    predicate: action => fixReceived.match(action) && isFixAccurate(action.payload),
    effect: ({ payload: fix }, listenerApi) => controller.handleFix(fix, listenerApi)
  });

  startListening({
    predicate: (action, state, previousState) =>
      journalChanged.match(action) || selectActiveTrack(state)?.id !== selectActiveTrack(previousState)?.id,
    effect: (action, listenerApi) => controller.syncVisibility(listenerApi)
  });

  startListening({
    actionCreator: trackDeleted,
    effect: ({ payload: trackId }, listenerApi) => controller.handleTrackDeletion(trackId, listenerApi)
  });

  startListening({
    matcher: isAnyOf(endReturn, returnArrived),
    effect: (action, listenerApi) => controller.discardReturn(listenerApi)
  });

  startListening({
    matcher: isAnyOf(guidanceUpdated, endReturn, returnArrived),
    async effect(action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (selectIsGuidanceActive(listenerApi.getState())) {
        await listenerApi.delay(GUIDANCE_TIMEOUT_MS);
        listenerApi.dispatch(guidanceExpired());
      }
    }
  });

  registerArrivalListener(startListening);
  registerCompassListener(startListening);
}
