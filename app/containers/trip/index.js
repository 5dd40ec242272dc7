import { useDispatch, useSelector } from 'react-redux';
import { TripSheet } from 'components/trip';
import { SCREENS } from 'config/screens';
import { useJournalQuery } from 'containers/use-journal-query';
import { useAsyncAction } from 'hooks/use-async-action';
import { useRouter } from 'hooks/use-router';
import { reportError } from 'redux-modules/messages';
import { selectSpeciesById } from 'redux-modules/species';
import { loadTrip, saveTrip } from 'redux-modules/trip';

export function TripSheetContainer({ trackId, onDismiss }) {
  const dispatch = useDispatch();
  const router = useRouter();
  const trip = useJournalQuery(loadTrip, trackId);
  const speciesById = useSelector(selectSpeciesById);
  const [runAction, isSaving] = useAsyncAction(error => dispatch(reportError(error)));
  return (
    trip && (
      <TripSheet
        key={trackId}
        trip={trip}
        speciesById={speciesById}
        isSaving={isSaving}
        onSave={changes => runAction(() => dispatch(saveTrip(trackId, changes)).then(onDismiss))}
        onExport={() => router.pushScreen(SCREENS.export, { trackId })}
        onClose={onDismiss}
      />
    )
  );
}
