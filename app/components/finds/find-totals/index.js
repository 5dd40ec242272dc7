import { useTranslation } from 'react-i18next';
import { Text } from 'components/common/text';
import { useFormatters } from 'hooks/use-formatters';

/** "3 finds · 1.005 kg". */
export function FindTotals({ totals: { findCount, weightGrams }, ...textProps }) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  return (
    <Text {...textProps}>
      {t('finds.count', { count: findCount })}
      {weightGrams > 0 && ` · ${formatWeight(weightGrams)}`}
    </Text>
  );
}
