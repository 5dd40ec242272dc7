import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'components/common/icon';
import { IconButton } from 'components/common/icon-button';
import { Text } from 'components/common/text';
import { getTrackDurationSec } from 'helpers/tracks/get-track-duration';
import { useFormatters } from 'hooks/use-formatters';
import { useTrackDuration } from 'hooks/use-track-duration';
import styles from './styles';

/** The map's card for a recording or paused track. */
export function ActiveTrackPanel({ track }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const durationSec = useTrackDuration(track);
  const isPaused = track.state === 'paused';
  return (
    <View testID="track-panel" style={[styles.card, styles.active, isPaused && styles.paused]}>
      <View style={styles.state}>
        <Icon name={isPaused ? 'pause' : 'record'} color={isPaused ? 'warning' : 'danger'} size={22} />
        <Text variant="caption">{t(`recording.states.${track.state}`)}</Text>
      </View>
      <Text variant="title" style={styles.number}>
        {formatDuration(durationSec)}
      </Text>
      <Text variant="title" color="track" style={styles.number}>
        {formatDistance(track.distanceM)}
      </Text>
    </View>
  );
}

export function FinishedTrackPanel({ track, onClose }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  return (
    <View testID="track-panel" style={[styles.card, styles.finished]}>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1}>
          {track.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatDistance(track.distanceM)} · {formatDuration(getTrackDurationSec(track))}
        </Text>
      </View>
      <IconButton icon="close" label={t('tracks.close')} onPress={onClose} />
    </View>
  );
}
