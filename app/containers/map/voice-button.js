import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MapButton } from 'components/map/map-button';
import { VoiceRecorderContainer } from 'containers/voice-recorder';
import { selectIsLocationDenied } from 'redux-modules/location';
import { MAP_RECORDER_OWNER_ID, recordVoiceWaypointHere } from 'redux-modules/voice-notes/voice-waypoints';

export function VoiceButtonContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLocationDenied = useSelector(selectIsLocationDenied);
  return (
    <>
      <MapButton
        icon="microphone"
        label={t('voiceNotes.mapButton')}
        disabled={isLocationDenied}
        onPress={() => dispatch(recordVoiceWaypointHere())}
      />
      <VoiceRecorderContainer ownerId={MAP_RECORDER_OWNER_ID} />
    </>
  );
}
