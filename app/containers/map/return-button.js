import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MapButton } from 'components/map/map-button';
import { TrackChoiceSheet } from 'components/guidance/track-choice-sheet';
import { selectIsLocationDenied } from 'redux-modules/location';
import { selectActiveTrack } from 'redux-modules/recording';
import { selectIsGuidanceActive, startReturn } from 'redux-modules/guidance';
import { selectSelectedTrack } from 'redux-modules/tracks';

export function ReturnButtonContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isChoosingTrack, setIsChoosingTrack] = useState(false);
  const activeTrack = useSelector(selectActiveTrack);
  const selectedTrack = useSelector(selectSelectedTrack);
  const isReturnActive = useSelector(selectIsGuidanceActive);
  const isLocationDenied = useSelector(selectIsLocationDenied);
  const track = activeTrack ?? selectedTrack;
  const hasTwoTracks = Boolean(activeTrack && selectedTrack);
  if (isChoosingTrack && (isReturnActive || !hasTwoTracks)) {
    setIsChoosingTrack(false);
  }
  if (!track || isReturnActive) {
    return null;
  }
  return (
    <>
      <MapButton
        icon="arrow-u-left-top"
        label={t('guidance.start')}
        disabled={isLocationDenied}
        onPress={() => (hasTwoTracks ? setIsChoosingTrack(true) : dispatch(startReturn(track.id)))}
      />
      {isChoosingTrack && (
        <TrackChoiceSheet
          activeTrack={activeTrack}
          selectedTrack={selectedTrack}
          onSelect={trackId => dispatch(startReturn(trackId))}
          onDismiss={() => setIsChoosingTrack(false)}
        />
      )}
    </>
  );
}
