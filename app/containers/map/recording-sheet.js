import { useDispatch, useSelector } from 'react-redux';
import { RestoreTrackSheet } from 'components/tracks/restore-track-sheet';
import { SaveTrackSheet } from 'components/tracks/save-track-sheet';
import {
  cancelStop,
  dismissRestoreOffer,
  finishRecording,
  requestStop,
  resumeRecording,
  selectActiveTrack,
  selectIsSaveSheetOpen,
  selectRestoreOffer
} from 'redux-modules/recording';
import { deleteTrack } from 'redux-modules/tracks';

/** These sheets are apart from the map's own, which closes whenever secret finds lock. */
export function RecordingSheetContainer() {
  const dispatch = useDispatch();
  const track = useSelector(selectActiveTrack);
  const isSaveSheetOpen = useSelector(selectIsSaveSheetOpen);
  const restoreOffer = useSelector(selectRestoreOffer);

  if (isSaveSheetOpen) {
    return (
      <SaveTrackSheet
        track={track}
        onSave={name => dispatch(finishRecording(name))}
        onDiscard={() => dispatch(deleteTrack(track.id))}
        onDismiss={() => dispatch(cancelStop())}
      />
    );
  }
  // Dismissing returns the track to its state before the kill, so a stray touch cannot end a recording.
  return (
    restoreOffer && (
      <RestoreTrackSheet
        track={track}
        interruptionSec={restoreOffer.interruptionSec}
        onContinue={() => dispatch(resumeRecording())}
        onFinish={() => dispatch(requestStop())}
        onDismiss={() => dispatch(restoreOffer.interruptionSec === null ? dismissRestoreOffer() : resumeRecording())}
      />
    )
  );
}
