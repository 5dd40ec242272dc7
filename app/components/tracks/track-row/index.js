import { useTranslation } from 'react-i18next';
import { IconButton } from 'components/common/icon-button';
import { Row } from 'components/common/row';
import { Text } from 'components/common/text';
import { TrackThumbnail } from 'components/tracks/track-thumbnail';
import { getTrackDurationSec } from 'helpers/tracks/get-track-duration';
import { useFormatters } from 'hooks/use-formatters';

export function TrackRow({ track, onOpen, onDelete }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatDuration, formatTime } = useFormatters();
  return (
    <Row
      title={track.name}
      subtitle={`${formatDate(track.startedAt)}, ${formatTime(track.startedAt)}`}
      leading={<TrackThumbnail path={track.thumbnailPath} />}
      accessory={
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          label={t('tracks.deleteLabel', { name: track.name })}
          onPress={onDelete}
        />
      }
      onPress={onOpen}
    >
      <Text variant="caption">
        {formatDistance(track.distanceM)} · {formatDuration(getTrackDurationSec(track))}
      </Text>
      <Text variant="caption" color={track.findCount > 0 ? 'find' : 'secondaryText'}>
        {t('finds.count', { count: track.findCount })}
      </Text>
    </Row>
  );
}
