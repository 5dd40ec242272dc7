import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Row } from 'components/common/row';
import { Sheet } from 'components/common/sheet';
import { formatCoordinates } from 'helpers/geo/format-coordinates';
import { addFind } from 'redux-modules/find-editor/open-editor';
import { openMapSheet } from 'redux-modules/map';
import { openSmsScreen } from 'redux-modules/sms';
import { recordVoiceWaypoint } from 'redux-modules/voice-notes/voice-waypoints';

/** The actions for a long-pressed `position`. */
export function PointSheetContainer({ position, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function runAction(action) {
    onDismiss();
    dispatch(action);
  }

  return (
    <Sheet title={formatCoordinates(position)} isPadded={false} onDismiss={onDismiss}>
      <Row icon="basket-plus-outline" title={t('pointSheet.addFind')} onPress={() => runAction(addFind(position))} />
      <Row
        icon="microphone-outline"
        title={t('voiceNotes.title')}
        onPress={() => runAction(recordVoiceWaypoint(position))}
      />
      <Row icon="message-text-outline" title={t('sms.title')} onPress={() => runAction(openSmsScreen({ position }))} />
      <Row
        icon="radioactive"
        title={t('pointSheet.zoneInfo')}
        onPress={() => runAction(openMapSheet({ type: 'zone', position }))}
      />
    </Sheet>
  );
}
