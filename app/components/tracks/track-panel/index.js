import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { IconButton } from 'components/common/icon-button';
import { Text } from 'components/common/text';
import { Touchable } from 'components/common/touchable';
import { MapPanel } from 'components/map/map-panel';
import { getTrackDurationSec } from 'helpers/tracks/get-track-duration';
import { useFormatters } from 'hooks/use-formatters';
import { useTrackDuration } from 'hooks/use-track-duration';
import styles from './styles';

const STATUS_ICONS = { recording: 'record', paused: 'pause', driving: 'car', waiting: 'crosshairs-off' };

function TrackTotals({ track }) {
  const { formatDistance, formatDuration } = useFormatters();
  const durationSec = useTrackDuration(track);
  return (
    <>
      <Text variant="caption" style={styles.emphasis}>
        {formatDuration(durationSec)}
      </Text>
      <Text variant="caption" color="track" style={styles.emphasis}>
        {formatDistance(track.distanceM)}
      </Text>
    </>
  );
}

/**
 * The map's card for the unfinished track. `status` is a key of `STATUS_ICONS`, `children` are its second line, and
 * `isCompact` leaves out the totals. Without `onResume` a paused track cannot be resumed.
 */
export function RecordingPanel({ track, status, isCompact, onPause, onResume, onStop, children }) {
  const { t } = useTranslation();
  const isRecording = status === 'recording';
  return (
    <MapPanel isRow testID="track-panel" style={!isRecording && styles.idle}>
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.status}>
            <Icon name={STATUS_ICONS[status]} color={isRecording ? 'danger' : 'warning'} size={16} />
            <Text variant="label">{t(`recording.states.${status}`)}</Text>
          </View>
          {!isCompact && <TrackTotals track={track} />}
        </View>
        {children}
      </View>
      {track.state === 'paused' ? (
        <IconButton
          icon="play"
          color="track"
          label={t('recording.buttons.resume')}
          disabled={!onResume}
          onPress={onResume}
        />
      ) : (
        <IconButton icon="pause" label={t('recording.buttons.pause')} onPress={onPause} />
      )}
      <IconButton icon="stop" color="danger" label={t('recording.buttons.stop')} onPress={onStop} />
    </MapPanel>
  );
}

export function OpenedTrackPanel({ track, onPress, onClose }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  return (
    <MapPanel isRow testID="opened-track-panel">
      <Touchable style={styles.opened} onPress={onPress}>
        <Text variant="caption" numberOfLines={1} style={styles.emphasis}>
          {track.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatDistance(track.distanceM)} · {formatDuration(getTrackDurationSec(track))}
        </Text>
      </Touchable>
      <IconButton icon="close" label={t('tracks.close')} onPress={onClose} />
    </MapPanel>
  );
}
