import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { TrackList } from 'components/tracks/track-list';
import { SCREENS } from 'config/screens';
import { useRouter } from 'hooks/use-router';
import { selectActiveTrack, startRecording } from 'redux-modules/recording';
import { deleteTrack, loadNextTrackPage, loadTrackList, selectTrackList } from 'redux-modules/tracks';
import { openTrip } from 'redux-modules/trip';

export function TracksContainer() {
  const dispatch = useDispatch();
  const router = useRouter();
  const tracks = useSelector(selectTrackList);
  const hasActiveTrack = useSelector(state => selectActiveTrack(state) !== null);

  useEffect(() => {
    dispatch(loadTrackList());
  }, [dispatch]);

  function recordOnMap() {
    router.selectTab(SCREENS.map);
    dispatch(startRecording());
  }

  return (
    <TrackList
      tracks={tracks}
      hasActiveTrack={hasActiveTrack}
      onOpen={trackId => dispatch(openTrip(trackId))}
      onDelete={trackId => dispatch(deleteTrack(trackId))}
      onEndReached={() => dispatch(loadNextTrackPage())}
      onRecord={recordOnMap}
    />
  );
}
