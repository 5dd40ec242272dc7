import { appBackgrounded, appForegrounded, appStarted, journalChanged } from 'redux-modules/events';
import {
  endGuidance,
  isStartTarget,
  readingExpired,
  selectGuidanceStatus,
  selectGuidanceTarget,
  selectHiddenStarts,
  selectIsGuidanceActive,
  setShortestWay,
  startGuidance
} from 'redux-modules/guidance';
import { positionAccepted, positionsRevised, selectLastPosition } from 'redux-modules/location';
import {
  recordingFinishing,
  recordingStarted,
  selectActiveTrack,
  selectIsActiveTrackHidden
} from 'redux-modules/recording';
import { createGuidanceService } from './guidance-service';
import { registerHeadingListeners } from './heading';
import { registerWalkWarningListeners } from './walk-warnings';

/** Shorter than the position's own timeout: in this time a walker almost reaches the vertex that the arrow shows. */
const READING_TIMEOUT_MS = 15000;

/** Apart from the journal, these decide what may be shown of a target. */
const VISIBILITY_SELECTORS = [
  state => selectActiveTrack(state)?.id,
  selectIsActiveTrackHidden,
  state => selectLastPosition(state) === null
];

const selectNeedsPositions = state => selectGuidanceStatus(state) !== 'idle' || selectHiddenStarts(state).length > 0;

export function registerGuidanceListeners(startListening) {
  let guidanceService = null;

  /** Calls `handle(service, payload)` for each action that satisfies `predicate`. */
  function forwardActions(predicate, handle) {
    startListening({
      predicate,
      effect({ payload }, { dispatch, getState, extra }) {
        guidanceService ??= createGuidanceService({ dispatch, getState, extra });
        return handle(guidanceService, payload);
      }
    });
  }

  forwardActions(appStarted.match, service => service.restoreGuidance());
  forwardActions(startGuidance.match, (service, request) => service.startGuidance(request));
  forwardActions(endGuidance.match, service => service.clearGuidance());
  forwardActions(setShortestWay.match, (service, isShortest) => service.setShortestWay(isShortest));
  forwardActions(
    (action, state) => positionAccepted.match(action) && selectNeedsPositions(state),
    (service, position) => service.addPosition(position)
  );
  forwardActions(positionsRevised.match, (service, revisions) => service.applyRevisions(revisions));
  forwardActions(recordingFinishing.match, service => service.keepRecordingStart());
  forwardActions(appBackgrounded.match, service => service.handleBackground());
  forwardActions(
    (action, state, previousState) =>
      journalChanged.match(action) ||
      appForegrounded.match(action) ||
      VISIBILITY_SELECTORS.some(selectValue => selectValue(state) !== selectValue(previousState)),
    service => service.syncTarget()
  );

  startListening({
    predicate: (action, state) => recordingStarted.match(action) && isStartTarget(selectGuidanceTarget(state)?.type),
    effect: (action, { dispatch }) => dispatch(endGuidance())
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectIsGuidanceActive(state) !== selectIsGuidanceActive(previousState) ||
      (positionAccepted.match(action) && selectIsGuidanceActive(state)),
    async effect(action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (selectIsGuidanceActive(listenerApi.getState())) {
        await listenerApi.delay(READING_TIMEOUT_MS);
        listenerApi.dispatch(readingExpired());
      }
    }
  });

  registerHeadingListeners(startListening);
  registerWalkWarningListeners(startListening);
}
