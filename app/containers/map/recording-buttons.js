import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MapButton } from 'components/map/map-button';
import { selectIsLocationDenied } from 'redux-modules/location';
import { selectActiveTrack, startRecording } from 'redux-modules/recording';
import { RecordingSheetContainer } from './recording-sheet';

export function RecordingButtonsContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasActiveTrack = useSelector(state => selectActiveTrack(state) !== null);
  const isLocationDenied = useSelector(selectIsLocationDenied);
  return (
    <>
      {!hasActiveTrack && (
        <MapButton
          icon="record-circle-outline"
          fillColor="track"
          label={t('recording.buttons.record')}
          disabled={isLocationDenied}
          onPress={() => dispatch(startRecording())}
        />
      )}
      <RecordingSheetContainer />
    </>
  );
}
