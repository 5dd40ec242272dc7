import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Row } from 'components/common/row';
import { Sheet } from 'components/common/sheet';
import { selectIsLocationDenied } from 'redux-modules/location';
import { openMapSheet } from 'redux-modules/map';
import { openSmsScreen } from 'redux-modules/sms';
import { recordVoiceWaypointHere } from 'redux-modules/voice-notes/voice-waypoints';
import { PocketModeRowContainer } from './pocket-mode-button';

/**
 * The map's actions that need words, and those that guidance displaces.
 * The SMS row is never disabled: without a position its screen says why.
 */
export function MenuSheetContainer({ onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLocationDenied = useSelector(selectIsLocationDenied);

  function runAction(action) {
    onDismiss();
    dispatch(action);
  }

  return (
    <Sheet title={t('map.menu')} isPadded={false} onDismiss={onDismiss}>
      <Row icon="message-text-outline" title={t('sms.sendMyPosition')} onPress={() => runAction(openSmsScreen())} />
      <Row
        icon="map-marker-right-outline"
        title={t('coordinates.title')}
        onPress={() => dispatch(openMapSheet({ type: 'coordinates' }))}
      />
      <Row
        icon="microphone-outline"
        title={t('voiceNotes.title')}
        disabled={isLocationDenied}
        onPress={() => runAction(recordVoiceWaypointHere())}
      />
      <PocketModeRowContainer onPress={onDismiss} />
      <Row icon="layers-outline" title={t('map.layers')} onPress={() => dispatch(openMapSheet({ type: 'layers' }))} />
    </Sheet>
  );
}
