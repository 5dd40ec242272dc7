import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Text } from 'components/common/text';
import { BearingReadout } from 'components/guidance/bearing-readout';
import { OpenedTrackPanel, RecordingPanel } from 'components/tracks/track-panel';
import { useStartBearing } from 'containers/guidance/use-bearing';
import { selectCurrentPosition, selectIsLocationDenied } from 'redux-modules/location';
import {
  pauseRecording,
  requestStop,
  resumeRecording,
  selectActiveTrack,
  selectIsActiveTrackHidden
} from 'redux-modules/recording';
import { closeTrack, selectSelectedTrack } from 'redux-modules/tracks';
import { openTrip } from 'redux-modules/trip';

function selectRecordingStatus(state) {
  const track = selectActiveTrack(state);
  if (track?.state !== 'recording') {
    return 'paused';
  }
  if (selectIsLocationDenied(state) || !selectCurrentPosition(state)) {
    return 'waiting';
  }
  return track.isDriving ? 'driving' : 'recording';
}

function StartBearingContainer({ isCompact }) {
  const { t } = useTranslation();
  const isHidden = useSelector(selectIsActiveTrackHidden);
  const { bearing, isAtStart } = useStartBearing();
  if (isHidden || isAtStart) {
    return <Text variant="label">{t(isHidden ? 'recording.hidden' : 'recording.atStart')}</Text>;
  }
  return (
    bearing && (
      <BearingReadout
        {...bearing}
        textKey={isCompact ? 'guidance.bearing' : 'recording.startBearing'}
        variant="label"
        isCompact={isCompact}
      />
    )
  );
}

export function RecordingPanelContainer({ isCompact }) {
  const dispatch = useDispatch();
  const track = useSelector(selectActiveTrack);
  const status = useSelector(selectRecordingStatus);
  const isLocationDenied = useSelector(selectIsLocationDenied);
  return (
    track && (
      <RecordingPanel
        track={track}
        status={status}
        isCompact={isCompact}
        onPause={() => dispatch(pauseRecording())}
        onResume={isLocationDenied ? undefined : () => dispatch(resumeRecording())}
        onStop={() => dispatch(requestStop())}
      >
        <StartBearingContainer isCompact={isCompact} />
      </RecordingPanel>
    )
  );
}

export function OpenedTrackPanelContainer() {
  const dispatch = useDispatch();
  const track = useSelector(selectSelectedTrack);
  return (
    track && (
      <OpenedTrackPanel
        track={track}
        onPress={() => dispatch(openTrip(track.id))}
        onClose={() => dispatch(closeTrack())}
      />
    )
  );
}
