import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'components/common/text';
import { useFormatters } from 'hooks/use-formatters';
import { useTrackDuration } from 'hooks/use-track-duration';
import styles from './styles';

/** A track's distance, duration and moving time, each under its label. */
export function TrackStats({ track }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const stats = [
    { label: t('tracks.distance'), value: formatDistance(track.distanceM) },
    { label: t('tracks.duration'), value: formatDuration(useTrackDuration(track)) },
    { label: t('tracks.movingDuration'), value: formatDuration(track.movingSec) }
  ];
  return (
    <View style={styles.stats}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text variant="title" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
