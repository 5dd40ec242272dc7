import { useDispatch, useSelector } from 'react-redux';
import { ActiveTrackPanel, FinishedTrackPanel } from 'components/tracks/track-panel';
import { selectActiveTrack } from 'redux-modules/recording';
import { selectIsGuidanceActive } from 'redux-modules/guidance';
import { closeTrack, selectSelectedTrack } from 'redux-modules/tracks';

export function TrackPanelContainer() {
  const dispatch = useDispatch();
  const activeTrack = useSelector(selectActiveTrack);
  const selectedTrack = useSelector(selectSelectedTrack);
  const isReturnActive = useSelector(selectIsGuidanceActive);
  if (isReturnActive) {
    return null;
  }
  if (selectedTrack) {
    return <FinishedTrackPanel track={selectedTrack} onClose={() => dispatch(closeTrack())} />;
  }
  return activeTrack && <ActiveTrackPanel track={activeTrack} />;
}
