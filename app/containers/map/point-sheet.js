import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Row } from 'components/common/row';
import { Sheet } from 'components/common/sheet';
import { GoHereContainer } from 'containers/guidance/go-here';
import { formatCoordinates } from 'helpers/geo/format-coordinates';
import { addFind } from 'redux-modules/find-editor/open-editor';
import { openSmsScreen } from 'redux-modules/sms';
import { recordVoiceWaypoint } from 'redux-modules/voice-notes/voice-waypoints';
import { PointZoneRowContainer } from './point-zone-row';

/** The actions for a long-pressed `position`. */
export function PointSheetContainer({ position, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function runAction(action) {
    onDismiss();
    dispatch(action);
  }

  return (
    <Sheet
      title={formatCoordinates(position)}
      isPadded={false}
      tray={<GoHereContainer target={position} />}
      onDismiss={onDismiss}
    >
      <PointZoneRowContainer position={position} subtitle={t('pointSheet.zoneInfo')} />
      <Row icon="basket-plus-outline" title={t('pointSheet.addFind')} onPress={() => runAction(addFind(position))} />
      <Row
        icon="microphone-outline"
        title={t('voiceNotes.title')}
        onPress={() => runAction(recordVoiceWaypoint(position))}
      />
      <Row icon="message-text-outline" title={t('sms.title')} onPress={() => runAction(openSmsScreen({ position }))} />
    </Sheet>
  );
}
