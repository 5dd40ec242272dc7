import { useTranslation } from 'react-i18next';
import { Text } from 'components/common/text';
import { getLocalTimeFields } from 'helpers/dates/local-time';
import { useFormatters } from 'hooks/use-formatters';

/** States where a zone comes from. `sourceDate` is `YYYY-MM-DD`; only the year of an estimate is known. */
export function ZoneSource({ source: { sourceDate, isEstimate } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const timeMs = Date.parse(sourceDate);
  return (
    <Text variant="caption" color="secondaryText">
      {isEstimate
        ? t('zones.estimateSource', { year: getLocalTimeFields(timeMs, 0).year })
        : t('zones.listedSource', { date: formatDate(timeMs, 0) })}
    </Text>
  );
}
