import { useDispatch, useSelector } from 'react-redux';
import { RestoreTrackSheet } from 'components/tracks/restore-track-sheet';
import { SaveTrackSheet } from 'components/tracks/save-track-sheet';
import { startReturn } from 'redux-modules/guidance';
import {
  cancelStop,
  discardRecording,
  dismissRestoreOffer,
  finishRecording,
  requestStop,
  resumeRecording,
  selectActiveTrack,
  selectIsActiveTrackSecret,
  selectIsReturnNeeded,
  selectIsSaveSheetOpen,
  selectRestoreOffer
} from 'redux-modules/recording';
import { openTrip } from 'redux-modules/trip';

/** These sheets are apart from the map's own, which closes whenever secret finds lock. */
export function RecordingSheetContainer() {
  const dispatch = useDispatch();
  const track = useSelector(selectActiveTrack);
  const isSaveSheetOpen = useSelector(selectIsSaveSheetOpen);
  const restoreOffer = useSelector(selectRestoreOffer);
  const isSecret = useSelector(selectIsActiveTrackSecret);
  const isReturnOffered = useSelector(state => isSaveSheetOpen && isSecret && selectIsReturnNeeded(state));

  async function saveTrack(name) {
    const trackId = await dispatch(finishRecording(name));
    if (trackId) {
      dispatch(openTrip(trackId));
    }
  }

  function startWayBack() {
    dispatch(cancelStop());
    dispatch(resumeRecording());
    dispatch(startReturn(track.id));
  }

  if (isSaveSheetOpen) {
    return (
      <SaveTrackSheet
        track={track}
        isSecret={isSecret}
        onGoBack={isReturnOffered ? startWayBack : undefined}
        onSave={saveTrack}
        onDiscard={() => dispatch(discardRecording())}
        onDismiss={() => dispatch(cancelStop())}
      />
    );
  }
  return (
    restoreOffer && (
      <RestoreTrackSheet
        track={track}
        interruptionSec={restoreOffer.interruptionSec}
        onContinue={() => dispatch(resumeRecording())}
        onFinish={() => dispatch(requestStop())}
        onDismiss={() => dispatch(dismissRestoreOffer())}
      />
    )
  );
}
