import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MicrophoneDeniedSheet } from 'components/voice-notes/microphone-denied-sheet';
import { RecorderSheet } from 'components/voice-notes/recorder-sheet';
import { usePlatform } from 'hooks/use-platform';
import { selectActiveScreenName } from 'redux-modules/app';
import { releaseRecorder, selectRecorder, stopRecorder } from 'redux-modules/voice-notes';

/** Shows the recording that `ownerId` started. */
export function VoiceRecorderContainer({ ownerId }) {
  const dispatch = useDispatch();
  const { permissions } = usePlatform();
  const recorder = useSelector(selectRecorder);
  const activeScreenName = useSelector(selectActiveScreenName);

  // Unmounting and leaving the screen both stop the recording, so the microphone is never on without its sheet.
  useEffect(() => () => dispatch(releaseRecorder(ownerId)), [dispatch, ownerId, activeScreenName]);

  if (recorder?.ownerId !== ownerId) {
    return null;
  }
  const discardRecording = () => dispatch(stopRecorder('discarded'));
  return recorder.status === 'denied' ? (
    <MicrophoneDeniedSheet
      onOpenSettings={() => permissions.openSettings().finally(discardRecording)}
      onDismiss={discardRecording}
    />
  ) : (
    <RecorderSheet
      isRecording={recorder.status === 'recording'}
      isStopping={recorder.stopReason !== null}
      durationSec={recorder.durationSec}
      levels={recorder.levels}
      onStop={() => dispatch(stopRecorder('manual'))}
      onDiscard={discardRecording}
    />
  );
}
