import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MicrophoneDeniedSheet } from 'components/voice-notes/microphone-denied-sheet';
import { VoiceRecorderSheet } from 'components/voice-notes/voice-recorder-sheet';
import { usePlatform } from 'hooks/use-platform';
import { selectActiveScreenName } from 'redux-modules/app';
import { releaseVoiceRecorder, selectVoiceRecorder, stopVoiceRecorder } from 'redux-modules/voice-notes';

/** Shows the recording that `ownerId` started. */
export function VoiceRecorderContainer({ ownerId }) {
  const dispatch = useDispatch();
  const { permissions } = usePlatform();
  const voiceRecorder = useSelector(selectVoiceRecorder);
  const activeScreenName = useSelector(selectActiveScreenName);

  // Unmounting and leaving the screen both stop the recording, so the microphone is never on without its sheet.
  useEffect(() => () => dispatch(releaseVoiceRecorder(ownerId)), [dispatch, ownerId, activeScreenName]);

  if (voiceRecorder?.ownerId !== ownerId) {
    return null;
  }
  const discardRecording = () => dispatch(stopVoiceRecorder('discarded'));
  return voiceRecorder.status === 'denied' ? (
    <MicrophoneDeniedSheet
      onOpenSettings={() => permissions.openSettings().finally(discardRecording)}
      onDismiss={discardRecording}
    />
  ) : (
    <VoiceRecorderSheet
      isRecording={voiceRecorder.status === 'recording'}
      isStopping={voiceRecorder.stopReason !== null}
      durationSec={voiceRecorder.durationSec}
      levels={voiceRecorder.levels}
      onStop={() => dispatch(stopVoiceRecorder('manual'))}
      onDiscard={discardRecording}
    />
  );
}
