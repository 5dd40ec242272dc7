import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { MapButton } from 'components/map/map-button';
import { selectIsLocationDenied } from 'redux-modules/location';
import { recordVoiceWaypointHere } from 'redux-modules/voice-notes/voice-waypoints';

export function VoiceButtonContainer() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLocationDenied = useSelector(selectIsLocationDenied);
  return (
    <MapButton
      icon="microphone"
      label={t('voiceNotes.mapButton')}
      disabled={isLocationDenied}
      onPress={() => dispatch(recordVoiceWaypointHere())}
    />
  );
}
