import { useTranslation } from 'react-i18next';
import { Row } from 'components/common/row';
import { Sheet } from 'components/common/sheet';
import { useFormatters } from 'hooks/use-formatters';

/** Asks which start to return to when a finished track is open during a recording. */
export function TrackChoiceSheet({ activeTrack, selectedTrack, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const options = [
    { track: activeTrack, title: t('guidance.currentRecording'), icon: 'record-circle-outline' },
    { track: selectedTrack, title: selectedTrack.name, icon: 'map-marker-path' }
  ];
  return (
    <Sheet title={t('guidance.chooseTrack')} isPadded={false} onDismiss={onDismiss}>
      {options.map(({ track, title, icon }) => (
        <Row
          key={track.id}
          icon={icon}
          title={title}
          subtitle={`${formatDate(track.startedAt)}, ${formatTime(track.startedAt)}`}
          trailingIcon="chevron-right"
          onPress={() => onSelect(track.id)}
        />
      ))}
    </Sheet>
  );
}
