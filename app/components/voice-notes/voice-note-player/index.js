import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from 'components/common/icon-button';
import { Text } from 'components/common/text';
import { formatMinutes } from 'helpers/dates/format-clock';
import { getVoiceNoteDurationSec } from 'helpers/voice-notes/duration';
import { useFormatters } from 'hooks/use-formatters';
import styles from './styles';

/** `positionMs` is null unless `voiceNote` is playing. */
export function VoiceNotePlayer({ voiceNote: { durationSec, createdAt }, positionMs, onPlay, onStop, onDelete }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isPlaying = positionMs !== null;
  const playedMs = Math.min(positionMs ?? 0, durationSec * 1000);
  const shownSeconds = isPlaying ? [getVoiceNoteDurationSec(playedMs), durationSec] : [durationSec];
  return (
    <View style={styles.player}>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        color="onAccent"
        label={t(isPlaying ? 'voiceNotes.stopPlaying' : 'voiceNotes.play')}
        style={styles.playButton}
        onPress={isPlaying ? onStop : onPlay}
      />
      <View style={styles.details}>
        <Text variant="strong">{shownSeconds.map(formatMinutes).join(' / ')}</Text>
        <View style={styles.progressTrack}>
          <View style={[styles.progressFill, { flex: playedMs / (durationSec * 1000) }]} />
        </View>
        <Text variant="caption" color="secondaryText">
          {formatDate(createdAt)}, {formatTime(createdAt)}
        </Text>
      </View>
      {onDelete && (
        <IconButton icon="trash-can-outline" color="secondaryText" label={t('voiceNotes.delete')} onPress={onDelete} />
      )}
    </View>
  );
}
