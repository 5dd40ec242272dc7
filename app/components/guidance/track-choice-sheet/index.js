import { useTranslation } from 'react-i18next';
import { Row } from 'components/common/row';
import { Sheet } from 'components/common/sheet';
import { useFormatters } from 'hooks/use-formatters';

/** Asks which start to return to. Each of `options` is `{ trackId, title, icon, timeMs }`. */
export function TrackChoiceSheet({ options, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  return (
    <Sheet title={t('guidance.chooseTrack')} isPadded={false} onDismiss={onDismiss}>
      {options.map(({ trackId, title, icon, timeMs }) => (
        <Row
          key={trackId}
          icon={icon}
          title={title}
          subtitle={`${formatDate(timeMs)}, ${formatTime(timeMs)}`}
          trailingIcon="chevron-right"
          onPress={() => onSelect(trackId)}
        />
      ))}
    </Sheet>
  );
}
