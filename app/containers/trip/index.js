import { useDispatch, useSelector } from 'react-redux';
import { TripSheet } from 'components/trip';
import { SCREENS } from 'config/screens';
import { useJournalQuery } from 'containers/use-journal-query';
import { computeDistance } from 'helpers/geo/compute-distance';
import { useAsyncAction } from 'hooks/use-async-action';
import { useRouter } from 'hooks/use-router';
import { selectGuidanceTarget, selectIsGuidanceActive, startReturn } from 'redux-modules/guidance';
import { selectLastPosition } from 'redux-modules/location';
import { followPosition } from 'redux-modules/map';
import { reportError } from 'redux-modules/messages';
import { selectSpeciesById } from 'redux-modules/species';
import { selectSelectedTrackLine } from 'redux-modules/tracks';
import { loadTrip, saveTrip } from 'redux-modules/trip';

/** The sheet hides the map's Return button, so it has its own for a user at this distance from the start. */
const RETURN_RANGE_M = { min: 50, max: 20000 };

function selectIsReturnOffered(state) {
  const [position, start] = [selectLastPosition(state), selectSelectedTrackLine(state)?.start];
  const distanceM = position && start && !selectIsGuidanceActive(state) ? computeDistance(position, start) : 0;
  return distanceM >= RETURN_RANGE_M.min && distanceM <= RETURN_RANGE_M.max;
}

export function TripSheetContainer({ trackId, onDismiss }) {
  const dispatch = useDispatch();
  const router = useRouter();
  const trip = useJournalQuery(loadTrip, trackId);
  const speciesById = useSelector(selectSpeciesById);
  const [runAction, isSaving] = useAsyncAction(error => dispatch(reportError(error)));
  const isReturnOffered = useSelector(selectIsReturnOffered);
  const isReturningAlongTrack = useSelector(state => selectGuidanceTarget(state)?.details?.trackId === trackId);

  function closeSheet() {
    onDismiss();
    if (isReturningAlongTrack) {
      dispatch(followPosition());
    }
  }

  function returnAlongTrack() {
    onDismiss();
    dispatch(startReturn(trackId));
  }

  return (
    trip && (
      <TripSheet
        key={trackId}
        trip={trip}
        speciesById={speciesById}
        isSaving={isSaving}
        onSave={changes => runAction(() => dispatch(saveTrip(trackId, changes)).then(closeSheet))}
        onExport={() => router.pushScreen(SCREENS.export, { trackId })}
        onReturn={isReturnOffered ? returnAlongTrack : undefined}
        onClose={closeSheet}
      />
    )
  );
}
