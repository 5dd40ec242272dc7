import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MapButton } from 'components/map/map-button';
import { selectIsLocationDenied } from 'redux-modules/location';
import {
  pauseRecording,
  requestStop,
  resumeRecording,
  selectActiveTrack,
  startRecording
} from 'redux-modules/recording';
import { RecordingSheetContainer } from './recording-sheet';

const STOP_BUTTON = { name: 'stop', icon: 'stop', createAction: requestStop };

const BUTTONS_BY_TRACK_STATE = {
  none: [
    {
      name: 'record',
      icon: 'record-circle-outline',
      fillColor: 'track',
      needsLocation: true,
      createAction: startRecording
    }
  ],
  recording: [{ name: 'pause', icon: 'pause', createAction: pauseRecording }, STOP_BUTTON],
  paused: [
    { name: 'resume', icon: 'play', fillColor: 'track', needsLocation: true, createAction: resumeRecording },
    STOP_BUTTON
  ]
};

export function RecordingButtonsContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const trackState = useSelector(state => selectActiveTrack(state)?.state ?? 'none');
  const isLocationDenied = useSelector(selectIsLocationDenied);
  return (
    <>
      {BUTTONS_BY_TRACK_STATE[trackState].map(({ name, needsLocation, createAction, ...props }) => (
        <MapButton
          key={name}
          {...props}
          label={t(`recording.buttons.${name}`)}
          disabled={needsLocation && isLocationDenied}
          onPress={() => dispatch(createAction())}
        />
      ))}
      <RecordingSheetContainer />
    </>
  );
}
