import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from 'components/common/button';
import { ConfirmationSheet } from 'components/common/confirmation-sheet';
import { Icon } from 'components/common/icon';
import { Sheet } from 'components/common/sheet';
import { Text } from 'components/common/text';
import { LevelMeter } from 'components/voice-notes/level-meter';
import { formatMinutes } from 'helpers/dates/format-clock';
import styles from './styles';

/** Discarding a longer recording asks first. */
const MAX_UNCONFIRMED_DISCARD_SEC = 3;

/** Dismissing the sheet calls `onStop`, so a stray touch never loses a recording. */
export function VoiceRecorderSheet({ isRecording, isStopping, durationSec, levels, onStop, onDiscard }) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestDiscard = () => (durationSec > MAX_UNCONFIRMED_DISCARD_SEC ? setIsConfirmingDiscard(true) : onDiscard());
  if (isConfirmingDiscard) {
    return (
      <ConfirmationSheet
        title={t('voiceNotes.discardTitle')}
        body={t('voiceNotes.discardBody')}
        confirmLabel={t('voiceNotes.discard')}
        onConfirm={onDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet title={t('voiceNotes.title')} onDismiss={onStop}>
      <View style={styles.status}>
        <View style={styles.timer}>
          <Icon name="record" color={isRecording ? 'danger' : 'border'} size={28} />
          <Text role="timer" variant="display" style={styles.digits}>
            {formatMinutes(durationSec)}
          </Text>
        </View>
        <LevelMeter levels={levels} />
        <Text color="secondaryText" isCentered>
          {t(isRecording ? 'voiceNotes.recordingHint' : 'voiceNotes.starting')}
        </Text>
      </View>
      <Button icon="stop" label={t('voiceNotes.stopRecording')} isBusy={isStopping} onPress={onStop} />
      <Button variant="text" label={t('voiceNotes.discard')} onPress={requestDiscard} />
    </Sheet>
  );
}
