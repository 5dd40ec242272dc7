import { useSelector } from 'react-redux';
import { TrackLayers } from 'components/tracks/track-layers';
import { selectActiveTrackLine } from 'redux-modules/recording';
import { selectIsGuidanceActive } from 'redux-modules/guidance';
import { selectSelectedTrackLine } from 'redux-modules/tracks';

export function TrackLayerContainer() {
  const activeLine = useSelector(selectActiveTrackLine);
  const selectedLine = useSelector(selectSelectedTrackLine);
  const isGuidanceActive = useSelector(selectIsGuidanceActive);
  return (
    <>
      {selectedLine?.start && (
        <TrackLayers id="track-selected" line={selectedLine} isMuted={isGuidanceActive || activeLine.start !== null} />
      )}
      {activeLine.start && <TrackLayers id="track-active" line={activeLine} isMuted={isGuidanceActive} />}
    </>
  );
}
