import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { TrackChoiceSheet } from 'components/guidance/track-choice-sheet';
import { MapButton } from 'components/map/map-button';
import { selectHiddenStarts, selectIsGuidanceActive, startReturn } from 'redux-modules/guidance';
import { selectIsLocationDenied } from 'redux-modules/location';
import { selectActiveTrack, selectIsActiveTrackHidden } from 'redux-modules/recording';
import { selectSelectedTrack } from 'redux-modules/tracks';

/** Returns the starts to which Return can lead: the recording's, the opened track's and those of just-hidden tracks. */
function useReturnOptions() {
  const { t } = useTranslation();
  const activeTrack = useSelector(state => (selectIsActiveTrackHidden(state) ? null : selectActiveTrack(state)));
  const selectedTrack = useSelector(selectSelectedTrack);
  const hiddenStarts = useSelector(selectHiddenStarts).filter(start => start.trackId !== selectedTrack?.id);
  const createOption = (trackId, timeMs, title, icon) => ({ trackId, timeMs, title, icon });
  return [
    activeTrack &&
      createOption(activeTrack.id, activeTrack.startedAt, t('guidance.currentRecording'), 'record-circle-outline'),
    selectedTrack && createOption(selectedTrack.id, selectedTrack.startedAt, selectedTrack.name, 'map-marker-path'),
    ...hiddenStarts.map(start => createOption(start.trackId, start.hiddenAt, t('guidance.hiddenTrack'), 'lock-outline'))
  ].filter(Boolean);
}

export function ReturnButtonContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isChoosingTrack, setIsChoosingTrack] = useState(false);
  const options = useReturnOptions();
  const isGuidanceActive = useSelector(selectIsGuidanceActive);
  const isLocationDenied = useSelector(selectIsLocationDenied);
  if (isChoosingTrack && (isGuidanceActive || options.length < 2)) {
    setIsChoosingTrack(false);
  }
  if (options.length === 0 || isGuidanceActive) {
    return null;
  }

  function returnAlong(trackId) {
    setIsChoosingTrack(false);
    dispatch(startReturn(trackId));
  }

  return (
    <>
      <MapButton
        icon="home-map-marker"
        fillColor="accent"
        label={t('guidance.start')}
        disabled={isLocationDenied}
        onPress={() => (options.length > 1 ? setIsChoosingTrack(true) : returnAlong(options[0].trackId))}
      />
      {isChoosingTrack && (
        <TrackChoiceSheet options={options} onSelect={returnAlong} onDismiss={() => setIsChoosingTrack(false)} />
      )}
    </>
  );
}
