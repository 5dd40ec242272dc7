import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Text } from 'components/common/text';
import { OpenedTrackPanel, RecordingPanel } from 'components/tracks/track-panel';
import { computeDistance } from 'helpers/geo/compute-distance';
import { useFormatters } from 'hooks/use-formatters';
import { selectCurrentPosition, selectIsLocationDenied } from 'redux-modules/location';
import {
  pauseRecording,
  requestStop,
  resumeRecording,
  selectActiveTrack,
  selectIsActiveTrackHidden,
  selectWalkStart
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

function StartDirectionContainer() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isHidden = useSelector(selectIsActiveTrackHidden);
  const walkStart = useSelector(selectWalkStart);
  const position = useSelector(selectCurrentPosition);
  if (isHidden) {
    return <Text variant="label">{t('recording.hidden')}</Text>;
  }
  return walkStart && position && <Text variant="label">{formatDistance(computeDistance(position, walkStart))}</Text>;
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
        <StartDirectionContainer />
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
